import {expect, test} from '@playwright/test';
import {fillField, getVisibleText, pressButton} from './support/app';
import {fetchServerRecords} from './support/riders';
import {logResultDuringOtherChange} from './support/unsavedChanges';

const RESULT = {distanceKm: 61.5, notes: 'Lost the rear brake on lap two'};

async function expectSettledRide(page, rider, fields) {
  await expect(page.getByRole('heading', {name: 'Up to date'})).toBeVisible();
  await expect.poll(() => fetchServerRecords(rider, 'rides')).toMatchObject([fields]);
}

test('Today asks about a position that another phone made impossible', async ({page}) => {
  const otherChange = {operation: 'update', fields: {fieldSize: 20}};
  const rider = await logResultDuringOtherChange(page, otherChange);
  await expect(getVisibleText(page, 'Not saved: position')).toBeVisible();

  await pressButton(page, 'Review');
  await pressButton(page, /^Edit result/);
  await fillField(page, 'Position', '15');
  await pressButton(page, 'Save result');

  await expectSettledRide(page, rider, {...RESULT, position: 15, fieldSize: 20});
});

test('notes that lost to a later edit can be used instead', async ({page}) => {
  const otherChange = {operation: 'update', fields: {notes: 'Dusty'}};
  const rider = await logResultDuringOtherChange(page, otherChange);

  await pressButton(page, 'Review');
  await pressButton(page, /^Use instead/);

  await expectSettledRide(page, rider, RESULT);
});

test('a result for a race that another phone deleted can be restored', async ({page}) => {
  const rider = await logResultDuringOtherChange(page, {operation: 'delete'});

  await pressButton(page, 'Review');
  await pressButton(page, /^Restore/);

  await expectSettledRide(page, rider, {...RESULT, name: 'Pine Hollow Enduro', position: 25});
});
