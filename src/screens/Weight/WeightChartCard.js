import {scaleLinear} from 'd3-scale';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {HeroCard} from '../../components/HeroCard';
import {LineChart} from '../../components/LineChart';
import {Stat, StatGroup} from '../../components/Stat';
import {Text} from '../../components/Text';
import {useWeightHistory} from '../../data/hooks/food/useWeights';
import {useToday} from '../../data/hooks/useClock';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {
  formatDate,
  formatQuantity,
  formatRelativeDay,
  formatSignedNumber,
  formatValue,
} from '../../i18n/format';

const TICK_COUNT = 3;
// In the display unit. It keeps the axis from collapsing when all weights are equal.
const AXIS_MARGIN = 0.2;

function createSeries(weights, unit) {
  const mapPoints = field =>
    weights.map(point => ({x: point.dayIndex, y: unit.toDisplay(point[field])}));
  const [points, scatterPoints] = ['meanKg', 'kg'].map(mapPoints);
  const values = [...points, ...scatterPoints].map(({y}) => y);
  const scale = scaleLinear()
    .domain([Math.min(...values) - AXIS_MARGIN, Math.max(...values) + AXIS_MARGIN])
    .nice(TICK_COUNT);
  return {points, scatterPoints, yDomain: scale.domain(), yTicks: scale.ticks(TICK_COUNT)};
}

export function WeightChartCard({dayCount}) {
  const {t} = useTranslation('food');
  const today = useToday();
  const unit = useUnits().weight;
  const {weightKg} = useRiderProfile();
  const {points, changeKg} = useWeightHistory(dayCount);
  const [selectedDate, setSelectedDate] = useState(null);
  const series = useMemo(
    () => (points.length > 1 ? createSeries(points, unit) : null),
    [points, unit],
  );

  const selected = points.find(point => point.date === selectedDate) ?? points.at(-1);
  const dayName = selected ? formatRelativeDay(selected.date, today) : t('weight.latest');

  return (
    <HeroCard>
      <StatGroup>
        <Stat
          label={dayName}
          unit={unit.symbol}
          value={formatValue(selected?.kg ?? weightKg, unit)}
        />
        {changeKg === null ? null : (
          <Stat
            label={t('weight.change')}
            unit={unit.symbol}
            value={formatSignedNumber(unit.toDisplay(changeKg), 1)}
          />
        )}
      </StatGroup>
      {series ? (
        <LineChart
          {...series}
          label={t('weight.chartLabel')}
          xLabels={[points[0], points.at(-1)].map(({date}) => formatDate(date, 'short'))}
          color="nutrition"
          selectedIndex={points.indexOf(selected)}
          selectedText={`${dayName}: ${formatQuantity(selected.kg, unit)}`}
          onSelect={index => setSelectedDate(points[index].date)}
        />
      ) : null}
      <Text variant="caption" color="secondaryText">
        {t(series ? 'weight.legend' : 'weight.empty')}
      </Text>
    </HeroCard>
  );
}
