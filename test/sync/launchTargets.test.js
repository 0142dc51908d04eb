import {createProfileRecord} from '../../dev/history/sampleProfile';
import {saveWithDerivedRecords} from '../../src/data/records/saveRecords';
import {addDays} from '../../src/domain/dates';
import {buildRefreshChanges} from '../../src/domain/derivation/derivedRecords';
import {getTargetFields} from '../../src/domain/food/dayTargets';
import {buildMeal, buildWeightEntry} from '../readinessRecords';
import {buildCreation} from '../recordChanges';
import {createFakeSyncServer} from './fakeSyncServer';
import {installFakeTimers, startPhone, TODAY} from './testPhone';

const NOW = new Date(`${TODAY}T08:00`);

const getTarget = phone => phone.getState().snapshot.getRecord('targets', TODAY);

beforeEach(installFakeTimers);

/** The weights that lower the target by 100 kcal are in months that are not loaded yet. */
async function launchPhone(...recentRecords) {
  const phone = await startPhone(createFakeSyncServer().handleRequest);
  const records = [
    createProfileRecord({goal: 'lose'}),
    buildWeightEntry('2026-06-02', 79),
    ...['06', '08', '10'].map(month => buildWeightEntry(`2026-${month}-14`, 80)),
    ...recentRecords,
  ];
  await phone.saveAndSync(...records.map(buildCreation));
  await phone.restartApp();
  return phone;
}

async function saveChangeAtLaunch(change) {
  const phone = await launchPhone();
  await saveWithDerivedRecords(phone.records, () => [change], NOW);
  return phone;
}

describe.each([
  ['a meal', buildMeal(TODAY, 500), 1992],
  ['a weigh-in', buildWeightEntry(TODAY, 79), 1978],
])('%s saved at launch', (_name, record, expectedKcal) => {
  test('does not wait for the old months', async () => {
    const phone = await saveChangeAtLaunch(buildCreation(record));
    expect(phone.getState().isFullyLoaded).toBe(false);
  });

  test('stores no target from the recent months alone', async () => {
    expect(getTarget(await saveChangeAtLaunch(buildCreation(record)))).toBeUndefined();
  });

  test('gets the adjusted target from the refresh', async () => {
    const phone = await saveChangeAtLaunch(buildCreation(record));
    await phone.records.save(snapshot => buildRefreshChanges({snapshot, now: NOW}));
    expect(getTarget(phone)).toMatchObject({kcal: expectedKcal, adjustmentKcal: -100});
  });
});

describe('a goal edit at launch', () => {
  const change = {operation: 'update', collection: 'profiles', id: 'me', fields: {goal: 'gain'}};

  test('does not wait for the old months', async () => {
    expect((await saveChangeAtLaunch(change)).getState().isFullyLoaded).toBe(false);
  });

  test('starts the goal today', async () => {
    const {snapshot} = (await saveChangeAtLaunch(change)).getState();
    expect(snapshot.getRecord('profiles', 'me').goalStartDate).toBe(TODAY);
  });
});

test('a weight edit at launch stores the adjusted target', async () => {
  const change = {operation: 'update', collection: 'profiles', id: 'me', fields: {weightKg: 79}};
  expect(getTarget(await saveChangeAtLaunch(change))).toMatchObject({
    kcal: 1978,
    adjustmentKcal: -100,
  });
});

test('the target shown at launch has the adjustment from the old months', async () => {
  const date = addDays(TODAY, -1);
  const fields = {date, kcal: 1992, proteinG: 144, carbsG: 230, fatG: 55, adjustmentKcal: -100};
  const phone = await launchPhone({collection: 'targets', id: date, fields});
  const {snapshot, isFullyLoaded} = phone.getState();

  expect(isFullyLoaded).toBe(false);
  expect(getTargetFields({snapshot, date: TODAY, today: TODAY}).kcal).toBe(1992);
});
