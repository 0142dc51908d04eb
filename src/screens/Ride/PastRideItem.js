import {useTranslation} from 'react-i18next';
import {renderOutcome} from '../../components/events/renderOutcome';
import {formatLapTime} from '../../components/recordings/recordingText';
import {describeMeasurements} from '../../components/rides/rideText';
import {useTrackedRecordings} from '../../data/hooks/recordings/useRecordings';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {combineLapSummaries} from '../../domain/recordings/rideRecordings';
import {joinDetails} from '../../i18n/format';
import {DatedRideItem} from './DatedRideItem';
import {RideThumbnail} from './RideThumbnail';

export function PastRideItem({ride}) {
  const {t} = useTranslation('recordings');
  const units = useUnits();
  const laps = combineLapSummaries(useTrackedRecordings([ride.id]));
  const subtitle = laps
    ? joinDetails(
        t('laps.count', {count: laps.lapCount}),
        t('laps.bestTime', {time: formatLapTime(laps.bestSec)}),
      )
    : describeMeasurements(ride, units);
  return (
    <DatedRideItem
      ride={ride}
      thumbnail={<RideThumbnail rides={[ride]} />}
      subtitle={subtitle}
      trailing={renderOutcome(ride)}
    />
  );
}
