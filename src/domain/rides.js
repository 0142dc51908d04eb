const RESULT_FIELDS = ['distanceKm', 'elevationM', 'durationMin', 'avgHr'];

/** Returns the calendar day of the ride in the UTC offset that it was planned in. */
export function getRideDate(ride) {
  return ride.dateTime.slice(0, 10);
}

/** Returns each measurement as typed by the rider, else as imported, else null. */
export function getRideResult(ride) {
  return Object.fromEntries(
    RESULT_FIELDS.map(field => [
      field,
      ride[field] ?? ride.stravaActivity?.[field] ?? ride.healthActivity?.[field] ?? null,
    ]),
  );
}

/** Whether the ride counts in targets and plans. */
export function isRideCounted(ride) {
  if (ride.status !== 'planned') {
    return ride.status === 'completed';
  }
  return !ride.groupRideId || ride.attendance === 'going';
}
