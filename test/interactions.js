import {act, fireEvent, fireEventAsync, screen} from '@testing-library/react-native';
import {devSettings} from '../dev/devSettings';

async function pressRole(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, {name, disabled: false}));
}

export const pressButton = name => pressRole('button', name);
export const chooseOption = name => pressRole('radio', name);
export const toggleCheckbox = name => pressRole('checkbox', name);
export const openTab = name => pressRole('tab', name);

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Sets the date or time input `label` to the Date `value`. */
export async function pickDateTime(label, value) {
  await fireEventAsync(await screen.findByLabelText(label), 'change', value);
}

export const setIsOffline = isOffline => act(async () => devSettings.setState({isOffline}));

let tapTimeStamp = 0;

/** Returns the press events of two taps, `intervalMs` and `distance` points apart. */
export function createTapEvents({intervalMs = 200, distance = 0} = {}) {
  tapTimeStamp += 10_000;
  return [
    {nativeEvent: {pageX: 100, pageY: 700, timeStamp: tapTimeStamp}},
    {nativeEvent: {pageX: 100 + distance, pageY: 700, timeStamp: tapTimeStamp + intervalMs}},
  ];
}

/** Both taps arrive before the next render. */
export async function doubleTapButton(name) {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => createTapEvents().forEach(event => fireEvent.press(button, event)));
}

export async function setSwitch(name, value) {
  await fireEventAsync(await screen.findByRole('switch', {name}), 'valueChange', value);
}
