import {expect} from '@playwright/test';
import {setEntitlement} from '../dev/testRiders';
import {HOUR_MS, toOffsetDateTime} from '../src/domain/dates';
import {
  fillField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  switchStandIns,
} from './support/app';
import {createGroupWithRide, openGroup} from './support/groups';
import {fetchServerRecords} from './support/riders';
import {test} from './support/twoPhones';

const ONE_HOUR_AGO = toOffsetDateTime(Date.now() - HOUR_MS);
const IN_THREE_DAYS = toOffsetDateTime(Date.now() + 72 * HOUR_MS);
const RESULT = {status: 'completed', dateTime: ONE_HOUR_AGO, distanceKm: 38};

function expectServerRides(rider, expectedRides) {
  const fetchRides = async () =>
    (await fetchServerRecords(rider, 'rides')).sort((first, second) =>
      first.id.localeCompare(second.id),
    );
  return expect.poll(fetchRides).toMatchObject(expectedRides);
}

/** Leaves `page` offline with an unsent result for a group ride that is in progress. */
async function logResultOffline(page) {
  const setup = await createGroupWithRide(ONE_HOUR_AGO);
  await openApp(page, {rider: setup.member});
  await expectServerRides(setup.member, [{status: 'planned'}]);
  await switchStandIns(page, {isOffline: true});
  await openTab(page, 'Ride');
  await pressButton(page, 'Open ride');
  await pressButton(page, 'Log result');
  await fillField(page, 'Distance', '38');
  await pressButton(page, 'Save result');
  await getVisibleText(page, 'Result saved').waitFor();
  return setup;
}

for (const [cause, action] of [
  ['a cancellation', 'cancelRide'],
  ['the rider’s removal', 'removeMember'],
]) {
  test(`an offline result survives ${cause} that another phone saw first`, async ({
    page,
    otherPage,
  }) => {
    const {member, ...actions} = await logResultOffline(page);
    await actions[action]();
    await openApp(otherPage, {rider: member});
    await expectServerRides(member, []);

    await switchStandIns(page, {isOffline: false});

    await expectServerRides(member, [RESULT]);
    await otherPage.reload();
    await openTab(otherPage, 'Ride');
    await expect(otherPage.getByRole('button', {name: /Mud Hounds.*38\skm/})).toBeVisible();
  });
}

test('an offline result keeps its time after a move that another phone saw first', async ({
  page,
  otherPage,
}) => {
  const {member, moveRide} = await logResultOffline(page);
  await moveRide({dateTime: IN_THREE_DAYS});
  await openApp(otherPage, {rider: member});
  await expectServerRides(member, [{dateTime: IN_THREE_DAYS}]);

  await switchStandIns(page, {isOffline: false});

  await expectServerRides(member, [RESULT, {status: 'planned', dateTime: IN_THREE_DAYS}]);
});

test('a rider who was going sees a move on Today and in the chat', async ({page}) => {
  const {member, moveRide} = await createGroupWithRide(IN_THREE_DAYS);
  await openApp(page, {rider: member});

  await moveRide({meetPoint: 'Quarry gate'});

  await expect(getVisibleText(page, 'Mud Hounds ride moved')).toBeVisible();
  await openGroup(page);
  await expect(getVisibleText(page, 'Was Old mill car park')).toBeVisible();
});

test('a lapsed rider loses a cancelled ride and is told on Today', async ({page}) => {
  const {member, cancelRide} = await createGroupWithRide(IN_THREE_DAYS);
  await openApp(page, {rider: member});
  await expectServerRides(member, [{status: 'planned'}]);
  await setEntitlement(member, 'expired');
  await cancelRide();

  await page.reload();

  await expect(getVisibleText(page, 'Mud Hounds ride cancelled')).toBeVisible();
  await expectServerRides(member, []);
});
