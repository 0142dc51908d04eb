import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import ai from './en/ai.json';
import common from './en/common.json';
import connections from './en/connections.json';
import entry from './en/entry.json';
import events from './en/events.json';
import exercises from './en/exercises.json';
import food from './en/food.json';
import formulas from './en/formulas.json';
import fuel from './en/fuel.json';
import groups from './en/groups.json';
import profile from './en/profile.json';
import recordings from './en/recordings.json';
import rides from './en/rides.json';
import season from './en/season.json';
import settings from './en/settings.json';
import strength from './en/strength.json';
import sync from './en/sync.json';
import today from './en/today.json';
import training from './en/training.json';

const en = {
  ai,
  common,
  connections,
  entry,
  events,
  exercises,
  food,
  formulas,
  fuel,
  groups,
  profile,
  recordings,
  rides,
  season,
  settings,
  strength,
  sync,
  today,
  training,
};

export function initializeI18n() {
  i18next.use(initReactI18next).init({
    lng: 'en',
    resources: {en},
    defaultNS: 'common',
    fallbackNS: 'common',
    interpolation: {escapeValue: false},
  });
}

/** Returns the rider's wording for a CodedError, from the `errors` section of any feature. */
export function getErrorMessage(error) {
  return i18next.t([`errors.${error.code}`, 'errors.unknown'], {
    ns: Object.keys(en),
    replace: error.details,
  });
}
