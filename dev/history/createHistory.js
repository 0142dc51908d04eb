import {createEventHistory} from './events';
import {createFoodHistory} from './food';
import {createDerivedHistory, createReadinessHistory} from './readiness';
import {createRecordedRideHistory} from './recordings';
import {createProfileRecord} from './sampleProfile';
import {SAMPLE_EQUIPMENT} from './sampleWorkouts';
import {createSeasonHistory} from './season';
import {createTrainingHistory} from './training';

const HISTORY_BUILDERS = [
  createEventHistory,
  createFoodHistory,
  createReadinessHistory,
  createRecordedRideHistory,
  createSeasonHistory,
  createTrainingHistory,
];

/** A Park–Miller generator, so that a history is the same on every run. */
export function createRandomSource(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Returns a rider's records ({collection, id, fields}) for the `dayCount` days up to `today`. */
export function createHistory({today, dayCount = 90, profile}) {
  const records = [
    createProfileRecord({equipment: SAMPLE_EQUIPMENT, ...profile}),
    ...HISTORY_BUILDERS.flatMap(buildRecords =>
      buildRecords({today, dayCount, random: createRandomSource(20270615)}),
    ),
  ];
  return [...records, ...createDerivedHistory({records, today})];
}
