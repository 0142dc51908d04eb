import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useHasLargeText} from '../../components/fontScale';
import {LineChart} from '../../components/LineChart';
import {formatPosition, getRideTitle} from '../../components/rides/rideText';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {countDaysBetween} from '../../domain/dates';
import {getRideDate} from '../../domain/rides/rides';
import {formatDate} from '../../i18n/format';

const Y_DOMAIN = [0, 100];
const Y_TICKS = [0, 50, 100];
const MAX_DAY_LABEL_SPAN_DAYS = 300;

const getPointDate = point => getRideDate(point.races[0]);
const formatMonth = date => `${formatDate(date, 'monthShort')} ${date.slice(0, 4)}`;

function createAxisLabels(points) {
  const dates = points.map(getPointDate);
  const lastIndex = dates.length - 1;
  // With few points and an even count, no point lies near the center label.
  const hasCenter = lastIndex % 2 === 0 || lastIndex > 8;
  const indexes = new Set([0, hasCenter ? Math.round(lastIndex / 2) : 0, lastIndex]);
  const isShortSpan = countDaysBetween(dates[0], dates[lastIndex]) <= MAX_DAY_LABEL_SPAN_DAYS;
  return [...indexes].map(index =>
    isShortSpan ? formatDate(dates[index], 'short') : formatMonth(dates[index]),
  );
}

function describePoint(point, t) {
  const [race] = point.races;
  return t('races.point', {
    count: point.races.length,
    name: getRideTitle(race),
    position: formatPosition(race.position),
    fieldSize: race.fieldSize,
    percentile: Math.round(point.y),
    month: formatMonth(getPointDate(point)),
  });
}

/** `points` come from createPercentileSeries. */
export function PercentileChart({points}) {
  const {t} = useTranslation('rides');
  const hasLargeText = useHasLargeText();
  const [selectedIndex, setSelectedIndex] = useState(points.length - 1);
  const selectedText = describePoint(points[selectedIndex], t);
  return (
    <Column gap="md">
      <LineChart
        label={t('races.chart')}
        points={points}
        yDomain={Y_DOMAIN}
        yTicks={Y_TICKS}
        xLabels={createAxisLabels(points)}
        color="ride"
        selectedIndex={selectedIndex}
        selectedText={selectedText}
        onSelect={setSelectedIndex}
      />
      <Text aria-hidden variant="caption" numberOfLines={hasLargeText ? 3 : 1}>
        {selectedText}
      </Text>
    </Column>
  );
}
