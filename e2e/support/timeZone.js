/** Returns the time zone in which `now` is between 12:00 and 13:00. */
export function getMiddayTimeZone(now) {
  // The sign of an Etc/GMT zone is positive west of Greenwich.
  const hoursWest = now.getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}
