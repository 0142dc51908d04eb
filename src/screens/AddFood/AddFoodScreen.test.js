import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {devSettings} from '../../../dev/devSettings';
import {simulateForeground} from '../../../dev/fakeLifecycle';
import {fakeNativeServices} from '../../../dev/fakeServices';
import {createErrorResponse} from '../../../test/fakeApi';
import {
  buildFood,
  buildFoodEntry,
  buildFoodResponse,
  buildSavedFood,
  OAT_BAR,
  OAT_BAR_RESPONSE,
} from '../../../test/foodRecords';
import {chooseOption, fillField, pressButton} from '../../../test/interactions';
import {renderFoodTab, YESTERDAY} from '../../../test/renderFoodTab';

const disconnectNetwork = () => act(async () => devSettings.setState({isOffline: true}));
// By label, because the header has a button with the same text.
const submitSheet = async () => fireEventAsync.press(await screen.findByLabelText('Add to snacks'));

async function openAddFood(buttonName, options) {
  const result = await renderFoodTab(options);
  await pressButton(buttonName);
  return result;
}

afterEach(() => jest.useRealTimers());

describe('Search', () => {
  test('discards a response that arrives after a newer one', async () => {
    let resolveFirstRequest;
    const searchFoods = jest
      .fn(() => [buildFoodResponse('Rice')])
      .mockReturnValueOnce(new Promise(resolve => (resolveFirstRequest = resolve)));
    await openAddFood('Search food', {routes: {'GET /food/search': searchFoods}});
    await fillField('Search food', 'ri');
    await waitFor(() => expect(searchFoods).toHaveBeenCalled());
    await fillField('Search food', 'rice');
    await screen.findByText('Rice');

    resolveFirstRequest([buildFoodResponse('Ribs')]);
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.queryByText('Ribs')).toBeNull();
  });

  test('credits the data set of its results', async () => {
    await openAddFood('Search food', {routes: {'GET /food/search': () => [OAT_BAR_RESPONSE]}});
    await fillField('Search food', 'oat');
    expect(await screen.findByText('Data: Open Food Facts (ODbL)')).toBeOnTheScreen();
  });

  test('finds a food logged years ago while offline', async () => {
    await openAddFood('Search food', {records: [buildSavedFood(OAT_BAR, {date: '2022-06-01'})]});
    await disconnectNetwork();
    await fillField('Search food', 'oat');
    await screen.findByText(/^Until you are back online/);
    expect(screen.getByText('Oat bar')).toBeOnTheScreen();
  });

  test('keeps the order of recent foods while they are added', async () => {
    const records = [
      buildFoodEntry({date: YESTERDAY, food: buildFood('Nuts')}),
      buildFoodEntry({date: '2027-06-10', food: buildFood('Cake')}),
    ];
    await openAddFood('Search food', {records});
    await pressButton('Add Cake');
    await screen.findByText('Added Cake');
    expect(screen.getAllByText(/^(Nuts|Cake)$/)[0]).toHaveTextContent('Nuts');
  });

  test('undoes only the latest addition', async () => {
    await openAddFood('Search food', {records: [buildFoodEntry({date: YESTERDAY})]});
    await pressButton('Add Oat bar');
    await pressButton('Add Oat bar again');
    await screen.findByText(/added ×2$/);
    await pressButton('Undo');
    expect(await screen.findByText('Snacks · 205 kcal')).toBeOnTheScreen();
  });

  test('confirms an addition with its own meal after the meal is changed', async () => {
    await openAddFood('Search food', {records: [buildFoodEntry({date: YESTERDAY})]});
    await pressButton('Add Oat bar');
    await pressButton(/Change meal/);
    await chooseOption('Dinner');
    expect(await screen.findByText('Snacks · 205 kcal')).toBeOnTheScreen();
  });

  test('left open overnight adds to the breakfast of the new day', async () => {
    const records = [buildFoodEntry({date: YESTERDAY})];
    const {waitForRecords} = await openAddFood('Search food', {records});
    jest.setSystemTime(new Date('2027-06-16T07:00'));
    await act(async () => simulateForeground());
    await pressButton('Add Oat bar');
    const entries = await waitForRecords('foodEntries', {date: '2027-06-16'});
    expect(entries.at(-1).meal).toBe('breakfast');
  });

  test('passes a query without results on to Describe', async () => {
    await openAddFood('Search food', {routes: {'GET /food/search': () => []}});
    await fillField('Search food', 'lamb kebab');
    await pressButton('Estimate it');
    expect(screen.getByLabelText('What did you eat?')).toHaveDisplayValue('lamb kebab');
  });

  test('lists a starred food under Favourites', async () => {
    await openAddFood('Search food', {records: [buildFoodEntry({date: YESTERDAY})]});
    await pressButton(/^Oat bar/);
    await fireEventAsync.press(screen.getByRole('switch', {name: 'Favourite'}));
    await pressButton('Close');
    expect(await screen.findByText('Favourites')).toBeOnTheScreen();
  });
});

