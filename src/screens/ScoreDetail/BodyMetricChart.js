import {scaleLinear} from 'd3-scale';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LineChart} from '../../components/LineChart';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {formatNumber, formatRelativeDay, joinDetails, MISSING_VALUE_TEXT} from '../../i18n/format';
import {listDateLabels} from './listDateLabels';

const CHART_HEIGHT = 108;
const TICK_COUNT = 3;
/** `axisMargin` keeps the axis from collapsing when all readings are equal. */
const APPEARANCES = {
  sleepHours: {color: 'sleep', decimals: 1, axisMargin: 0.5},
  restingHr: {color: 'recovery', decimals: 0, axisMargin: 2},
  hrvMs: {color: 'hydration', decimals: 0, axisMargin: 2},
};

function createSeries({days, usualRange}, axisMargin) {
  const points = days.map(({mean}, index) => ({x: index, y: mean}));
  const scatterPoints = days
    .map(({value}, index) => ({x: index, y: value}))
    .filter(({y}) => y !== null);
  const values = [...points, ...scatterPoints]
    .flatMap(({y}) => y ?? [])
    .concat(Object.values(usualRange ?? {}));
  const yDomain = [Math.min(...values) - axisMargin, Math.max(...values) + axisMargin];
  const yTicks = scaleLinear().domain(yDomain).ticks(TICK_COUNT);
  return {points, scatterPoints, yDomain, yTicks};
}

/** The seven-day mean of `metric`, its daily readings and the reading of the selected day. */
export function BodyMetricChart({metric, trend}) {
  const {t} = useTranslation('today');
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(null);
  const {color, decimals, axisMargin} = APPEARANCES[metric];
  const series = useMemo(() => createSeries(trend, axisMargin), [trend, axisMargin]);

  const {days, recentMean, usualRange} = trend;
  const unit = t(`body.${metric}.unit`);
  const formatReading = value =>
    value === null ? MISSING_VALUE_TEXT : formatNumber(value, decimals);
  const selectedDay =
    days.find(day => day.date === selectedDate) ?? days.findLast(day => day.value !== null);
  const selectedText = t(selectedDay.value === null ? 'body.noReading' : 'body.reading', {
    day: formatRelativeDay(selectedDay.date, today),
    value: formatReading(selectedDay.value),
    unit,
  });
  const rangeText =
    usualRange &&
    t('body.usualRange', {min: formatReading(usualRange.min), max: formatReading(usualRange.max)});

  return (
    <>
      <Column>
        <Row accessible isWrapping gap="xs" align="baseline">
          <Text variant="numeral">{formatReading(recentMean)}</Text>
          <Text variant="caption" color="secondaryText">
            {joinDetails(unit, rangeText)}
          </Text>
        </Row>
        <Row isSpread isWrapping gap="xs">
          <Text variant="caption" color="secondaryText">
            {t('body.recentMean')}
          </Text>
          <Text variant="caption">{selectedText}</Text>
        </Row>
      </Column>
      <LineChart
        {...series}
        label={t(`body.${metric}.title`)}
        height={CHART_HEIGHT}
        yRange={usualRange}
        xLabels={listDateLabels(days[0].date, today)}
        color={color}
        selectedIndex={days.indexOf(selectedDay)}
        selectedText={selectedText}
        onSelect={index => setSelectedDate(days[index].date)}
      />
    </>
  );
}
