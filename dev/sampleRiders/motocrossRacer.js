import {createEventRecords, createFinishFields, createOverallRecord} from '../history/events';
import {CIRCUIT_NAME} from '../history/recordings';
import {SAMPLE_EQUIPMENT} from '../history/sampleWorkouts';
import {createRideRecords, hasForecast, listWeekOffsets, SUNDAY, WEDNESDAY} from './calendar';

const RACE_CLASS = '250 B';
const GOAL_RACE_NAME = 'State Championship';
const GOAL_WEEK_OFFSET = 6;
const OFF_WEEK_OFFSETS = [-10, -3, 5];
const RAINED_OFF_WEEK_OFFSET = -6;
const GROUP_RIDE_WEEK_OFFSET = 1;
const TRACK_NAMES = ['Sandhill MX', 'Red Clay Raceway', 'Twin Oaks MX', 'Lakeview MX'];

/** Results improve from the middle of the field at `progress` 0 to the podium at 1. */
function createResults({eventId, progress, random}) {
  const fieldSize = 20 + Math.round(8 * random());
  const positions = [1, 2].map(() => Math.round(11 - 9 * progress + 4 * random()));
  const position = Math.floor((positions[0] + positions[1]) / 2);
  return {
    partFields: [
      {status: 'completed'},
      ...positions.map(motoPosition => ({...createFinishFields(motoPosition), fieldSize})),
    ],
    overall: createOverallRecord(eventId, RACE_CLASS, {
      raceOutcome: 'finished',
      position,
      fieldSize,
    }),
  };
}

function createMotoDayRecords({date, progress, isCancelled, today, random, ...fields}) {
  const eventId = `sample-round-${date}`;
  const results = date < today && !isCancelled ? createResults({eventId, progress, random}) : null;
  const conditions = {tempC: 24 + Math.round(7 * random()), humidityPct: 60};
  const eventRecords = createEventRecords({
    ...fields,
    ...(hasForecast(date, today) && conditions),
    eventId,
    format: 'motos',
    classes: [{name: RACE_CLASS}],
    start: `${date}T09:00`,
    startIntervalMin: 120,
    partFields: isCancelled ? Array(3).fill({status: 'cancelled'}) : results?.partFields,
  });
  return results ? [...eventRecords, results.overall] : eventRecords;
}

function createCalendar({pastWeekCount, getDate, today, random}) {
  const createRoundRecords = weekOffset =>
    createMotoDayRecords({
      date: getDate(weekOffset, SUNDAY),
      name: TRACK_NAMES.at(weekOffset % TRACK_NAMES.length),
      priority: 'tertiary',
      progress: 1 + weekOffset / pastWeekCount,
      isCancelled: weekOffset === RAINED_OFF_WEEK_OFFSET,
      today,
      random,
    });
  const createGoalRecords = weekOffset =>
    createMotoDayRecords({
      date: getDate(weekOffset, SUNDAY),
      name: GOAL_RACE_NAME,
      priority: 'primary',
      motoMin: 20,
      progress: 0,
      today,
      random,
    });
  const createPracticeRecords = weekOffset =>
    createRideRecords({
      date: getDate(weekOffset, WEDNESDAY),
      time: '17:00',
      type: 'training',
      name: CIRCUIT_NAME,
      plannedMin: 90,
      intensity: 4,
      resultFields: {durationMin: 90, distanceKm: 42, elevationM: 310},
      weekOffset,
      today,
      random,
    });
  return [
    ...listWeekOffsets(-pastWeekCount, GOAL_WEEK_OFFSET - 1)
      .filter(weekOffset => !OFF_WEEK_OFFSETS.includes(weekOffset))
      .flatMap(createRoundRecords),
    ...[GOAL_WEEK_OFFSET - 52, GOAL_WEEK_OFFSET].flatMap(createGoalRecords),
    ...listWeekOffsets(-pastWeekCount, GROUP_RIDE_WEEK_OFFSET - 1).flatMap(createPracticeRecords),
  ];
}

/** Practises on Wednesday, races on most Sundays, and gains weight for a championship. */
export const MOTOCROSS_RACER = {
  id: 'motocross',
  title: 'Motocross racer',
  subtitle: 'Racing every weekend, in imperial units',
  weeklyWeightChangeKg: 0.15,
  profile: {
    discipline: 'motocross',
    unitSystem: 'imperial',
    age: 22,
    heightCm: 177.8,
    weightKg: 73,
    goal: 'gain',
    weightGoal: {goal: 'gain', kg: 74.84},
    equipment: SAMPLE_EQUIPMENT,
    weekdayKinds: ['off', 'workout', 'ride', 'workout', 'off', 'off', 'ride'],
  },
  group: {
    name: 'Gate Drop Crew',
    rideDayOffset: 7 * GROUP_RIDE_WEEK_OFFSET + WEDNESDAY - 1,
    rideTime: '17:00',
    meetPoint: 'Sand track, by the wash bay',
    conversation: [
      ['Sam', 'Wednesday at the sand track. Starts first, then two long motos.'],
      ['Jo', 'Out this time. Waiting on a clutch basket.'],
      ['Mika', 'They ripped it deep, so bring a spare filter.'],
      ['Dani', 'I’m in. I’ll bring the pit board.'],
    ],
  },
  createCalendar,
};
