// Each mutation takes the arguments of its change builder, with `eventId` in place of `event`.
import {
  buildAddedPartChanges,
  buildEventCreationChanges,
  buildEventDeletionChanges,
  buildEventRepeatChanges,
  buildEventStatusChanges,
  buildEventUpdateChanges,
  buildOverallChanges,
} from '../../../domain/events/eventChanges';
import {findEvent} from '../../../domain/events/events';
import {buildPriorityChanges} from '../../../domain/events/racePriorities';
import {addRecordingErasure} from '../../../domain/recordings/riderChanges';
import {requireRecord} from '../../../domain/records/requireRecord';
import {useRecordMutation} from '../useRecordMutation';

function useEventMutation(buildChanges) {
  return useRecordMutation(({eventId, ...variables}, snapshot) => {
    const event = requireRecord(findEvent(snapshot, eventId), 'events', eventId);
    return buildChanges({...variables, snapshot, event, now: new Date()});
  });
}

export const useCreateEvent = () => useRecordMutation(buildEventCreationChanges);
export const useUpdateEvent = () => useEventMutation(buildEventUpdateChanges);
export const useAddEventPart = () => useEventMutation(buildAddedPartChanges);
export const useSetEventStatus = () => useEventMutation(buildEventStatusChanges);
export const useDeleteEvent = () =>
  useEventMutation(options =>
    addRecordingErasure(options.snapshot, buildEventDeletionChanges(options)),
  );
export const useRepeatEvent = () => useEventMutation(buildEventRepeatChanges);
export const useSaveOverall = () => useEventMutation(buildOverallChanges);

export function useSetPriority() {
  return useRecordMutation((variables, snapshot) => buildPriorityChanges({...variables, snapshot}));
}
