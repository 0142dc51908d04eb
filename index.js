import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {trackDeviceClockFormat} from './src/platform/clockFormat';
import {platformServices} from './src/platform/services';
import {trackDeviceTimeZone} from './src/platform/timeZone';

function Root() {
  return <App services={platformServices} />;
}

trackDeviceClockFormat();
trackDeviceTimeZone();
AppRegistry.registerComponent(appName, () => Root);
