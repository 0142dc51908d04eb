import {screen} from '@testing-library/react-native';
import {
  buildMotoDay,
  buildOverall,
  buildRally,
  createFinishFields,
} from '../../../test/eventRecords';
import {chooseOption, fillField, pickDateTime, pressButton} from '../../../test/interactions';
import {buildCheckIn} from '../../../test/readinessRecords';
import {renderApp} from '../../../test/renderApp';
import {renderRideTab} from '../../../test/rideScreens';

const MOTO_START = '2027-07-11T08:30';
const FIRST_MOTOS = {1: {...createFinishFields(3), fieldSize: 22}, 2: createFinishFields(6)};

beforeEach(() => jest.useFakeTimers({now: new Date('2027-07-11T11:00'), advanceTimers: true}));

async function renderEvent(records, options) {
  await renderRideTab(records, {
    profile: {weightKg: 80, sweatRateLph: 1},
    ...options,
  });
  await pressButton('Open event');
}

const renderMotoDay = (fields, options) =>
  renderEvent(buildMotoDay(MOTO_START, {partFields: FIRST_MOTOS, ...fields}), options);

describe('a moto day', () => {
  test('a position is logged in three taps', async () => {
    await renderMotoDay();
    await pressButton('Log 250 B, moto 2');
    await chooseOption(/5th$/);
    await pressButton('Save result');

    expect(await screen.findByLabelText('250 B 3–5')).toBeVisible();
  });

  test('the result of a moto marks the practice before it done', async () => {
    await renderMotoDay({partFields: {}});
    await pressButton('Log 250 B, moto 1');
    await pressButton('Save result');

    expect(await screen.findByText('Done · 15 min')).toBeVisible();
  });

  test('a DNS leaves the practice unmarked', async () => {
    await renderMotoDay({partFields: {}});
    await pressButton('Log 250 B, moto 1');
    await chooseOption('DNS');
    await pressButton('Save result');

    expect(await screen.findByRole('button', {name: 'Log Open B, moto 1'})).toBeVisible();
    expect(screen.getByText('Mark done')).toBeVisible();
  });

  test('a moto stays in its class when its result is removed', async () => {
    await renderMotoDay();
    await pressButton(/250 B, moto 1/);
    await pressButton('Ride options');
    await pressButton('Remove result');

    expect(await screen.findByRole('button', {name: 'Log result'})).toBeVisible();
    expect(screen.getByRole('heading', {name: '250 B, moto 1'})).toBeVisible();
  });

  test('Today asks for a missing result through the event', async () => {
    await renderApp({records: buildMotoDay(MOTO_START)});
    await pressButton('Log result');

    expect(await screen.findByRole('button', {name: 'Log 250 B, moto 1'})).toBeVisible();
  });

  test('a moto’s cramp advice is for before and after it', async () => {
    await renderMotoDay({tempC: 20, humidityPct: 80});
    await pressButton(/Open B, moto 2/);

    expect(await screen.findByText(/^Drink and take salt before the gate/)).toBeVisible();
  });

  test('a position beyond the field of the first moto is refused', async () => {
    await renderMotoDay();
    await pressButton('Log 250 B, moto 2');
    await fillField('Position', '23');
    await pressButton('Save result');

    expect(await screen.findByText('With 22 in the field, enter 1 to 22.')).toBeVisible();
  });

  test('between motos it says what to take', async () => {
    await renderMotoDay({tempC: 20, humidityPct: 50});

    expect(await screen.findByText('In the pits, 45 min')).toBeVisible();
    expect(screen.getByText('300 ml · 1 scoop')).toBeVisible();
  });

  test('one answer logs the packs of the whole day, with the pits', async () => {
    await renderMotoDay({
      tempC: 20,
      humidityPct: 50,
      classes: [{name: '250 B'}],
      partFields: {},
      startIntervalMin: 75,
    });
    await pressButton('Log 250 B, moto 1');
    await pressButton('Save result');
    await pressButton('Log 250 B, moto 2');
    await pressButton('Save result');
    await chooseOption('Had all');

    expect(await screen.findByRole('radio', {name: 'Had all'})).toBeChecked();
    expect(screen.getByText(/^1.5.L.* · pits included$/)).toBeVisible();
  });

  test('dangerous heat is the headline', async () => {
    await renderMotoDay({tempC: 35, humidityPct: 65});

    expect(await screen.findByRole('heading', {name: 'Dangerous heat'})).toBeVisible();
  });

  test('times name their zone when it is not the phone’s', async () => {
    const partFields = [{dateTime: '2027-07-18T01:00:00+05:45'}];
    await renderEvent(buildMotoDay('2027-07-18T08:30', {partFields}));

    expect(await screen.findByLabelText('First start 01:00 UTC+5:45')).toBeVisible();
    expect(screen.getByText('01:00 UTC+5:45')).toBeVisible();
  });

  test('logging leads a lapsed rider to the Paywall', async () => {
    await renderMotoDay({}, {entitlement: 'expired'});
    await pressButton('Log 250 B, moto 2');

    expect(await screen.findByRole('button', {name: /^Restore/})).toBeVisible();
  });
});

