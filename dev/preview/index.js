// The entry point of the browser preview.
import './fastRefresh';
import {AppRegistry} from 'react-native';
import {usesMetricSystem} from 'react-native-localize';
import {name as appName} from '../../app.json';
import {trackDeviceClockFormat} from '../../src/platform/clockFormat';
import {createSocket} from '../../src/platform/socket';
import {createFakeCameraServices} from '../camera/fakeCamera';
import {DevApp} from '../DevApp';
import {devSettings} from '../devSettings';
import {simulateForeground} from '../fakeLifecycle';
import {simulateDeepLink} from '../fakeLinks';
import {createFakeConnectivity} from '../fakeNetwork';
import {fakeNativeServices, fakeServices} from '../fakeServices';
import {browserConnectivity} from './browserConnectivity';
import {fakeBrowserLinks} from './fakeBrowser';
import {FakeDateTimeInput} from './FakeDateTimeInput';
import {fakeDocumentPicker} from './fakeDocumentPicker';
import {FontScaleProvider, installFakeFontScale, simulateFontScale} from './fakeFontScale';
import {fakeShare} from './fakeShare';
import {renderMealPhoto} from './renderMealPhoto';

const services = {
  ...fakeNativeServices,
  ...fakeServices,
  ...createFakeCameraServices(renderMealPhoto),
  config: {
    ...fakeNativeServices.config,
    ...globalThis.previewConfig,
    defaultUnitSystem: usesMetricSystem() ? 'metric' : 'imperial',
  },
  connectivity: createFakeConnectivity(browserConnectivity),
  createSocket,
  DateTimeInput: FakeDateTimeInput,
  documentPicker: fakeDocumentPicker,
  links: fakeBrowserLinks,
  share: fakeShare,
};

// End-to-end tests switch the stand-ins through this, as the dev menu does.
globalThis.standIns = {devSettings, simulateDeepLink, simulateFontScale, simulateForeground};

// React Navigation would replace the page's title with the name of each route.
Object.defineProperty(document, 'title', {get: () => appName, set() {}});

trackDeviceClockFormat();
installFakeFontScale();
AppRegistry.setWrapperComponentProvider(() => FontScaleProvider);
AppRegistry.registerComponent(appName, () => DevApp);
AppRegistry.runApplication(appName, {
  initialProps: {services},
  rootTag: document.getElementById('root'),
});
