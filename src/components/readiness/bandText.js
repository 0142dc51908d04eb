import {t} from 'i18next';

export function getBandName(band) {
  return t([`today:bands.${band}`, 'today:bands.unknown']);
}
