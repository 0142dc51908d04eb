import {HEALTH_DATA_TYPES} from '../src/domain/connections/healthReadings';
import {addDays, listDates, toLocalDate} from '../src/domain/dates';
import {devSettings} from './devSettings';
import {simulateForeground} from './fakeLifecycle';

const GRANTED_TYPES_BY_MODE = {
  granted: HEALTH_DATA_TYPES,
  partly_granted: ['sleep'],
  denied: [],
  no_data: HEALTH_DATA_TYPES,
  not_installed: [],
  unsupported: [],
  failing: HEALTH_DATA_TYPES,
};
// Only Health Connect can be missing or report which types were refused.
const HEALTH_CONNECT_MODES = ['partly_granted', 'denied', 'not_installed'];
// Indexed by the number of days before today, so today's values are always the first.
const DAILY_VALUES = [
  {bedtime: '22:30', restingHr: 52, hrv: 68},
  {bedtime: '23:15', restingHr: 54, hrv: 61},
  {bedtime: '22:10', restingHr: 51, hrv: 74},
  {bedtime: '23:40', restingHr: 56, hrv: 55},
];

export const HEALTH_MODES = Object.keys(GRANTED_TYPES_BY_MODE);

const getMode = () => devSettings.getState().healthPermission;
const toIsoTime = (date, time) => new Date(`${date}T${time}`).toISOString();

function filterReadableItems(type, items) {
  if (getMode() === 'failing') {
    throw new Error(`Cannot read ${type}: healthPermission is 'failing'`);
  }
  return getMode() !== 'no_data' && GRANTED_TYPES_BY_MODE[getMode()].includes(type) ? items : [];
}

/** Has a night and heart readings for every day, and one ride yesterday at 10:05. */
export const fakeHealth = {
  get name() {
    return HEALTH_CONNECT_MODES.includes(getMode()) ? 'health_connect' : 'apple_health';
  },

  get hrvMethod() {
    return this.name === 'health_connect' ? 'rmssd' : 'sdnn';
  },

  getAvailability: async () =>
    ['not_installed', 'unsupported'].includes(getMode()) ? getMode() : 'available',

  async requestAccess() {},

  /** Acts as a rider who installs the app, allows everything and returns. */
  async openSettings() {
    devSettings.setState({healthPermission: 'granted'});
    simulateForeground();
  },

  async getAccess() {
    const grantedTypes = GRANTED_TYPES_BY_MODE[getMode()];
    return {grantedTypes, isFullyGranted: grantedTypes === HEALTH_DATA_TYPES};
  },

  async readSamples({startTime, endTime}) {
    const days = listDates(toLocalDate(startTime), toLocalDate(endTime))
      .reverse()
      .map((date, index) => ({date, ...DAILY_VALUES[index % DAILY_VALUES.length]}));
    const nights = days.map(({date, bedtime}) => ({
      startTime: toIsoTime(addDays(date, -1), bedtime),
      endTime: toIsoTime(date, '06:00'),
    }));
    const listSamples = type =>
      days.map(day => ({time: toIsoTime(day.date, '06:00'), value: day[type]}));
    return {
      sleep: filterReadableItems('sleep', nights),
      restingHr: filterReadableItems('restingHr', listSamples('restingHr')),
      hrv: filterReadableItems('hrv', listSamples('hrv')),
    };
  },

  async readWorkouts({endTime}) {
    const date = addDays(toLocalDate(endTime), -1);
    const workout = {
      externalId: `workout-${date}`,
      kind: 'generic',
      isIndoor: false,
      startTime: toIsoTime(date, '10:05'),
      endTime: toIsoTime(date, '12:45'),
      durationMin: 160,
      distanceKm: 37.9,
      elevationM: 1085,
      avgHr: 154,
    };
    return filterReadableItems('workouts', [workout]);
  },
};
