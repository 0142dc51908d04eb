export const STOP_STEP_MIN = 15;

/** Returns the distinct service stops before the planned end, in minutes and in order. */
export function listServiceStops({serviceStopsMin, plannedMin}) {
  return [...new Set(serviceStopsMin)]
    .filter(minute => minute > 0 && minute < plannedMin)
    .sort((first, second) => first - second);
}

/** Returns the `{startMin, endMin, durationMin}` of each part of the ride between two stops. */
export function listLegPeriods(ride) {
  return [0, ...listServiceStops(ride)].map((startMin, index, starts) => {
    const endMin = starts[index + 1] ?? ride.plannedMin;
    return {startMin, endMin, durationMin: endMin - startMin};
  });
}

/** Returns the minute for a further stop: about the middle of the last of the longest legs. */
export function suggestServiceStop(ride) {
  const {startMin, endMin} = listLegPeriods(ride).reduce((longest, period) =>
    period.durationMin >= longest.durationMin ? period : longest,
  );
  return Math.round((startMin + endMin) / 2 / STOP_STEP_MIN) * STOP_STEP_MIN;
}