describe('a stage event', () => {
  const RALLY = buildRally('2027-07-09T07:00', {partFields: [58, 39].map(createFinishFields)});

  test('a position entered on day three is a standing', async () => {
    await renderEvent(RALLY);
    await pressButton(/^Bronze overall/);
    await fillField('Position', '41');
    await pressButton('Save result');

    expect(await screen.findByLabelText('Overall 41st')).toBeVisible();
    expect(screen.getByRole('heading', {name: 'Day 3 of 5'})).toBeVisible();
  });

  test('a DNF replaces the standing and ends the event', async () => {
    await renderEvent([...RALLY, buildOverall('rally', 'Bronze', {position: 41})]);
    await pressButton(/^Bronze overall/);
    await chooseOption('DNF');
    await pressButton('Save result');

    expect(await screen.findByRole('heading', {name: 'DNF'})).toBeVisible();
  });

  test('a DNF entered by mistake is corrected to a standing', async () => {
    await renderEvent(RALLY);
    for (const outcome of ['DNF', 'Racing']) {
      await pressButton(/^Bronze overall/);
      await chooseOption(outcome);
      await pressButton('Save result');
    }

    expect(await screen.findByRole('heading', {name: 'Day 3 of 5'})).toBeVisible();
    expect(screen.queryByText('DNS')).toBeNull();
  });

  test('an ill rider is told not to start, here and on the stage’s plan', async () => {
    const warning = 'You are ill, so do not start this race.';
    await renderEvent([...RALLY, buildCheckIn('2027-07-11', 'morning', {isIll: true})]);
    expect(await screen.findByText(warning)).toBeVisible();

    await pressButton(/^Day 3/);
    await screen.findByRole('button', {name: 'Ride options'});
    expect(screen.getByText(warning)).toBeVisible();
  });

  test('carbohydrate is hourly between two stages', async () => {
    await renderEvent(RALLY);

    expect(await screen.findByLabelText('Carbs 80 g an hour')).toBeVisible();
  });
});

describe('the whole event', () => {
  async function chooseEventAction(name) {
    await renderEvent(buildRally('2027-08-03T07:00'));
    await pressButton('Event options');
    await pressButton(name);
  }

  test('moves', async () => {
    await chooseEventAction('Edit or move event');
    await pickDateTime('First day', new Date('2027-08-10T07:00'));
    await pressButton('Save event');

    expect(await screen.findByText('10–14 August · Bronze')).toBeVisible();
  });

  test('is cancelled and restored', async () => {
    await chooseEventAction('Cancel event');
    await pressButton('Restore event');

    expect(await screen.findByRole('heading', {name: 'In 23 days'})).toBeVisible();
  });

  test('repeats', async () => {
    await chooseEventAction('Repeat event');
    await fillField('Name', 'Tatra Rally');
    await pressButton('Save event');
    await pressButton('Back');

    expect(await screen.findByRole('button', {name: /^Tatra Rally/})).toBeVisible();
  });

  test('is deleted and restored by Undo', async () => {
    await chooseEventAction('Delete event');
    await screen.findByText('No ride planned');
    await pressButton('Undo');

    expect(await screen.findByRole('heading', {name: 'Carpathian Rally'})).toBeVisible();
  });
});
