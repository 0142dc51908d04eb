import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {getRideTitle} from '../../components/rides/rideText';
import {SwitchRow} from '../../components/SwitchRow';
import {useToast} from '../../components/Toast';
import {useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import {getRideDate} from '../../domain/rides/rides';
import {FIXED_UNITS} from '../../domain/units';
import {formatDate, formatQuantity} from '../../i18n/format';

/** Names the ride whose heart rate sets the intensity, with a switch back to the manual one. */
export function HeartRateCard({ride, heartRate: {sourceRide, avgHr, intensity}}) {
  const {t} = useTranslation('connections');
  const toast = useToast();
  const updateRide = useUpdateRide();

  const subtitle = t(ride.isManualIntensity ? 'heartRate.disabled' : 'heartRate.enabled', {
    heartRate: formatQuantity(avgHr, FIXED_UNITS.bpm),
    rideTitle: getRideTitle(sourceRide),
    date: formatDate(getRideDate(sourceRide), 'short'),
    context: intensity === ride.intensity ? 'same' : '',
    intensity,
    manualIntensity: ride.intensity,
  });

  const handleChange = isEnabled =>
    updateRide.mutate(
      {rideId: ride.id, fields: {isManualIntensity: !isEnabled}},
      {onError: toast.showError},
    );

  return (
    <Card>
      <SwitchRow
        title={t('heartRate.title')}
        subtitle={subtitle}
        value={!ride.isManualIntensity}
        onChange={handleChange}
      />
    </Card>
  );
}
