import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  chooseOption,
  fillField,
  openTab,
  pressButton,
  toggleCheckbox,
} from '../../../test/interactions';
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

it.each([
  ['abs', 'Plank, Body weight'],
  ['calves', 'Calf raise, Body weight'],
  ['back', 'Deadlift, Barbell'],
])('finds exercises by the body area %s', async (query, expectedName) => {
  await searchLibrary(query);
  expect(await screen.findByRole('button', {name: expectedName})).toBeOnTheScreen();
});

it('starts a workout of chosen exercises', async () => {
  await searchLibrary('');
  await pressButton('New workout');
  await fillField('Search exercises', 'bench press');
  await toggleCheckbox(/^Bench press/);
  await pressButton('Continue with 1 exercise');
  await pressButton('Start');
  expect(await screen.findByRole('heading', {name: 'Bench press'})).toBeOnTheScreen();
});
