import {readFile} from 'node:fs/promises';
import {expect, test} from '@playwright/test';
import Papa from 'papaparse';
import {createHistory} from '../dev/history/createHistory';
import {setEntitlement} from '../dev/testRiders';
import {chooseOption, getVisibleText, openApp, pressButton, switchStandIns} from './support/app';
import {createTwoRiderGroup, seedMessages} from './support/groups';
import {createRider, TODAY} from './support/riders';

const FIVE_YEAR_DAY_COUNT = 1825;

async function openExport(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Export data/);
}

async function downloadFile(page, buttonName, fileName) {
  const [download] = await Promise.all([
    page.waitForEvent('download', event => event.suggestedFilename() === fileName),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

async function downloadJson(page, buttonName = 'Export as JSON') {
  return JSON.parse(await downloadFile(page, buttonName, 'roost-export.json'));
}

test('a lapsed rider exports their own messages and no other member’s', async ({page}) => {
  const {owner, member, group} = await createTwoRiderGroup();
  await seedMessages(owner, group, ['North trail?']);
  await seedMessages(member, group, ['Works for me']);
  await setEntitlement(owner, 'expired');
  await openApp(page, {rider: owner});
  await openExport(page);

  expect(await downloadJson(page)).toMatchObject({
    account: {displayName: 'Sam', entitlement: {state: 'expired'}},
    records: {profiles: [{weightKg: 80}]},
    messages: [{groupName: 'Mud Hounds', text: 'North trail?'}],
  });
});

test('the CSV export escapes a message that looks like a formula', async ({page}) => {
  const {owner, group} = await createTwoRiderGroup();
  await seedMessages(owner, group, ['=1+1']);
  await openApp(page, {rider: owner});
  await openExport(page);
  await chooseOption(page, /^Spreadsheets/);
  const text = await downloadFile(page, 'Export as CSV', 'roost-messages.csv');

  expect(Papa.parse(text, {header: true}).data).toMatchObject([{text: "'=1+1"}]);
});

test('an offline export says that it lacks the messages', async ({page}) => {
  await openApp(page, {rider: await createRider()});
  await switchStandIns(page, {isOffline: true});
  await pressButton(page, 'Add 500 ml of water');
  await openExport(page);
  await pressButton(page, 'Export as JSON');

  await expect(getVisibleText(page, 'Your messages need a connection')).toBeVisible();
  expect(await downloadJson(page, 'Export without messages')).toMatchObject({
    records: {drinks: [{volumeMl: 500}]},
    messages: null,
  });
});

test('an export after a restart holds five years of records', async ({page}) => {
  test.slow();
  await openApp(page, {rider: await createRider({historyDayCount: FIVE_YEAR_DAY_COUNT})});
  await page.reload();
  await openExport(page);
  const {records} = await downloadJson(page);

  const exportedKeys = new Set(
    Object.entries(records).flatMap(([collection, rows]) =>
      rows.map(({id}) => `${collection}/${id}`),
    ),
  );
  const missingKeys = createHistory({today: TODAY, dayCount: FIVE_YEAR_DAY_COUNT})
    .map(({collection, id}) => `${collection}/${id}`)
    .filter(key => !exportedKeys.has(key));
  expect(missingKeys).toEqual([]);
});
