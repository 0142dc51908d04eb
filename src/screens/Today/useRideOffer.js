import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';
import {RIDE_TYPE_ICONS} from '../../components/rides/rideAppearance';
import {getRideTitle} from '../../components/rides/rideText';
import {useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import {useNow} from '../../data/hooks/useClock';
import {getEasyRideFields, listRideAdjustments} from '../../domain/readiness/adjustments';
import {formatDuration} from '../../i18n/format';

/** Returns the `offer` of AdjustmentCard for a training day's first adjustable ride, or null. */
export function useRideOffer({rides}, recommendation) {
  const {t} = useTranslation('today');
  const now = useNow();
  const updateRide = useUpdateRide();

  const listNames = candidate => listRideAdjustments({ride: candidate, recommendation, now});
  const ride = rides.find(candidate => listNames(candidate).length > 0);
  if (!ride) {
    return null;
  }
  const saveFields = fields => updateRide.mutateAsync({rideId: ride.id, fields});
  const easyFields = getEasyRideFields(ride);
  const adjustmentsByName = {
    shorten: {
      icon: RIDE_TYPE_ICONS.training,
      color: 'ride',
      textValues: {duration: formatDuration(easyFields.plannedMin)},
      save: () => saveFields(easyFields),
    },
    cancel: {icon: Moon, color: 'sleep', save: () => saveFields({status: 'cancelled'})},
  };
  return {
    overline: t('adjustments.rideOverline'),
    plannedText: t('adjustments.planned', {
      title: getRideTitle(ride),
      duration: formatDuration(ride.plannedMin),
    }),
    adjustments: listNames(ride).map(name => ({name, ...adjustmentsByName[name]})),
  };
}
