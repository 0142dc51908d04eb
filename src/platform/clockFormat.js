import {getCountry, uses24HourClock} from 'react-native-localize';
import {setIs24HourClock, setIsMonthFirst} from '../i18n/format';
import {lifecycle} from './lifecycle';

const MONTH_FIRST_COUNTRIES = ['CA', 'PH', 'US'];

/**
 * Keeps formatted times on the device's 12- or 24-hour setting, and dates in its region's order.
 * Call this before the app mounts.
 */
export function trackDeviceClockFormat() {
  const applySetting = () => {
    setIs24HourClock(uses24HourClock());
    setIsMonthFirst(MONTH_FIRST_COUNTRIES.includes(getCountry()));
  };
  applySetting();
  lifecycle.subscribeToForeground(applySetting);
}
