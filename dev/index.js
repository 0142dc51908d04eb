// The entry point of debug builds on a phone: real device adapters, fake sign-in and billing.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {trackDeviceClockFormat} from '../src/platform/clockFormat';
import {platformServices} from '../src/platform/services';
import {trackDeviceTimeZone} from '../src/platform/timeZone';
import {DevApp} from './DevApp';
import {fakeServices} from './fakeServices';

const services = {...platformServices, ...fakeServices};

function Root() {
  return <DevApp services={services} />;
}

trackDeviceClockFormat();
trackDeviceTimeZone();
AppRegistry.registerComponent(appName, () => Root);
