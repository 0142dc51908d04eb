import {fireEventAsync, screen} from '@testing-library/react-native';

async function pressRole(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, {name, disabled: false}));
}

export const pressButton = name => pressRole('button', name);
export const chooseOption = name => pressRole('radio', name);
export const openTab = name => pressRole('tab', name);

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
