import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DatedRow} from '../../components/DatedRow';
import {getPriorityName} from '../../components/events/eventText';
import {RIDE_TYPE_COLORS} from '../../components/rides/rideAppearance';
import {formatRideTime, getRideTitle} from '../../components/rides/rideText';
import {useToday} from '../../data/hooks/useClock';
import {getRideDate, isRace} from '../../domain/rides/rides';
import {formatDuration, joinDetails} from '../../i18n/format';
import {RiskRow} from './RiskRow';

function getInactiveReason(ride) {
  if (ride.status === 'cancelled') {
    return 'cancelled';
  }
  return ride.status === 'planned' && ride.attendance === 'not_going' ? 'declined' : null;
}

/** A list row that opens `ride`. A past ride has a `thumbnail`; without `subtitle` it shows the schedule. */
export function DatedRideItem({ride, thumbnail, subtitle, trailing}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const today = useToday();

  const inactiveReason = getInactiveReason(ride);
  const typeKey = ride.attendance === 'going' ? 'groups:rides.going' : `types.${ride.type}`;
  const priorityName = isRace(ride) && getPriorityName(ride.priority);
  const schedule = joinDetails(
    inactiveReason ? t(`list.${inactiveReason}`) : priorityName || t(typeKey),
    formatRideTime(ride),
    ride.meetPoint || formatDuration(ride.plannedMin),
  );

  const rowProps = {
    date: getRideDate(ride),
    isToday: getRideDate(ride) === today,
    color: inactiveReason ? 'decorativeText' : RIDE_TYPE_COLORS[ride.type],
    isOutlined: Boolean(inactiveReason),
    title: getRideTitle(ride),
    subtitle: subtitle || schedule,
    onPress: () => navigation.navigate('PreRide', {rideId: ride.id}),
  };
  return thumbnail || inactiveReason ? (
    <DatedRow {...rowProps} thumbnail={thumbnail} trailing={inactiveReason ? null : trailing} />
  ) : (
    <RiskRow {...rowProps} ride={ride} />
  );
}
