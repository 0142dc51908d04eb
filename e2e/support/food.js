import {fillField, openApp, openTab, pressButton} from './app';
import {createRider} from './riders';

/** Creates a rider with `riderOptions`, opens their Food tab and returns the rider. */
export async function openFoodTab(page, {time = '15:30', settings, ...riderOptions} = {}) {
  const rider = await createRider(riderOptions);
  await openApp(page, {rider, time, settings});
  await openTab(page, 'Food');
  return rider;
}

/** The sheet on top. Buttons of the screen under it can have the same names as its own. */
export function getSheet(page) {
  return page.getByRole('dialog').last();
}

export function submitSheet(page) {
  return pressButton(getSheet(page), /^Add to /);
}

export async function quickAddCalories(page, kcalText) {
  await pressButton(page, 'Quick add');
  await fillField(page, 'Calories', kcalText);
  await submitSheet(page);
}
