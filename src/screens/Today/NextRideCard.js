import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {listMealAmounts} from '../../components/fuel/fuelText';
import {ListRow} from '../../components/ListRow';
import {RIDE_TYPE_ICONS} from '../../components/rides/rideAppearance';
import {formatRideStart, getRideTitle} from '../../components/rides/rideText';
import {RiskChip} from '../../components/rides/RiskChip';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useEvent} from '../../data/hooks/events/useEventRecords';
import {usePlannedIntake} from '../../data/hooks/fuel/useDayFuel';
import {useHydrationPlan} from '../../data/hooks/rides/useHydrationPlan';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {getRideDate} from '../../domain/rides/rides';
import {formatDuration, joinDetails} from '../../i18n/format';

export function NextRideCard({ride}) {
  return <Card>{ride ? <PlannedRide ride={ride} /> : <NoRidePlanned />}</Card>;
}

function CardHeading({children}) {
  const {t} = useTranslation('today');
  return (
    <Row isSpread isWrapping>
      <Text variant="overline" color="secondaryText">
        {t('nextRide.overline')}
      </Text>
      {children}
    </Row>
  );
}

function NoRidePlanned() {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  return (
    <>
      <CardHeading />
      <ListRow
        icon={RIDE_TYPE_ICONS.training}
        color="ride"
        title={t('nextRide.emptyTitle')}
        subtitle={t('nextRide.emptyHint')}
        onPress={() => navigation.navigate('EditRide')}
      />
    </>
  );
}

function PlannedRide({ride}) {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const today = useToday();
  const units = useUnits();
  const {plan, isLocked} = useHydrationPlan(ride);
  const event = useEvent(ride.eventId);
  const dayIntake = usePlannedIntake(getRideDate(ride));

  const schedule = joinDetails(formatRideStart(ride, today), formatDuration(ride.plannedMin));
  // A rider packs once for a moto day, and takes most of it in the pits.
  const isMotoDay = event?.format === 'motos';
  const amounts = plan ? listMealAmounts(isMotoDay ? dayIntake : plan, units) : [];
  const packText =
    amounts.length > 0 &&
    t('nextRide.pack', {context: isMotoDay ? 'day' : '', amounts: joinDetails(...amounts)});

  return (
    <>
      <CardHeading>
        <RiskChip plan={plan} isLocked={isLocked} format="full" />
      </CardHeading>
      <ListRow
        icon={RIDE_TYPE_ICONS[ride.type]}
        color="ride"
        title={joinDetails(event && getRideTitle(event), getRideTitle(ride))}
        subtitle={packText ? `${schedule}\n${packText}` : schedule}
        onPress={() =>
          event
            ? navigation.navigate('Event', {eventId: event.id})
            : navigation.navigate('PreRide', {rideId: ride.id})
        }
      />
    </>
  );
}
