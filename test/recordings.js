/** Builds an outdoor Strava ride that starts at the ISO 8601 `startTime`. */
export function buildRecording(externalId, startTime, {durationMin = 155, ...overrides} = {}) {
  const startMs = Date.parse(startTime);
  return {
    provider: 'strava',
    externalId,
    kind: 'cycling',
    isIndoor: false,
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(startMs + durationMin * 60_000).toISOString(),
    durationMin,
    distanceKm: 38.4,
    elevationM: 1120,
    avgHr: 152,
    ...overrides,
  };
}
