// `weekdayKinds` holds 'workout', 'ride' or 'off' for each day from Monday to Sunday.

/** By the profile's training days. Each keeps the rest rules, so six days give five. */
const SUGGESTED_WEEKDAY_KINDS = {
  2: ['off', 'workout', 'off', 'workout', 'off', 'off', 'off'],
  3: ['off', 'workout', 'off', 'workout', 'off', 'ride', 'off'],
  4: ['workout', 'workout', 'off', 'workout', 'off', 'ride', 'off'],
  5: ['workout', 'off', 'workout', 'workout', 'off', 'ride', 'ride'],
  6: ['workout', 'off', 'workout', 'workout', 'off', 'ride', 'ride'],
};

/** Returns the rider's own week, or a suggestion while they have not set one. */
export function getWeekdayKinds({weekdayKinds, trainDaysPerWeek}) {
  return weekdayKinds ?? SUGGESTED_WEEKDAY_KINDS[trainDaysPerWeek];
}

/** Lists the weekdays of `kind`, from 1 for Monday to 7. */
export function listWeekdays(weekdayKinds, kind) {
  return weekdayKinds.flatMap((weekdayKind, index) => (weekdayKind === kind ? [index + 1] : []));
}

/** Returns the `weekdayKinds` that a plan request was built from, or undefined if it had none. */
export function toWeekdayKinds({workoutWeekdays, rideWeekdays}) {
  const getKind = weekday => {
    if (workoutWeekdays.includes(weekday)) {
      return 'workout';
    }
    return rideWeekdays.includes(weekday) ? 'ride' : 'off';
  };
  return workoutWeekdays && [1, 2, 3, 4, 5, 6, 7].map(getKind);
}

export function countTrainingWeekdays({weekdayKinds, trainDaysPerWeek}) {
  return weekdayKinds?.filter(kind => kind !== 'off').length ?? trainDaysPerWeek;
}
