import {NewRecordingsCard} from '../../components/recordings/NewRecordingsCard';
import {useOfferedActivities} from '../../data/hooks/recordings/useRecordings';
import {useSnapshot} from '../../data/hooks/useRecords';
import {isOnOpenRideDay} from '../../domain/recordings/offers';

/** A suggested ride that was never planned matches no recording, so its load would go unseen. */
export function SessionRecordingsCard({today}) {
  const snapshot = useSnapshot();
  const activities = useOfferedActivities();
  return activities.some(activity => isOnOpenRideDay({snapshot, activity, today})) ? (
    <NewRecordingsCard count={activities.length} />
  ) : null;
}
