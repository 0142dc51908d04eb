import {uses24HourClock} from 'react-native-localize';
import {setIs24HourClock} from '../i18n/format';
import {lifecycle} from './lifecycle';

/** Keeps formatted times on the device's 12- or 24-hour setting. Call this before the app mounts. */
export function trackDeviceClockFormat() {
  const applySetting = () => setIs24HourClock(uses24HourClock());
  applySetting();
  lifecycle.subscribeToForeground(applySetting);
}
