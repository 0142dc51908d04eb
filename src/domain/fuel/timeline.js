import {BREAKFAST_END_TIME} from '../food/meals';
import {getTimeAfterStart} from './dayFuel';

/**
 * Lists what to take before, during and after `ride` as `{kind, time, ...}`. A step has the fields
 * of one of the pack list's `legs`, or of a part of `dayFuel` (see getDayFuel).
 */
export function listTimelineSteps({ride, legs, dayFuel: {before, pits, after}}) {
  const previousPit = pits.find(pit => pit.nextRideId === ride.id);
  const nextPit = pits.find(pit => pit.previousRideId === ride.id);
  const finish = {
    ...(after?.rideId === ride.id && after),
    kind: 'finish',
    time: getTimeAfterStart(ride, ride.plannedMin),
  };
  return [
    before?.rideId === ride.id && {
      ...before,
      kind: before.time < BREAKFAST_END_TIME ? 'breakfast' : 'meal',
    },
    previousPit && {...previousPit, kind: 'pit'},
    ...legs.map(leg => ({
      ...leg,
      kind: leg.startMin === 0 ? 'start' : 'service',
      time: getTimeAfterStart(ride, leg.startMin),
    })),
    nextPit ? {...nextPit, kind: 'pit'} : finish,
  ].filter(Boolean);
}
