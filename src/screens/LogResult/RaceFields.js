import {Card} from '../../components/Card';
import {ClassField} from '../../components/rides/ClassField';
import {FinishFields} from '../../components/rides/FinishFields';
import {useEarlierClasses} from '../../data/hooks/rides/useRideRecords';
import {isScoredPart} from '../../domain/events/events';

/** A part takes its class from its event, and practice has no result. */
export function RaceFields({ride, control, setValue}) {
  const earlierClasses = useEarlierClasses();
  if (!isScoredPart(ride)) {
    return null;
  }
  return (
    <Card>
      <FinishFields control={control} isFieldSizeOptional={Boolean(ride.eventId)} />
      {ride.eventId ? null : (
        <ClassField
          control={control}
          setValue={setValue}
          name="raceClass"
          earlierClasses={earlierClasses}
        />
      )}
    </Card>
  );
}
