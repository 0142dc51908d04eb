import {addDays, listDates, toOffsetDateTime} from '../../src/domain/dates';
import {getRideDate} from '../../src/domain/rides/rides';
import {getSeasonWeek} from '../../src/domain/season/seasonWeek';
import {getPlanSettings} from '../../src/domain/training/trainingPlan';
import {DAYS_TO_RALLY} from './events';
import {createPerformedWorkout} from './performedWorkouts';
import {createRideHistory} from './rides';
import {createProfileRecord} from './sampleProfile';
import {CARDIO_WORKOUTS, RACE_OPENERS, SAMPLE_EQUIPMENT, STRENGTH_WORKOUTS} from './sampleWorkouts';

const SKIP_PROBABILITY = 0.12;
const DELOAD_REDUCTION_PCT = 35;
const REDUCTION_PCT_BY_DAYS_TO_RACE = [0, 60, 60, 60, 40, 40, 40, 40];

function reduceExercise(exercise, reductionPct) {
  const field = exercise.sets > 1 ? 'sets' : 'seconds';
  return exercise.block === 'main'
    ? {...exercise, [field]: Math.round(exercise[field] * (1 - reductionPct / 100))}
    : exercise;
}

/** Two workouts a week, on days that the sample rides and their recovery leave free. */
function chooseWorkout({weekIndex, dayIndex, daysToRace}) {
  if (dayIndex === 0) {
    return daysToRace === 2 ? RACE_OPENERS : CARDIO_WORKOUTS[Math.floor(weekIndex / 2) % 2];
  }
  const strengthDayIndex = weekIndex === 0 ? 1 : 4;
  return dayIndex === strengthDayIndex ? STRENGTH_WORKOUTS[weekIndex % 2] : undefined;
}

function chooseRestRecommendation(previousRideType, daysToRace) {
  if (previousRideType) {
    return previousRideType === 'race' ? 'race_recovery' : 'light_stretching';
  }
  return daysToRace === 1 ? 'race_preparation' : 'sleep_and_nutrition';
}

function createSessionFields({date, weekIndex, dayIndex, rideTypes, firstPlanDate, today, random}) {
  const daysToRace = listDates(date, addDays(date, 7)).findIndex(
    day => rideTypes.get(day) === 'race',
  );
  const volumeReductionPct = REDUCTION_PCT_BY_DAYS_TO_RACE[daysToRace] ?? 0;
  const fields = {
    date,
    taper: volumeReductionPct > 0,
    volumeReductionPct,
    status: 'planned',
    exercises: [],
  };
  if (rideTypes.has(date)) {
    return {...fields, kind: 'ride'};
  }
  const workout = chooseWorkout({weekIndex, dayIndex, daysToRace});
  if (!workout) {
    const previousRideType = rideTypes.get(addDays(date, -1));
    const restRecommendation = chooseRestRecommendation(previousRideType, daysToRace);
    return {...fields, kind: 'rest', restRecommendation};
  }
  const pastStatus = weekIndex > 0 && random() < SKIP_PROBABILITY ? 'skipped' : 'done';
  const primaryRaceDate = addDays(today, DAYS_TO_RALLY);
  const {isDeload} = getSeasonWeek({date, primaryRaceDate, firstPlanDate});
  const reductionPct = Math.max(volumeReductionPct, isDeload ? DELOAD_REDUCTION_PCT : 0);
  return {
    ...fields,
    ...workout,
    isDeload,
    status: date < today ? pastStatus : 'planned',
    exercises: workout.exercises.map(exercise => reduceExercise(exercise, reductionPct)),
  };
}

/** A done session stays planned in the plan, beside the records of what was performed. */
function createSessionRecords(fields, weekIndex) {
  const isDone = fields.status === 'done';
  return [
    {
      collection: 'sessions',
      id: fields.date,
      fields: isDone ? {...fields, status: 'planned'} : fields,
    },
    ...(isDone ? createPerformedWorkout(fields, weekIndex) : []),
  ];
}

/** One plan a week around the sample rides. The active one began yesterday and ends on race day. */
export function createTrainingHistory({today, dayCount, random}) {
  const rides = createRideHistory({today, dayCount, random});
  const rideTypes = new Map(rides.map(({fields}) => [getRideDate(fields), fields.type]));
  const weekCount = Math.max(1, Math.floor(dayCount / 7));
  const firstPlanDate = addDays(today, 6 - 7 * weekCount);

  return Array.from({length: weekCount}, (_, weekIndex) => {
    const weekStart = addDays(today, -1 - 7 * weekIndex);
    const endDate = addDays(weekStart, 6);
    const planId = `sample-plan-${weekStart}`;
    const planFields = {
      createdAt: toOffsetDateTime(`${weekStart}T07:00`),
      weekStart,
      endDate,
      status: weekIndex === 0 ? 'active' : 'superseded',
      source: 'ai',
      settings: getPlanSettings(createProfileRecord({equipment: SAMPLE_EQUIPMENT}).fields),
      raceDates: listDates(addDays(weekStart, -3), addDays(weekStart, 14)).filter(
        date => rideTypes.get(date) === 'race',
      ),
    };
    return [
      {collection: 'plans', id: planId, fields: planFields},
      ...listDates(weekStart, endDate).flatMap((date, dayIndex) => {
        const fields = createSessionFields({
          date,
          weekIndex,
          dayIndex,
          rideTypes,
          firstPlanDate,
          today,
          random,
        });
        return createSessionRecords({...fields, planId}, weekIndex);
      }),
    ];
  }).flat();
}
