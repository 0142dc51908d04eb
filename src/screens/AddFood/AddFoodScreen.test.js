import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {devSettings} from '../../../dev/devSettings';
import {simulateForeground} from '../../../dev/fakeLifecycle';
import {fakeNativeServices} from '../../../dev/fakeServices';
import {
  buildFood,
  buildFoodResponse,
  buildLoggedFood,
  buildSavedFood,
  OAT_BAR,
  OAT_BAR_RESPONSE,
} from '../../../test/foodRecords';
import {chooseOption, fillField, pressButton, setIsOffline} from '../../../test/interactions';
import {openAddFood, submitSheet, TODAY, YESTERDAY} from '../../../test/renderFoodTab';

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
    await setIsOffline(true);
    await fillField('Search food', 'oat');
    await screen.findByText(/^Until you are back online/);
    expect(screen.getByText('Oat bar')).toBeOnTheScreen();
  });

  test('keeps the order of recent foods while they are added', async () => {
    const records = [
      ...buildLoggedFood({date: YESTERDAY, food: buildFood('Nuts')}),
      ...buildLoggedFood({date: '2027-06-10', food: buildFood('Cake')}),
    ];
    await openAddFood('Search food', {records});
    await pressButton('Add Cake');
    await screen.findByText('Added Cake');
    expect(screen.getAllByText(/^(Nuts|Cake)$/)[0]).toHaveTextContent('Nuts');
  });

  test('undoes only the latest addition', async () => {
    const records = [OAT_BAR, buildFood('Nuts')].flatMap(food =>
      buildLoggedFood({date: YESTERDAY, food}),
    );
    await openAddFood('Search food', {records});
    await pressButton('Add Oat bar');
    await pressButton('Add Nuts');
    await screen.findByText('Added Nuts');
    await pressButton('Undo');
    expect(await screen.findByText('Snacks · 205 kcal')).toBeOnTheScreen();
  });

  test('removes an added food when Remove is pressed', async () => {
    await openAddFood('Search food', {records: buildLoggedFood({date: YESTERDAY})});
    await pressButton('Add Oat bar');
    await pressButton('Remove Oat bar');
    await pressButton('Close');
    expect(await screen.findByLabelText('2,492 kcal left')).toBeOnTheScreen();
  });

  test('hides the results of the previous query while a new one loads', async () => {
    const searchFoods = jest
      .fn(() => new Promise(() => {}))
      .mockReturnValueOnce([buildFoodResponse('Rice')]);
    await openAddFood('Search food', {routes: {'GET /food/search': searchFoods}});
    await fillField('Search food', 'rice');
    await screen.findByText('Rice');
    await fillField('Search food', 'lentils');
    expect(screen.queryByText('Rice')).toBeNull();
  });

  test('looks up a typed barcode with the camera denied', async () => {
    const routes = {'GET /food/barcode/05012345678900': () => OAT_BAR_RESPONSE};
    await openAddFood('Search food', {routes, settings: {cameraPermission: 'denied'}});
    await fillField('Search food', '5012345678900');
    await pressButton('Look up this barcode');
    expect(await screen.findByLabelText('Calories 205')).toBeOnTheScreen();
  });

  test('opened for dinner adds to that dinner after midnight', async () => {
    const records = buildLoggedFood({date: YESTERDAY});
    const {waitForRecords} = await openAddFood('Add to dinner', {records});
    jest.setSystemTime(new Date('2027-06-16T00:00'));
    await act(async () => simulateForeground());
    await pressButton('Add Oat bar');
    expect((await waitForRecords('foodEntries', {meal: 'dinner'})).at(-1).date).toBe(TODAY);
  });

  test('does not save a discarded edit of a starred food', async () => {
    const {waitForRecords} = await openAddFood('Search food', {
      records: buildLoggedFood({date: YESTERDAY}),
    });
    await pressButton(/^Oat bar/);
    await pressButton('Edit food');
    await fillField('Calories', '300');
    await pressButton('Done');
    await fireEventAsync.press(await screen.findByRole('switch', {name: 'Favourite'}));
    expect(await waitForRecords('savedFoods', {isFavorite: true})).toMatchObject([
      {kcalPer100g: 410},
    ]);
  });

  test('confirms an addition with its own meal after the meal is changed', async () => {
    await openAddFood('Search food', {records: buildLoggedFood({date: YESTERDAY})});
    await pressButton('Add Oat bar');
    await pressButton(/Change meal/);
    await chooseOption('Dinner');
    expect(await screen.findByText('Snacks · 205 kcal')).toBeOnTheScreen();
  });

  test('left open overnight adds to the breakfast of the new day', async () => {
    const records = buildLoggedFood({date: YESTERDAY});
    const {waitForRecords} = await openAddFood('Search food', {records});
    jest.setSystemTime(new Date('2027-06-16T07:00'));
    await act(async () => simulateForeground());
    await pressButton('Add Oat bar');
    const entries = await waitForRecords('foodEntries', {date: '2027-06-16'});
    expect(entries.at(-1).meal).toBe('breakfast');
  });

  test('lists a starred food under Favourites', async () => {
    await openAddFood('Search food', {records: buildLoggedFood({date: YESTERDAY})});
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
    await setIsOffline(true);
    await pressButton('Known product');
    expect(await screen.findByLabelText('Serving size')).toBeOnTheScreen();
  });

  test('offers the product instead of a food that was typed for it offline', async () => {
    const routes = {'GET /food/barcode/05012345678900': () => OAT_BAR_RESPONSE};
    const records = [buildSavedFood({...OAT_BAR, name: 'bar', source: 'manual', kcalPer100g: 200})];
    await openAddFood('Scan', {routes, records});
    await pressButton('Known product');
    await screen.findByText('Product found. It replaces your “bar”.');
    expect(screen.getByLabelText('Calories 205')).toBeOnTheScreen();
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

  test('cannot have 270 g of macros in 100 g', async () => {
    await openAddFood('Search food');
    await submitNewFood({Calories: '400', Protein: '90', Carbs: '90', Fat: '90'});
    expect(await screen.findByText('Macros outweigh the serving.')).toBeOnTheScreen();
  });

  test('cannot have more calories than its serving can hold', async () => {
    await openAddFood('Search food');
    await submitNewFood({Calories: '1674'});
    expect(await screen.findByText(/^Too high for this serving size/)).toBeOnTheScreen();
  });
});
