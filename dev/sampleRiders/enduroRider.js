import {createEventRecords, createPastRally, RALLY} from '../history/events';
import {createRaceFields} from '../history/rides';
import {SAMPLE_EQUIPMENT} from '../history/sampleWorkouts';
import {createInjuryRecord} from '../history/season';
import {
  createRideRecords,
  hasForecast,
  listWeekOffsets,
  SATURDAY,
  SUNDAY,
  WEDNESDAY,
} from './calendar';

const FRIDAY = 5;
const GOAL_WEEK_OFFSET = 9;
const PAST_RALLY_WEEK_OFFSET = -9;
const PAST_RACE_WEEK_OFFSETS = [-12, -6, -4, -2];
const GROUP_RIDE_WEEK_OFFSET = 1;
const TRAIL_NAMES = ['Creek beds', 'Hill climbs', 'Quarry loop', 'Rock garden'];
const PLANNED_RACES = [
  {weekOffset: 2, name: 'Black Ridge Extreme', priority: 'secondary', plannedMin: 180},
  {weekOffset: 5, name: 'Gravel Pit Sprint', priority: 'tertiary', plannedMin: 120},
];

function createWeekendRecords({weekOffset, pastWeekCount, getDate, ...options}) {
  const progress = 1 + weekOffset / pastWeekCount;
  const raceIndex = PAST_RACE_WEEK_OFFSETS.indexOf(weekOffset);
  if (weekOffset === PAST_RALLY_WEEK_OFFSET) {
    return createPastRally(getDate(weekOffset, FRIDAY), {name: 'Three Valleys', positionGain: 14});
  }
  if (raceIndex >= 0) {
    const resultFields = {
      ...createRaceFields(raceIndex, progress, options.random),
      raceClass: 'Bronze',
    };
    const date = getDate(weekOffset, SUNDAY);
    const race = {date, time: '10:00', plannedMin: 180, priority: 'tertiary', resultFields};
    return createRideRecords({...options, ...race, weekOffset});
  }
  return createRideRecords({
    ...options,
    weekOffset,
    date: getDate(weekOffset, SATURDAY),
    time: '09:30',
    type: 'training',
    name: TRAIL_NAMES.at(weekOffset % TRAIL_NAMES.length),
    plannedMin: 150 + 10 * Math.round(6 * progress),
    serviceStopsMin: [90],
    intensity: 3,
  });
}

function createEveningRecords({weekOffset, getDate, today, random}) {
  const date = getDate(weekOffset, WEDNESDAY);
  const ride = {type: 'training', name: 'Log pile and tyres', plannedMin: 75, intensity: 3};
  return hasForecast(date, today)
    ? createRideRecords({...ride, date, time: '17:30', weekOffset: weekOffset - 20, today, random})
    : [];
}

function createCalendar(options) {
  const {pastWeekCount, getDate, today, random} = options;
  const goalDate = getDate(GOAL_WEEK_OFFSET, FRIDAY);
  return [
    ...listWeekOffsets(-pastWeekCount, 1).flatMap(weekOffset => [
      ...createEveningRecords({...options, weekOffset}),
      ...(weekOffset === GROUP_RIDE_WEEK_OFFSET
        ? []
        : createWeekendRecords({...options, weekOffset})),
    ]),
    ...PLANNED_RACES.flatMap(race =>
      createRideRecords({
        ...race,
        date: getDate(race.weekOffset, SUNDAY),
        time: '10:00',
        type: 'race',
        intensity: 5,
        today,
        random,
      }),
    ),
    ...createEventRecords({
      ...RALLY,
      eventId: 'sample-rally',
      priority: 'primary',
      start: `${goalDate}T07:00`,
      tempC: 18,
      humidityPct: 60,
    }),
    ...createPastRally(getDate(GOAL_WEEK_OFFSET - 52, FRIDAY)),
    createInjuryRecord('wrist', getDate(-pastWeekCount, 1), getDate(-pastWeekCount, 2)),
  ];
}

/** Rides on Wednesday and Saturday, races about monthly, and loses weight for a three-day rally. */
export const ENDURO_RIDER = {
  id: 'enduro',
  title: 'Hard enduro rider',
  subtitle: 'Training for a three-day rally, in metric units',
  weeklyWeightChangeKg: -0.25,
  profile: {
    weightKg: 82,
    goal: 'lose',
    weightGoal: {goal: 'lose', kg: 79, weeklyRateKg: 0.25},
    equipment: SAMPLE_EQUIPMENT,
    weekdayKinds: ['off', 'workout', 'ride', 'workout', 'off', 'ride', 'off'],
    packSizeMl: 2000,
  },
  createCalendar,
};
