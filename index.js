import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {recordFatalErrors} from './src/data/crashReport';
import {trackDeviceClockFormat} from './src/platform/clockFormat';
import {platformServices} from './src/platform/services';
import {trackDeviceTimeZone} from './src/platform/timeZone';

function Root() {
  return <App services={platformServices} />;
}

recordFatalErrors(platformServices.config);
trackDeviceClockFormat();
trackDeviceTimeZone();
AppRegistry.registerComponent(appName, () => Root);