describe('Scan', () => {
  test('looks up a typed code as a GTIN-14', async () => {
    const routes = {'GET /food/barcode/05012345678900': () => OAT_BAR_RESPONSE};
    await openAddFood('Scan', {routes});
    await pressButton('Type the code');
    await fillField('Barcode', '5 012345 678900');
    await pressButton('Look up');
    expect(await screen.findByLabelText('Calories 205')).toBeOnTheScreen();
  });

  test('falls back to manual entry while offline', async () => {
    await openAddFood('Scan');
    await disconnectNetwork();
    await pressButton('Known product');
    expect(await screen.findByLabelText('Serving size')).toBeOnTheScreen();
  });

  test('is replaced by Open Settings when the permission request is refused', async () => {
    const camera = {
      ...fakeNativeServices.camera,
      requestPermission: async () => devSettings.setState({cameraPermission: 'denied'}),
    };
    await openAddFood('Scan', {settings: {cameraPermission: 'undetermined'}, services: {camera}});
    await screen.findByRole('button', {name: 'Open Settings'});
    expect(screen.queryByRole('radio', {name: 'Scan'})).toBeNull();
  });
});

describe('a new food', () => {
  async function submitNewFood(textByLabel) {
    await pressButton('New food');
    for (const [label, text] of Object.entries({Name: 'Flapjack', ...textByLabel})) {
      await fillField(label, text);
    }
    await submitSheet();
  }

  test('is scaled from its serving to the amount eaten', async () => {
    const {waitForRecords} = await openAddFood('Search food');
    await submitNewFood({'Serving size': '30', Calories: '120', Fat: '4,2', 'Amount eaten': '45'});
    expect(await waitForRecords('foodEntries')).toMatchObject([
      {source: 'manual', grams: 45, kcal: 180, fatG: 6.3, proteinG: 0},
    ]);
  });

  test('cannot have more calories than its serving can hold', async () => {
    await openAddFood('Search food');
    await submitNewFood({Calories: '1674'});
    expect(await screen.findByText(/^Too high for this serving size/)).toBeOnTheScreen();
  });
});

describe('an estimate', () => {
  const RICE = {name: 'Rice', grams: 200, kcal: 260, proteinG: 5.4, carbsG: 56, fatG: 0.6};

  async function submitPhoto({estimateMeal = () => ({items: [RICE]}), isGranted = true} = {}) {
    const routes = {
      'GET /ai/consent': () => ({isGranted}),
      'PUT /ai/consent': ({body}) => body,
      'POST /ai/meal': estimateMeal,
    };
    const result = await openAddFood('Photo estimate', {routes});
    await pressButton('Choose from library');
    return result;
  }

  test('keeps its photo for a retry and deletes it once the meal is saved', async () => {
    const deletePhoto = jest.spyOn(fakeNativeServices.camera, 'deletePhoto');
    const estimateMeal = jest
      .fn(() => ({items: [RICE]}))
      .mockReturnValueOnce(createErrorResponse(503, 'service_unavailable'));
    await submitPhoto({estimateMeal});
    await pressButton('Retry');
    await screen.findByText('Check your meal');
    expect(deletePhoto).not.toHaveBeenCalled();

    await pressButton(/^Add /);
    await screen.findByText(/^Added /);
    expect(deletePhoto.mock.calls).toMatchObject([[{uri: 'file:///meal.jpg'}]]);
  });

  test('that arrives while the meal chooser is open appears over it', async () => {
    let resolveEstimate;
    const estimatePromise = new Promise(resolve => (resolveEstimate = resolve));
    await submitPhoto({estimateMeal: () => estimatePromise});
    await pressButton(/^Add to snacks/);
    await screen.findByRole('radio', {name: 'Dinner'});
    await act(async () => resolveEstimate({items: [RICE]}));
    expect(await screen.findByText('Check your meal')).toBeVisible();
  });

  test('that is discarded saves nothing', async () => {
    await submitPhoto();
    await screen.findByText('Check your meal');
    await pressButton('Close');
    await pressButton('Discard');
    await screen.findByRole('button', {name: 'Take photo'});
    await pressButton('Close');
    expect(await screen.findByLabelText('2,492 kcal left')).toBeOnTheScreen();
  });

  test('is saved with the corrections of an item', async () => {
    const {waitForRecords} = await submitPhoto();
    await pressButton(/^Rice/);
    await fillField('Name', 'Fried rice');
    await fillField('Calories', '350');
    await pressButton('Done');
    await submitSheet();
    expect(await waitForRecords('foodEntries')).toMatchObject([
      {name: 'Fried rice', grams: 200, kcal: 350, carbsG: 56, source: 'ai'},
    ]);
  });

  test('is not requested when consent is declined', async () => {
    const estimateMeal = jest.fn();
    await submitPhoto({estimateMeal, isGranted: false});
    await pressButton('Not now');
    await screen.findByRole('button', {name: 'Take photo'});
    expect(estimateMeal).not.toHaveBeenCalled();
  });

  test.each([
    ['no_food_found', /^No food found/],
    ['photo_invalid', /^That photo could not be read/],
  ])('that fails with %s says why', async (code, expectedText) => {
    await submitPhoto({estimateMeal: () => createErrorResponse(422, code)});
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('a description survives a change of mode', async () => {
  await openAddFood('Search food');
  await chooseOption('Describe');
  await fillField('What did you eat?', 'Two eggs');
  await chooseOption('Search');
  await chooseOption('Describe');
  expect(screen.getByLabelText('What did you eat?')).toHaveDisplayValue('Two eggs');
});
