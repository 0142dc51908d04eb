import {addDays, listDates} from '../../src/domain/dates';
import {buildRangeChanges} from '../../src/domain/derivation/derivedRecords';
import {getSlotId} from '../../src/domain/readiness/slots';
import {createSnapshot} from '../../src/domain/records/recordSnapshot';
import {clamp} from '../../src/domain/statistics';

const WEIGHT_KG = 80;
const FATIGUE_PERIOD_DAYS = 11;
const WEIGHT_PERIOD_DAYS = 120;
const BATCH_DAY_COUNT = 28;

const roundToStep = (value, step) => Number((Math.round(value / step) * step).toFixed(2));
const toRating = value => clamp(Math.round(value), 1, 5);
const sampleSine = (daysAgo, periodDays) => Math.sin((2 * Math.PI * daysAgo) / periodDays);
const getSteadyWeightKg = daysAgo => WEIGHT_KG + 0.9 * sampleSine(daysAgo, WEIGHT_PERIOD_DAYS);
const isGapDay = daysAgo => daysAgo % 37 === 16 || daysAgo % 37 === 17;
const isShortNight = daysAgo => daysAgo % 16 === 9;

function createCheckIn(date, slot, readings) {
  const fields = {date, slot, source: 'manual', ...readings};
  return {collection: 'checkIns', id: getSlotId(date, slot), fields};
}

/** `fatigue` is 0 for a fully rested rider and about 1 after a short night. */
function createMorningCheckIn({date, fatigue, random}) {
  return createCheckIn(date, 'morning', {
    sleepHours: roundToStep(8 - 4.6 * fatigue + (random() - 0.5) * 0.6, 0.25),
    sleepQuality: toRating(4.7 - 4 * fatigue),
    soreness: toRating(1.4 + 4 * fatigue),
    restingHr: Math.round(51 + 11 * fatigue + random() * 2),
    healthHrvMs: Math.round(74 - 30 * fatigue),
    healthHrvMethod: 'sdnn',
  });
}

function createDrinks(date, totalMl) {
  return Array.from({length: Math.ceil(totalMl / 750)}, (_, index) => ({
    collection: 'drinks',
    id: `drink-${date}-${index}`,
    fields: {date, volumeMl: Math.min(750, totalMl - index * 750)},
  }));
}

function createWeightEntry(date, kg) {
  return {collection: 'weightEntries', id: date, fields: {date, kg: roundToStep(kg, 0.1)}};
}

function createPastDay({date, daysAgo, trendKg, random}) {
  const fatigue = isShortNight(daysAgo)
    ? 1
    : 0.3 + 0.24 * sampleSine(daysAgo - 2, FATIGUE_PERIOD_DAYS) + (random() - 0.5) * 0.12;
  const records = [
    createMorningCheckIn({date, fatigue, random}),
    ...createDrinks(date, roundToStep(2500 - 1500 * fatigue + (random() - 0.5) * 700, 250)),
  ];
  if (random() < 0.7) {
    records.push(
      createCheckIn(date, 'evening', {soreness: toRating(1.2 + 4 * fatigue + random())}),
    );
  }
  if (daysAgo % 2 === 0) {
    records.push(createWeightEntry(date, trendKg + (random() - 0.5) * 0.5));
  } else if (daysAgo % 21 === 0) {
    records.push(createWeightEntry(date, trendKg));
  }
  return records;
}

/** Returns check-ins, drinks and weight entries up to the morning of `today`. */
export function createReadinessHistory({today, dayCount, random, getTrendKg = getSteadyWeightKg}) {
  const pastRecords = listDates(addDays(today, 1 - dayCount), addDays(today, -1)).flatMap(
    (date, index) => {
      const daysAgo = dayCount - 1 - index;
      return isGapDay(daysAgo)
        ? []
        : createPastDay({date, daysAgo, trendKg: getTrendKg(daysAgo), random});
    },
  );
  return [
    ...pastRecords,
    createCheckIn(today, 'morning', {
      sleepHours: 7.5,
      sleepQuality: 4,
      soreness: 2,
      restingHr: 56,
      healthHrvMs: 66,
      healthHrvMethod: 'sdnn',
    }),
    ...createDrinks(today, 500),
    createWeightEntry(today, getTrendKg(0)),
  ];
}

/** Returns the score and target records that the app derives from `records`, profile included. */
export function createDerivedHistory({records, today}) {
  let snapshot = createSnapshot(records);
  const dates = listDates(snapshot.listAll('checkIns')[0]?.date ?? today, today);
  // An accepted expenditure continues from stored targets, so each batch is applied in turn.
  for (let index = 0; index < dates.length; index += BATCH_DAY_COUNT) {
    const range = {startDate: dates[index], endDate: dates[index + BATCH_DAY_COUNT - 1] ?? today};
    snapshot = snapshot.applyChanges(
      buildRangeChanges({snapshot, ...range, today, currentSlot: 'morning'}),
    );
  }
  return ['targets', 'scores'].flatMap(collection =>
    snapshot.listAll(collection).map(({id, ...fields}) => ({collection, id, fields})),
  );
}
