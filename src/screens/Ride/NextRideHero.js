import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {roundMealGrams} from '../../components/fuel/fuelText';
import {AttendanceButtons} from '../../components/groups/AttendanceButtons';
import {HeroCard} from '../../components/HeroCard';
import {HeroStats} from '../../components/HeroStats';
import {MeetPoint} from '../../components/rides/MeetPoint';
import {formatRideStart, getRideTitle} from '../../components/rides/rideText';
import {RiskChip} from '../../components/rides/RiskChip';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {usePlannedIntake} from '../../data/hooks/fuel/useDayFuel';
import {useHydrationPlan} from '../../data/hooks/rides/useHydrationPlan';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {getRideDate, isScheduledByGroup} from '../../domain/rides/rides';
import {formatNumber, formatValue} from '../../i18n/format';
import {useRideAnswer} from '../hooks/useRideAnswer';

/** `event` is the event that `ride` is a part of, if any. */
export function NextRideHero({ride, event}) {
  return (
    <HeroCard>{ride ? <PlannedRide ride={ride} event={event} /> : <NoRidePlanned />}</HeroCard>
  );
}

function NoRidePlanned() {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  return (
    <>
      <Column gap="sm">
        <Text variant="overline" color="secondaryText">
          {t('next.title')}
        </Text>
        <Text role="heading" variant="heading">
          {t('next.emptyTitle')}
        </Text>
        <Text color="secondaryText">{t('next.emptyMessage')}</Text>
      </Column>
      <Button label={t('next.plan')} onPress={() => navigation.navigate('EditRide')} />
    </>
  );
}

function PlannedRide({ride, event}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const today = useToday();
  const {plan, isLocked} = useHydrationPlan(ride);
  const dayIntake = usePlannedIntake(getRideDate(ride));
  const rideAnswer = useRideAnswer(ride.groupId, ride.groupRideId);

  // A rider packs once for a moto day, and takes most of it in the pits.
  const isMotoDay = event?.format === 'motos';
  const needsConditions = !plan && !isLocked;
  const params = event ? {eventId: event.id} : {rideId: ride.id};
  const openRideKey = plan ? 'next.openPlan' : 'next.openRide';

  return (
    <>
      <Column gap="sm">
        <Row isSpread isWrapping>
          <Text variant="overline" color="secondaryText">
            {formatRideStart(ride, today)}
          </Text>
          {plan ? <RiskChip plan={plan} format="level" /> : null}
        </Row>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {getRideTitle(event ?? ride)}
        </Text>
        {event ? <Text color="secondaryText">{getRideTitle(ride)}</Text> : null}
        <MeetPoint ride={ride} numberOfLines={2} />
      </Column>
      {isScheduledByGroup(ride) && !ride.attendance ? (
        <AttendanceButtons attendance={ride.attendance} {...rideAnswer} />
      ) : null}
      {plan ? (
        <PlanStats plan={plan} dayIntake={isMotoDay ? dayIntake : null} />
      ) : (
        <Text color="secondaryText">{t(isLocked ? 'risk.locked' : 'risk.needsConditions')}</Text>
      )}
      <Column gap="sm">
        {needsConditions ? (
          <Button
            label={t('risk.addConditions')}
            onPress={() => navigation.navigate('EditRide', params)}
          />
        ) : null}
        <Button
          variant={needsConditions ? 'secondary' : 'primary'}
          isCompact={needsConditions}
          label={t(event ? 'next.openEvent' : openRideKey)}
          onPress={() => navigation.navigate(event ? 'Event' : 'PreRide', params)}
        />
      </Column>
    </>
  );
}

function PlanStats({plan, dayIntake}) {
  const {t} = useTranslation('rides');
  const {percent, largeVolume, grams, milligrams} = useUnits();
  const stats = [
    {label: t('risk.title'), unit: percent.symbol, value: plan.riskPct},
    {
      label: t(dayIntake ? 'next.dayFluid' : 'fuel:nutrients.fluidMl'),
      unit: largeVolume.symbol,
      value: formatValue((dayIntake ?? plan).fluidMl, largeVolume),
    },
    dayIntake
      ? {
          label: t('next.dayCarbs'),
          unit: grams.symbol,
          value: formatNumber(roundMealGrams(dayIntake.carbsG)),
        }
      : {
          label: t('fuel:nutrients.sodiumMg'),
          unit: milligrams.symbol,
          value: formatNumber(plan.sodiumMg),
        },
  ];
  return <HeroStats stats={stats} />;
}
