import {render} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {SheetLayer, SheetStack} from './SheetStack';

test('the back button closes the top sheet only', () => {
  const [onOuterClose, onInnerClose] = [jest.fn(), jest.fn()];
  render(
    <SheetLayer onClose={onOuterClose}>
      <SheetLayer onClose={onInnerClose} />
    </SheetLayer>,
    {wrapper: SheetStack},
  );

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(onInnerClose).toHaveBeenCalledTimes(1);
  expect(onOuterClose).not.toHaveBeenCalled();
});
