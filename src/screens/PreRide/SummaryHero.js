import {useTranslation} from 'react-i18next';
import {HeroCard} from '../../components/HeroCard';
import {HeroStats} from '../../components/HeroStats';
import {ProgressBar} from '../../components/ProgressBar';
import {RIDE_TYPE_COLORS} from '../../components/rides/rideAppearance';
import {
  describeMeasurements,
  formatElapsedTime,
  formatPosition,
  formatRideStart,
} from '../../components/rides/rideText';
import {Column, Row} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {calculatePercentile, getRaceOutcome, hasPosition, isRanked} from '../../domain/rides/races';
import {getRideResult, isNonStarter, isRace} from '../../domain/rides/rides';
import {formatValue, joinDetails} from '../../i18n/format';

/** `children` come before the measurements. With `lapStats`, the measurements are one line. */
export function SummaryHero({ride, lapStats, children}) {
  const {t} = useTranslation('rides');
  const today = useToday();
  const units = useUnits();

  return (
    <HeroCard>
      <Row isSpread isWrapping>
        <Text variant="overline" color="secondaryText">
          {formatRideStart(ride, today)}
        </Text>
        <StatusChip label={t(`types.${ride.type}`)} color={RIDE_TYPE_COLORS[ride.type]} />
      </Row>
      {isRace(ride) ? <RaceResult race={ride} /> : null}
      {lapStats ? <Text variant="rowTitle">{describeMeasurements(ride, units)}</Text> : null}
      {children}
      {lapStats ??
        (isNonStarter(ride) ? null : <Measurements ride={ride} isSmall={isRace(ride)} />)}
    </HeroCard>
  );
}

function RaceResult({race}) {
  const {t} = useTranslation('rides');

  if (!isRanked(race)) {
    return (
      <Column>
        <Text variant="title">
          {hasPosition(race)
            ? formatPosition(race.position)
            : t([`outcomeNames.${getRaceOutcome(race)}`, 'outcomeNames.unknown'])}
        </Text>
        {race.raceClass ? <Text color="secondaryText">{race.raceClass}</Text> : null}
      </Column>
    );
  }
  const percentile = calculatePercentile(race);
  return (
    <Column gap="sm">
      <Row accessible isWrapping align="baseline">
        <Text variant="numeralLarge">{formatPosition(race.position)}</Text>
        <Text variant="heading" color="secondaryText">
          {t('summary.ofField', {fieldSize: race.fieldSize})}
        </Text>
      </Row>
      <ProgressBar progress={percentile / 100} color="ride" />
      <Text variant="caption" color="secondaryText">
        {joinDetails(race.raceClass, t('summary.percentile', {percentile}))}
      </Text>
    </Column>
  );
}

function Measurements({ride, isSmall}) {
  const {t} = useTranslation('rides');
  const {distance, elevation, hours} = useUnits();
  const {distanceKm, elevationM, durationMin} = getRideResult(ride);
  const stats = [
    distanceKm != null && {
      label: t('fields.distanceKm'),
      unit: distance.symbol,
      value: formatValue(distanceKm, distance),
    },
    elevationM != null && {
      label: t('fields.elevationM'),
      unit: elevation.symbol,
      value: formatValue(elevationM, elevation),
    },
    {
      label: t(durationMin == null ? 'stats.plannedTime' : 'stats.time'),
      unit: hours.symbol,
      value: formatElapsedTime(durationMin ?? ride.plannedMin),
    },
  ].filter(Boolean);
  return <HeroStats stats={stats} isSmall={isSmall} />;
}
