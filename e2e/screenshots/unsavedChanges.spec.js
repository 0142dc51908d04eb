import {test} from '@playwright/test';
import {pressButton} from '../support/app';
import {logResultDuringOtherChange} from '../support/unsavedChanges';
import {captureScreen} from './captureScreen';

const OTHER_CHANGES = {
  refused: {operation: 'update', fields: {fieldSize: 20}},
  edited: {operation: 'update', fields: {notes: 'Dusty', distanceKm: 58}},
  deleted: {operation: 'delete'},
};

Object.entries(OTHER_CHANGES).forEach(([reason, otherChange]) => {
  test(`an unsaved change: ${reason}`, async ({page}) => {
    await logResultDuringOtherChange(page, otherChange);
    await page.getByRole('button', {name: 'Review'}).waitFor();
    await captureScreen(page, `unsaved-${reason}-today`);
    await pressButton(page, 'Review');
    await captureScreen(page, `unsaved-${reason}`);
  });
});
