import {addDays} from '../../src/domain/dates';
import {createRideRecord} from './rides';

const RACES = [
  {dayOffset: 33, name: 'Gravel Pit Sprint', priority: 'tertiary', plannedMin: 90},
  {dayOffset: 54, name: 'Highland Trophy', priority: 'secondary', plannedMin: 210},
];

export function createInjuryRecord(area, startDate, endDate) {
  return {collection: 'injuries', id: `${area}:${startDate}`, fields: {area, startDate, endDate}};
}

/** Two races on the way to the goal race, and a wrist injury that has healed. */
export function createSeasonHistory({today}) {
  return [
    ...RACES.map(({dayOffset, ...fields}) =>
      createRideRecord(addDays(today, dayOffset), '10:00', {
        ...fields,
        type: 'race',
        status: 'planned',
        intensity: 5,
      }),
    ),
    createInjuryRecord('wrist', addDays(today, -62), addDays(today, -60)),
  ];
}
