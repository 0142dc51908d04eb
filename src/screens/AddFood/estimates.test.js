import {act, screen} from '@testing-library/react-native';
import {fakeNativeServices} from '../../../dev/fakeServices';
import {createErrorResponse} from '../../../test/fakeApi';
import {chooseOption, fillField, pressButton} from '../../../test/interactions';
import {openAddFood, submitSheet} from '../../../test/renderFoodTab';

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

  test('is not requested for a photo that arrives after Add Food closed, which is deleted', async () => {
    const deletePhoto = jest.spyOn(fakeNativeServices.camera, 'deletePhoto');
    const photo = {uri: 'file:///late.jpg'};
    let resolvePhoto;
    jest
      .spyOn(fakeNativeServices.photoPicker, 'pickPhoto')
      .mockReturnValueOnce(new Promise(resolve => (resolvePhoto = resolve)));
    const estimateMeal = jest.fn();
    await submitPhoto({estimateMeal});
    await pressButton('Close');
    await act(async () => resolvePhoto(photo));

    expect(deletePhoto).toHaveBeenCalledWith(photo);
    expect(estimateMeal).not.toHaveBeenCalled();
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

  test('is rescaled when the serving of an item changes', async () => {
    const {waitForRecords} = await submitPhoto();
    await pressButton(/^Rice/);
    await fillField('Serving size', '400');
    await pressButton('Done');
    await submitSheet();
    expect(await waitForRecords('foodEntries')).toMatchObject([{grams: 400, kcal: 520}]);
  });

  test('continues after a change of mode', async () => {
    let resolveEstimate;
    const estimatePromise = new Promise(resolve => (resolveEstimate = resolve));
    await submitPhoto({estimateMeal: () => estimatePromise});
    await screen.findByText('Estimating your meal…');
    await chooseOption('Search');
    await act(async () => resolveEstimate({items: [RICE]}));
    expect(await screen.findByText('Check your meal')).toBeOnTheScreen();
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

test('Estimate it describes the latest query', async () => {
  await openAddFood('Search food', {routes: {'GET /food/search': () => []}});
  await fillField('Search food', 'kebab');
  await pressButton('Estimate it');
  await chooseOption('Search');
  await fillField('Search food', 'falafel');
  await pressButton('Estimate it');
  expect(screen.getByLabelText('What did you eat?')).toHaveDisplayValue('falafel');
});

test('a description abandoned for Quick add does not block leaving', async () => {
  await openAddFood('Search food');
  await chooseOption('Describe');
  await fillField('What did you eat?', 'Two eggs');
  await chooseOption('Search');
  await pressButton('Quick add');
  await fillField('Calories', '150');
  await submitSheet();
  await pressButton('Done');
  expect(await screen.findByLabelText('2,342 kcal left')).toBeOnTheScreen();
});
