import {useMemo} from 'react';
import {findEvent, joinEvents} from '../../../domain/events/events';
import {listRaceHistory} from '../../../domain/events/raceHistory';
import {listCalendarRaces} from '../../../domain/events/racePriorities';
import {useAllRides} from '../rides/useRideRecords';
import {useNow, useToday} from '../useClock';
import {useRecords, useSnapshot} from '../useRecords';

/** Returns the event, or undefined when `eventId` is absent or the event was deleted. */
export function useEvent(eventId) {
  const snapshot = useSnapshot();
  return useMemo(() => findEvent(snapshot, eventId), [snapshot, eventId]);
}

export function useAllEvents() {
  const rides = useAllRides();
  const eventRecords = useRecords(snapshot => snapshot.listAll('events'));
  const resultRecords = useRecords(snapshot => snapshot.listAll('eventResults'));
  return useMemo(
    () => joinEvents({eventRecords, rides, resultRecords}),
    [eventRecords, rides, resultRecords],
  );
}

export function useRaceHistory() {
  const rides = useAllRides();
  const events = useAllEvents();
  const now = useNow();
  return useMemo(() => listRaceHistory({rides, events, now}), [rides, events, now]);
}

export function useCalendarRaces() {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => listCalendarRaces(snapshot, today), [snapshot, today]);
}
