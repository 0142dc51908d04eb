import fieldBounds from '../fieldBounds.json';
import {buildCreateChange, buildUpdateChanges} from '../records/recordChanges';

export const INJURY_AREAS = fieldBounds.Injury.area.values;

/** Lists the areas that are injured on `date`, except values from a newer release. */
export function listInjuredAreas(snapshot, date) {
  const injuries = snapshot
    .listAll('injuries')
    .filter(({startDate, endDate}) => startDate <= date && (!endDate || date < endDate));
  return INJURY_AREAS.filter(area => injuries.some(injury => injury.area === area));
}

export function hasHeadInjury(snapshot, date) {
  return listInjuredAreas(snapshot, date).includes('head');
}

/** Lists the injuries of `area` that have not ended, oldest first. Two phones can each start one. */
export function listOpenInjuries(snapshot, area) {
  return snapshot.listAll('injuries').filter(injury => injury.area === area && !injury.endDate);
}

export function buildInjuryStartChanges({snapshot, area, today}) {
  return listOpenInjuries(snapshot, area).length > 0
    ? []
    : [buildCreateChange('injuries', `${area}:${today}`, {area, startDate: today, endDate: null})];
}

export function buildInjuryEndChanges({snapshot, area, today}) {
  return listOpenInjuries(snapshot, area).flatMap(injury =>
    buildUpdateChanges('injuries', injury, {endDate: today}),
  );
}
