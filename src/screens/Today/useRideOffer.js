import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';
import {RIDE_TYPE_ICONS} from '../../components/rides/rideAppearance';
import {getRideTitle} from '../../components/rides/rideText';
import {getRideSessionTitle} from '../../components/season/seasonText';
import {useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import {usePlanSessionRide} from '../../data/hooks/season/useRideSession';
import {useNow} from '../../data/hooks/useClock';
import {
  getEasyRideFields,
  isRideAdjustable,
  listRideAdjustments,
} from '../../domain/readiness/adjustments';
import {getSessionRideId} from '../../domain/season/rideSessions';
import {formatDuration} from '../../i18n/format';

/** Lists a training day's adjustable rides, or its ride session, which a change saves as a ride. */
function useAdjustableRides({date, rides, rideSession}) {
  const now = useNow();
  const updateRide = useUpdateRide();
  const planRide = usePlanSessionRide();
  if (rideSession) {
    const name = getRideSessionTitle(rideSession);
    const saveFields = fields => planRide.mutateAsync({date, rideSession, name, fields});
    const {durationMin: plannedMin, intensity} = rideSession;
    return [{id: getSessionRideId(date), title: name, plannedMin, intensity, saveFields}];
  }
  return rides
    .filter(ride => isRideAdjustable(ride, now))
    .map(ride => ({
      ...ride,
      title: getRideTitle(ride),
      saveFields: fields => updateRide.mutateAsync({rideId: ride.id, fields}),
    }));
}

/** Returns the `offer` of AdjustmentCard for a training day's first ride that needs one, or null. */
export function useRideOffer(day, recommendation) {
  const {t} = useTranslation('today');
  const listNames = candidate => listRideAdjustments(candidate, recommendation);
  const ride = useAdjustableRides(day).find(candidate => listNames(candidate).length > 0);
  if (!ride) {
    return null;
  }
  const easyFields = getEasyRideFields(ride);
  // A ride that is named after its session would otherwise stay "Sprints" or "Long ride".
  const isSessionRide = ride.id === getSessionRideId(day.date);
  const nameFields = isSessionRide && {name: getRideSessionTitle({focus: 'easy_ride'})};
  const adjustmentsByName = {
    shorten: {
      icon: RIDE_TYPE_ICONS.training,
      color: 'ride',
      textValues: {duration: formatDuration(easyFields.plannedMin)},
      save: () => ride.saveFields({...easyFields, ...nameFields}),
    },
    cancel: {icon: Moon, color: 'sleep', save: () => ride.saveFields({status: 'cancelled'})},
  };
  return {
    overline: t('adjustments.rideOverline'),
    plannedText: t('adjustments.planned', {
      title: ride.title,
      duration: formatDuration(ride.plannedMin),
    }),
    adjustments: listNames(ride).map(name => ({name, ...adjustmentsByName[name]})),
  };
}
