import {addDays, toOffsetDateTime} from '../../src/domain/dates';
import {roundToDecimals} from '../../src/domain/units';

const TRAIL_NAMES = ['Creek beds', 'Hill climbs', 'Quarry loop', 'Rock garden', 'Sand track'];
const RACE_NAMES = [
  'Pine Hollow Enduro',
  'Granite Scramble',
  'Wolf Creek',
  'Spring Hare Scramble',
  'Clay Pit Classic',
  'Iron Valley Sprint',
];
const NOTES = [
  'Arm pump on the last climb. Try softer grips.',
  'Two clicks less rebound felt good.',
];

export function createRideRecord(date, time, fields) {
  return {
    collection: 'rides',
    id: `sample-ride-${date}`,
    fields: {dateTime: toOffsetDateTime(`${date}T${time}`), ...fields},
  };
}

function createCrampFields(durationMin, random) {
  const didCramp = random() < (durationMin > 160 ? 0.5 : 0.1);
  return didCramp
    ? {
        didCramp,
        crampAreas: ['thighs'],
        crampOnsetMin: 15 * Math.floor(durationMin / 18),
        armPump: 1,
      }
    : {didCramp};
}

export function createResultFields(plannedMin, random) {
  const durationMin = Math.round(plannedMin * (0.9 + random() * 0.3));
  return {
    status: 'completed',
    plannedMin,
    durationMin,
    tempC: Math.round(14 + random() * 16),
    humidityPct: 40 + 5 * Math.round(random() * 8),
    distanceKm: roundToDecimals((durationMin / 60) * (13 + random() * 6), 1),
    elevationM: 10 * Math.round(durationMin * (0.6 + random() * 0.3)),
    ...createCrampFields(durationMin, random),
    notes: NOTES[Math.floor(random() * NOTES.length * 3)],
  };
}

/** Results improve as `progress` goes from 0, the start of the history, to 1, today. */
export function createRaceFields(raceIndex, progress, random) {
  const fieldSize = 40 + Math.round(random() * 25);
  const rankRatio = 0.6 - 0.45 * progress + (random() - 0.5) * 0.2;
  const isFinished = raceIndex % 7 !== 2;
  return {
    type: 'race',
    name: RACE_NAMES[raceIndex % RACE_NAMES.length],
    intensity: 5,
    effort: 8 + (raceIndex % 2),
    raceClass: progress > 0.5 ? 'Silver' : 'Bronze',
    raceOutcome: isFinished ? 'finished' : 'dnf',
    position: isFinished ? Math.ceil(fieldSize * rankRatio) : undefined,
    fieldSize,
  };
}

/** Two rides a week, of which every fourth is a race. */
function createPastRides({today, dayCount, random}) {
  return Array.from({length: Math.floor((dayCount - 3) / 3.5)}, (_, index) => {
    const dayOffset = 3 + Math.floor(index * 3.5);
    const date = addDays(today, -dayOffset);
    if (index % 4 === 1) {
      return createRideRecord(date, '10:00', {
        ...createResultFields(180, random),
        ...createRaceFields((index - 1) / 4, 1 - dayOffset / dayCount, random),
      });
    }
    return createRideRecord(date, '17:30', {
      ...createResultFields(90 + 30 * (index % 3), random),
      type: 'training',
      name: TRAIL_NAMES[index % TRAIL_NAMES.length],
      intensity: 2 + Math.round(random() * 2),
    });
  });
}

export function createRideHistory({today, dayCount, random}) {
  return [
    ...createPastRides({today, dayCount, random}),
    createRideRecord(addDays(today, 2), '17:30', {
      type: 'training',
      name: 'Quarry loop',
      status: 'planned',
      plannedMin: 120,
      intensity: 3,
      tempC: 30,
      humidityPct: 50,
    }),
    createRideRecord(addDays(today, 5), '10:00', {
      type: 'race',
      name: 'Black Ridge Extreme',
      status: 'planned',
      plannedMin: 180,
      serviceStopsMin: [90],
      intensity: 5,
      tempC: 20,
      humidityPct: 60,
    }),
  ];
}
