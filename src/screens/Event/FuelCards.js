import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {formatItem, formatRoundedVolume, roundMealGrams} from '../../components/fuel/fuelText';
import {Stat, StatGroup} from '../../components/Stat';
import {Text} from '../../components/Text';
import {useNow, useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {getRideDate} from '../../domain/rides/rides';
import {hasRideEnded, hasRideStarted} from '../../domain/rides/rideSchedule';
import {sumValues} from '../../domain/statistics';
import {formatTime, joinDetails} from '../../i18n/format';

/** Shows the `fuel` of getDayFuel that belongs to `event`: what to bring until the first start. */
export function FuelCards({event, fuel: {before, pits, pitItems, after}}) {
  const {t} = useTranslation('events');
  const now = useNow();
  const today = useToday();

  const findPart = rideId => event.parts.find(part => part.id === rideId);
  const [firstPart, lastPart] = [findPart(before?.rideId), findPart(after?.rideId)];
  const isBeforeStart =
    firstPart && !hasRideStarted(firstPart, now) && !hasRideEnded(firstPart, now);

  return (
    <>
      {isBeforeStart ? (
        <FuelCard
          {...before}
          title={t('fuel.before')}
          advice={t('fuel.beforeAdvice', {time: formatTime(before.time)})}
        />
      ) : null}
      {isBeforeStart && pits.length > 0 ? (
        <FuelCard
          carbsG={sumValues(pits.map(pit => pit.carbsG))}
          fluidMl={sumValues(pits.map(pit => pit.fluidMl))}
          items={pitItems}
          title={t('fuel.pits')}
          advice={t('fuel.pitsAdvice', {count: pits.length})}
        />
      ) : null}
      {lastPart ? (
        <FuelCard
          {...after}
          title={t('fuel.after', {context: getRideDate(lastPart) === today ? 'today' : undefined})}
          advice={t('fuel.afterAdvice', {context: after.isHourly ? 'hourly' : undefined})}
        />
      ) : null}
    </>
  );
}

function FuelCard({title, advice, carbsG, proteinG, fluidMl, items = [], isHourly}) {
  const {t} = useTranslation('events');
  const units = useUnits();
  const stats = [
    {
      label: t('fuel.carbs'),
      unit: isHourly ? t('fuel.gramsHourly') : units.grams.symbol,
      value: roundMealGrams(carbsG),
    },
    proteinG && {
      label: t('fuel.protein'),
      unit: units.grams.symbol,
      value: roundMealGrams(proteinG),
    },
    fluidMl && {label: t('fuel.fluid'), value: formatRoundedVolume(fluidMl, units)},
  ].filter(Boolean);

  return (
    <Card>
      <Text role="heading" variant="overline" color="secondaryText">
        {title}
      </Text>
      <StatGroup>
        {stats.map(stat => (
          <Stat key={stat.label} variant="numeralSmall" {...stat} />
        ))}
      </StatGroup>
      {items.length > 0 ? (
        <Text variant="label">{joinDetails(...items.map(formatItem))}</Text>
      ) : null}
      <Text variant="caption" color="secondaryText">
        {advice}
      </Text>
    </Card>
  );
}
