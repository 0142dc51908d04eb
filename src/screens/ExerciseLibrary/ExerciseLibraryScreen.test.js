import {fireEventAsync, screen} from '@testing-library/react-native';
import {chooseOption, fillField, openTab, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';

async function searchLibrary(query) {
  await renderApp();
  await openTab('Train');
  await fireEventAsync.press(await screen.findByLabelText('Exercise library'));
  await fillField('Search exercises', query);
}

it('opens the guide of a search result', async () => {
  await searchLibrary('dumbbell squats');
  await pressButton('Goblet squat, Dumbbells');
  expect(await screen.findByText(/Weight at your chest/)).toBeOnTheScreen();
});

it('hides exercises that need missing equipment under My equipment', async () => {
  await searchLibrary('goblet');
  await chooseOption('My equipment');
  expect(await screen.findByText('No exercise found')).toBeOnTheScreen();
});
