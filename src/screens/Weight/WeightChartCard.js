import {scaleLinear} from 'd3-scale';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeProjection} from '../../components/food/weightText';
import {HeroCard} from '../../components/HeroCard';
import {HeroStats} from '../../components/HeroStats';
import {LineChart} from '../../components/LineChart';
import {Text} from '../../components/Text';
import {useWeightHistory, useWeightProgress} from '../../data/hooks/food/useWeights';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {addDays, countDaysBetween} from '../../domain/dates';
import {
  formatDate,
  formatQuantity,
  formatRelativeDay,
  formatSignedNumber,
  formatValue,
  MISSING_VALUE_TEXT,
} from '../../i18n/format';

const TICK_COUNT = 3;
// In the display unit. It keeps the axis from collapsing when all weights are equal.
const AXIS_MARGIN = 0.2;
// A distant goal is cut off, so that the weigh-ins keep a quarter of the width.
const MAX_PROJECTION_RATIO = 3;

function getProjectedPoint(weights, {goalKg, date}, unit) {
  const last = weights.at(-1);
  const dayCount = countDaysBetween(last.date, date);
  const maxDayCount = MAX_PROJECTION_RATIO * (last.dayIndex - weights[0].dayIndex);
  const fraction = Math.min(1, maxDayCount / dayCount);
  return {
    x: last.dayIndex + Math.round(fraction * dayCount),
    y: unit.toDisplay(last.meanKg + fraction * (goalKg - last.meanKg)),
    hasMarker: fraction === 1,
  };
}

function createSeries(weights, projection, unit) {
  const mapPoints = field =>
    weights.map(point => ({x: point.dayIndex, y: unit.toDisplay(point[field])}));
  const [points, scatterPoints] = ['meanKg', 'kg'].map(mapPoints);
  const projectedPoint = projection?.date && getProjectedPoint(weights, projection, unit);
  const endPoint = projectedPoint ?? points.at(-1);
  const values = [...points, ...scatterPoints, endPoint].map(({y}) => y);
  const scale = scaleLinear().domain([
    Math.min(...values) - AXIS_MARGIN,
    Math.max(...values) + AXIS_MARGIN,
  ]);
  const xLabels = [0, 0.5, 1].map(fraction =>
    formatDate(
      addDays(weights[0].date, Math.round(fraction * (endPoint.x - points[0].x))),
      'short',
    ),
  );
  return {
    points,
    scatterPoints,
    projectedPoint,
    xLabels: [...new Set(xLabels)],
    yDomain: scale.domain(),
    yTicks: scale.ticks(TICK_COUNT),
  };
}

export function WeightChartCard({dayCount}) {
  const {t} = useTranslation('food');
  const today = useToday();
  const unit = useUnits().weight;
  const {points, changeKg} = useWeightHistory(dayCount);
  const {trendKg, weeklyChangeKg, projection} = useWeightProgress();
  const [selectedDate, setSelectedDate] = useState(null);
  const series = useMemo(
    () => (points.length > 1 ? createSeries(points, projection, unit) : null),
    [points, projection, unit],
  );

  const selected = points.find(point => point.date === selectedDate) ?? points.at(-1);
  const dayName = selected && formatRelativeDay(selected.date, today);
  const formatChange = kg =>
    kg === null ? MISSING_VALUE_TEXT : formatSignedNumber(unit.toDisplay(kg), 1);
  const stats = [
    selected === points.at(-1)
      ? {label: t('weight.trend'), value: formatValue(trendKg, unit)}
      : {label: formatDate(selected.date, 'short'), value: formatValue(selected.kg, unit)},
    projection
      ? {label: t('goal.label'), value: formatValue(projection.goalKg, unit)}
      : {label: t('weight.change'), value: formatChange(changeKg)},
    {label: t('weight.perWeek'), value: formatChange(weeklyChangeKg)},
  ];

  return (
    <HeroCard>
      <HeroStats stats={stats.map(stat => ({...stat, unit: unit.symbol}))} />
      {series ? (
        <LineChart
          {...series}
          label={t('weight.chartLabel')}
          color="positive"
          selectedIndex={points.indexOf(selected)}
          selectedText={`${dayName}: ${formatQuantity(selected.kg, unit)}`}
          onSelect={index => setSelectedDate(points[index].date)}
        />
      ) : null}
      {projection ? (
        <Text>{describeProjection({projection, today, unit})}</Text>
      ) : (
        <Text variant="caption" color="secondaryText">
          {t(series ? 'weight.legend' : 'weight.empty')}
        </Text>
      )}
    </HeroCard>
  );
}
