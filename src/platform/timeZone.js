import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import {getTimeZone} from 'react-native-localize';
import {lifecycle} from './lifecycle';

/**
 * Keeps moment's local time in the device's time zone. Hermes caches the zone that it started in,
 * so after a flight `Date` is wrong until the app restarts. Call this before
 * the app mounts, so that it runs ahead of the app's own foreground listeners.
 */
export function trackDeviceTimeZone() {
  const launchZoneName = getTimeZone();
  lifecycle.subscribeToForeground(() => {
    const zoneName = getTimeZone();
    // For the launch zone, the system's rules are newer than the bundled ones.
    moment.tz.setDefault(zoneName === launchZoneName ? undefined : zoneName);
  });
}
