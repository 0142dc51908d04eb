import {expect, test} from '@playwright/test';
import {openApp, openTab, pressButton} from './support/app';
import {getSheet, openFoodTab} from './support/food';
import {createRider} from './support/riders';

const getNameField = page => page.getByRole('textbox', {name: 'Group name'});

test.describe('closing a sheet with typed text', () => {
  test.beforeEach(async ({page}) => {
    await openApp(page, {rider: await createRider()});
    await openTab(page, 'Groups');
    await pressButton(page, 'Create a group');
    await expect(getNameField(page)).toBeFocused();
    await page.keyboard.type('Mud Hounds');
    await pressButton(page, 'Close');
  });

  test('Keep editing returns to the sheet with its text', async ({page}) => {
    await pressButton(page, 'Keep editing');
    await expect(getNameField(page)).toHaveValue('Mud Hounds');
  });

  test('Discard closes both sheets', async ({page}) => {
    await pressButton(page, 'Discard');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('the focused field stays in view when the keyboard takes half the height', async ({page}) => {
  await openFoodTab(page);
  await pressButton(page, 'Quick add');
  const fields = getSheet(page).getByRole('textbox');
  await expect(fields.first()).toBeFocused();
  await fields.last().click();
  await page.setViewportSize({width: 390, height: 340});

  await expect(fields.last()).toBeInViewport({ratio: 1});
});
