// Builders on fixed dates, since the season depends on the weekday. 2027-03-01 is a Monday.
import {createRideRecord} from '../dev/history/rides';
import {createProfileRecord} from '../dev/history/sampleProfile';
import {countDaysBetween} from '../src/domain/dates';
import {createSnapshot} from '../src/domain/records/recordSnapshot';
import {REFERENCE_RIDE} from './rideRecords';
import {buildPlan, buildSession, getOffsetDate} from './trainingRecords';

export const LONG_RIDE_DAY = {
  kind: 'ride',
  focus: null,
  exercises: [],
  rideSession: {
    focus: 'long_ride',
    durationMin: 130,
    intensity: 2,
    blocks: [
      {drill: 'warm_up', repeatCount: 1, durationMin: 15, restMin: 0, intensity: 1},
      {drill: 'steady', repeatCount: 2, durationMin: 55, restMin: 5, intensity: 2},
    ],
  },
};

const toDayOffset = date => countDaysBetween(getOffsetDate(0), date);

export const buildPlanOn = (date, overrides) => buildPlan(toDayOffset(date), overrides);

export const buildSessionOn = (date, overrides) => buildSession(toDayOffset(date), overrides);

export const buildRideOn = (date, overrides) =>
  createRideRecord(date, '10:00', {...REFERENCE_RIDE, ...overrides});

export const buildGoalRaceOn = date => buildRideOn(date, {type: 'race', priority: 'primary'});

export const createRiderSnapshot = records => createSnapshot([createProfileRecord(), ...records]);
