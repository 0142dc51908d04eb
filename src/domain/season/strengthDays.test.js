import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildRideOn, createRiderSnapshot} from '../../../test/seasonRecords';
import {isStrengthBlockedByRaces} from './strengthDays';

it.each([
  ['Friday and Saturday', 'tertiary', true, [5, 6]],
  ['Monday and Friday', 'tertiary', true, [1, 5]],
  ['Thursday and Friday', 'tertiary', false, [4, 5]],
  ['Friday and Saturday', 'primary', false, [5, 6]],
  ['no day', 'tertiary', false, []],
])(
  'with workouts on %s between two %s Sunday races, isStrengthBlockedByRaces is %s',
  (_name, priority, isBlocked, weekdays) => {
    const weekdayKinds = [1, 2, 3, 4, 5, 6, 7].map(weekday =>
      weekdays.includes(weekday) ? 'workout' : 'off',
    );
    const snapshot = createRiderSnapshot([
      createProfileRecord({weekdayKinds}),
      ...['2027-02-28', '2027-03-07'].map(date => buildRideOn(date, {type: 'race', priority})),
    ]);
    expect(isStrengthBlockedByRaces(snapshot, '2027-03-02')).toBe(isBlocked);
  },
);
