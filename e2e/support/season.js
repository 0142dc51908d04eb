import {addDays, getWeekStart} from '../../src/domain/dates';
import {openApp, openTab, switchStandIns} from './app';
import {TODAY} from './riders';

/** Counts from the Monday of last week, so that a test runs on the same weekdays every day. */
export const getSeasonDate = dayOffset => addDays(getWeekStart(TODAY), dayOffset - 7);

export async function openTrainOnDay(page, rider, dayOffset) {
  await page.clock.install({time: `${getSeasonDate(dayOffset)}T08:00`});
  await openApp(page, {rider});
  await openTab(page, 'Train');
}

/** Returns the app to the foreground on a later day. */
export async function advanceToDay(page, dayOffset) {
  await page.clock.setSystemTime(`${getSeasonDate(dayOffset)}T08:00`);
  await switchStandIns(page, {});
}

export function toggleInjury(page, name) {
  return page.getByRole('switch', {name}).click();
}
