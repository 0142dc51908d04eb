import {buildRally} from '../../../test/eventRecords';
import {buildRace, getOffsetDate} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {getPlanRaceFields, getRaceChange, listRequestRides} from './planRaces';

const today = getOffsetDate(0);
const listRides = records => listRequestRides(createSnapshot(records), today);

describe('listRequestRides', () => {
  it('sends the priority and duration of a race', () => {
    expect(listRides([buildRace(5, {priority: 'secondary', plannedMin: 300})])).toEqual([
      {date: getOffsetDate(5), type: 'race', priority: 'secondary', plannedMin: 300},
    ]);
  });

  it('gives each part the priority of its event', () => {
    const rally = buildRally(`${getOffsetDate(3)}T07:00`, {priority: 'tertiary', dayCount: 2});
    expect(listRides(rally).map(ride => ride.priority)).toEqual(['tertiary', 'tertiary']);
  });

  it('prefers the logged duration, in whole minutes', () => {
    const race = buildRace(-1, {status: 'completed', durationMin: 251.4});
    expect(listRides([race])[0].plannedMin).toBe(251);
  });

  it('starts ten days ago', () => {
    expect(listRides([buildRace(-11), buildRace(-10)])).toMatchObject([{date: getOffsetDate(-10)}]);
  });
});

describe('getRaceChange', () => {
  const postponedRace = {...buildRace(30), id: 'ride5'};

  function getChange(recordsBefore, recordsAfter) {
    const request = {startDate: today, rides: listRides(recordsBefore)};
    const plan = {weekStart: today, ...getPlanRaceFields(createSnapshot(recordsBefore), request)};
    return getRaceChange({snapshot: createSnapshot(recordsAfter), plan, today});
  }

  it.each([
    ['is unchanged', null, [buildRace(5)]],
    ['moves beyond 14 days', 'race_moved', [postponedRace]],
    ['is deleted and a later race remains', 'race_removed', [buildRace(30)]],
    ['gets a priority', 'priority_changed', [buildRace(5, {priority: 'tertiary'})]],
  ])('when the second race of a plan %s is %s', (_, expectedChange, records) => {
    expect(getChange([buildRace(2), buildRace(5)], [buildRace(2), ...records])).toBe(
      expectedChange,
    );
  });

  it('finds the postponed race of a plan that stored only its raceId', () => {
    const plan = {weekStart: today, raceId: 'ride5', raceDates: [getOffsetDate(5)]};
    expect(getRaceChange({snapshot: createSnapshot([postponedRace]), plan, today})).toBe(
      'race_moved',
    );
  });
});
