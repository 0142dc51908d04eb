import {TurboModuleRegistry} from 'react-native';

const nativeModule = {activate: jest.fn(), deactivate: jest.fn()};
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
const {keepAwake} = require('./keepAwake');

test.each(['activate', 'deactivate'])('%s reaches the native module', methodName => {
  keepAwake[methodName]();

  expect(nativeModule[methodName]).toHaveBeenCalledTimes(1);
});
