import {scaleLinear} from 'd3-scale';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {HeroCard} from '../../components/HeroCard';
import {LineChart} from '../../components/LineChart';
import {Column} from '../../components/Stack';
import {Stat, StatGroup} from '../../components/Stat';
import {Text} from '../../components/Text';
import {getExerciseName} from '../../components/training/trainingText';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {addDays, countDaysBetween} from '../../domain/dates';
import {isBarbellLift} from '../../domain/strength/weights';
import {getCatalogEntry} from '../../domain/training/exercises';
import {FIXED_UNITS} from '../../domain/units';
import {formatDate, formatNumber, joinDetails} from '../../i18n/format';
import {isLoadMetric} from './liftText';

const TICK_COUNT = 3;
const DOMAIN_MARGIN = 0.01;
const MAX_DAY_LABEL_SPAN = 300;

function listDateLabels(points) {
  const dayCount = countDaysBetween(points[0].date, points.at(-1).date);
  const [fractions, formatName] =
    dayCount > MAX_DAY_LABEL_SPAN ? [[0, 1], 'monthYear'] : [[0, 0.5, 1], 'short'];
  const dates = fractions.map(fraction => addDays(points[0].date, Math.round(fraction * dayCount)));
  return [...new Set(dates)].map(date => formatDate(date, formatName));
}

/** A lift's latest figure, or that of the touched point, over its chart. */
export function LiftHero({trend: {exerciseId, metric, points}}) {
  const {t} = useTranslation('strength');
  const units = useUnits();
  const {weightKg} = useRiderProfile();
  const [touchedIndex, setTouchedIndex] = useState(null);
  const selectedIndex = Math.min(touchedIndex ?? Infinity, points.length - 1);
  const {date, value} = points[selectedIndex];

  const name = getExerciseName(exerciseId);
  const unit = isLoadMetric(metric) ? units.weight : FIXED_UNITS.count;
  const valueText = formatNumber(unit.toDisplay(value), metric === 'load' ? 1 : 0);
  const values = points.map(point => unit.toDisplay(point.value));
  const scale = scaleLinear()
    .domain([(1 - DOMAIN_MARGIN) * Math.min(...values), (1 + DOMAIN_MARGIN) * Math.max(...values)])
    .nice(TICK_COUNT);

  return (
    <HeroCard>
      <Column gap="xs">
        <Text role="heading" variant="overline" color="secondaryText">
          {joinDetails(name, touchedIndex !== null && formatDate(date, 'dayMonthYear'))}
        </Text>
        <StatGroup>
          <Stat label={t(`metric.${metric}`)} unit={unit.symbol} value={valueText} />
          {metric === 'estimated_max' && isBarbellLift(getCatalogEntry(exerciseId)) ? (
            <Stat label={t('metric.bodyWeightRatio')} value={formatNumber(value / weightKg, 1)} />
          ) : (
            <Stat label={t('training:stats.workouts')} value={points.length} />
          )}
        </StatGroup>
      </Column>
      {points.length > 1 ? (
        <LineChart
          label={t('trend.chart', {name})}
          points={points.map((point, index) => ({x: Date.parse(point.date), y: values[index]}))}
          yDomain={scale.domain()}
          yTicks={scale.ticks(TICK_COUNT).filter(Number.isInteger)}
          xLabels={listDateLabels(points)}
          color="accentText"
          height={124}
          selectedIndex={selectedIndex}
          selectedText={joinDetails(formatDate(date, 'dayMonth'), valueText)}
          onSelect={setTouchedIndex}
        />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('trend.single')}
        </Text>
      )}
    </HeroCard>
  );
}
