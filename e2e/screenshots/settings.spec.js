import {test} from '@playwright/test';
import {setEntitlement} from '../../dev/testRiders';
import {fillField, getVisibleText, openApp, pressButton, switchStandIns} from '../support/app';
import {createTwoRiderGroup, seedMessages} from '../support/groups';
import {createRider} from '../support/riders';
import {corruptSyncedDrinks, openAppAtSettings} from '../support/settings';
import {captureScreen, scrollToText} from './captureScreen';

async function captureSection(page, heading, name) {
  await getVisibleText(page, heading).evaluate(element => element.scrollIntoView());
  await captureScreen(page, name);
}

test('a subscriber', async ({page}) => {
  await openAppAtSettings(page, {rider: await createRider({historyDayCount: 90})});
  await captureScreen(page, 'settings-top');
  await captureSection(page, 'Imports', 'settings-imports');
  await captureSection(page, 'Privacy', 'settings-privacy');
  await captureSection(page, 'Account', 'settings-account');
  for (const [rowName, name] of [
    [/^Sync/, 'sync'],
    [/^Export data/, 'export'],
    ['Delete account', 'deletion'],
    [/^Credits/, 'credits'],
  ]) {
    await pressButton(page, rowName);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
});

test('profile, reminder times and formulas', async ({page}) => {
  await openAppAtSettings(page, {rider: await createRider()});
  await pressButton(page, /^How it is calculated/);
  await captureScreen(page, 'settings-calculations');
  await pressButton(page, /^Cramp risk/);
  await captureSection(page, 'Cramp risk', 'settings-calculations-expanded');
  await captureSection(page, 'Sources', 'settings-calculations-sources');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit profile');
  await fillField(page, 'Weight', '8o');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-profile');
  await captureSection(page, 'Goal', 'settings-profile-routine');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, /^Reminder times/);
  await captureScreen(page, 'settings-times');
  await page.getByLabel('Morning', {exact: true}).fill('19:00');
  await captureScreen(page, 'settings-times-conflict');
});

test('equipment, pack and name', async ({page}) => {
  await openAppAtSettings(page, {rider: await createRider()});
  for (const [rowName, name] of [
    [/^Your equipment/, 'equipment'],
    [/^Your pack/, 'pack'],
    [/^Name in groups/, 'name'],
  ]) {
    await pressButton(page, rowName);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Close');
  }
});

test('a lapsed rider with a blocked rider', async ({page}) => {
  const {owner, member, group} = await createTwoRiderGroup();
  await seedMessages(member, group, ['Hello']);
  await owner.api.put(`/blocks/${member.session.userId}`);
  await setEntitlement(owner, 'expired');
  await openAppAtSettings(page, {rider: owner});
  await captureSection(page, 'Reminders', 'settings-lapsed');
  await captureSection(page, 'Privacy', 'settings-blocked');
});

test('offline on trial with notifications denied, then a rejected change', async ({page}) => {
  const rider = await createRider({entitlement: 'trial', profile: {unitSystem: 'imperial'}});
  await openApp(page, {rider, settings: {notificationPermission: 'denied'}});
  await switchStandIns(page, {isOffline: true});
  await pressButton(page, 'Add 16 fl oz of water');
  await pressButton(page, 'Settings');
  await captureSection(page, 'Reminders', 'settings-denied');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-unsent');
  await pressButton(page, 'Stay signed in');
  await pressButton(page, 'Delete account');
  await scrollToText(page, 'You get no second free trial');
  await captureScreen(page, 'settings-deletion-retained');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');
  await captureScreen(page, 'settings-deletion-offline');
  await pressButton(page, 'Keep my account');
  await pressButton(page, /^Export your data/);
  await pressButton(page, 'Export as JSON');
  await captureScreen(page, 'settings-export-offline');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Sync/);
  await captureScreen(page, 'settings-sync-offline');
  await corruptSyncedDrinks(page);
  await switchStandIns(page, {isOffline: false});
  await getVisibleText(page, '1 change was not saved').waitFor();
  await captureScreen(page, 'settings-sync-rejected');
  await pressButton(page, 'Back');
  await page.getByRole('button', {name: 'Review'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-top-rejected');
});
