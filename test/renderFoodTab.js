import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {openTab, pressButton} from './interactions';
import {renderApp} from './renderApp';
import {waitForRecords} from './syncedRecords';

export const TODAY = '2027-06-15';
export const YESTERDAY = '2027-06-14';

const TAB_TRANSITION_MS = 100;

/** Opens the Food tab at snack time, on fake timers. `options` are those of renderApp. */
export async function renderFoodTab(options) {
  jest.useFakeTimers({now: new Date(`${TODAY}T15:30`), advanceTimers: true});
  const {api} = await renderApp(options);
  await openTab('Food');
  await act(() => jest.advanceTimersByTimeAsync(TAB_TRANSITION_MS));
  return {waitForRecords: (...args) => waitForRecords(api, ...args)};
}

export async function openAddFood(buttonName, options) {
  const result = await renderFoodTab(options);
  await pressButton(buttonName);
  return result;
}

/** By label, because the header of Add Food has a button with the same text. */
export async function submitSheet() {
  await fireEventAsync.press(await screen.findByLabelText('Add to snacks'));
}
