import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChartFrame, useChartWidth} from '../../components/ChartFrame';
import {HeroCard} from '../../components/HeroCard';
import {LOAD_COLORS, LoadBars} from '../../components/readiness/LoadBars';
import {LOAD_STATUS_COLORS} from '../../components/readiness/loadStatusColors';
import {Row} from '../../components/Stack';
import {Stat} from '../../components/Stat';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {useIsCompactWindow} from '../../components/useIsCompactWindow';
import {sumLoads} from '../../domain/load/activityLoad';
import {WEEK_DAY_COUNT} from '../../domain/load/loadSummary';
import {clamp} from '../../domain/statistics';
import {formatNumber, formatSignedNumber, MISSING_VALUE_TEXT} from '../../i18n/format';
import {RADII, useTheme} from '../../theme';
import {EmptyChartNote} from './EmptyChartNote';
import {listDateLabels} from './listDateLabels';

const CHART_HEIGHT = 116;
// Fits the longest date range, so the usual week stays in place while the selection moves.
const MIN_SELECTION_WIDTH = '35%';

export function LoadChartCard({load, selection, onSelect}) {
  const {t} = useTranslation('today');
  const [width, handleLayout] = useChartWidth();
  const isCompact = useIsCompactWindow();
  const variant = isCompact ? 'numeralSmall' : 'numeral';
  const {periods, periodDayCount, weeklyLoad, chronicWeeklyLoad, status} = load;
  const context = periodDayCount === 1 ? 'daily' : 'weekly';
  const selectedLoadText = formatNumber(sumLoads(selection.activities));
  const hasSelection = selection.index !== null;
  const isEmpty = periods.every(period => period.activities.length === 0);

  return (
    <HeroCard>
      <Row isWrapping gap="md">
        <Stat
          variant={variant}
          label={selection.label}
          value={selectedLoadText}
          minWidth={MIN_SELECTION_WIDTH}
        />
        <Stat
          variant={variant}
          label={t('load.usual_weekly')}
          value={chronicWeeklyLoad === null ? MISSING_VALUE_TEXT : formatNumber(chronicWeeklyLoad)}
        />
        {chronicWeeklyLoad && !isCompact ? (
          <View aria-hidden={hasSelection} style={hasSelection ? styles.hidden : null}>
            <StatusChip
              label={`${formatSignedNumber((weeklyLoad / chronicWeeklyLoad - 1) * 100)}%`}
              color={LOAD_STATUS_COLORS[status]}
            />
          </View>
        ) : null}
      </Row>
      <ChartFrame
        label={t('load.chartLabel', {context})}
        height={CHART_HEIGHT}
        xLabels={listDateLabels(periods[0].startDate, periods.at(-1).endDate)}
        itemCount={periods.length}
        selectedIndex={selection.index}
        selectedText={`${selection.label}: ${selectedLoadText}`}
        findIndex={pixelX =>
          clamp(Math.floor((pixelX / width) * periods.length), 0, periods.length - 1)
        }
        onSelect={onSelect}
        onLayout={handleLayout}>
        <LoadBars
          periods={periods}
          referenceLoad={
            chronicWeeklyLoad ? (chronicWeeklyLoad * periodDayCount) / WEEK_DAY_COUNT : null
          }
          selectedIndex={selection.index}
          height={CHART_HEIGHT}
        />
        {isEmpty ? (
          <EmptyChartNote style={styles.emptyNote}>{t('load.emptyChart')}</EmptyChartNote>
        ) : null}
      </ChartFrame>
      <Row isWrapping gap="md">
        <LegendItem color={LOAD_COLORS.ride} label={t('load.riding')} />
        <LegendItem color={LOAD_COLORS.workout} label={t('load.workouts')} />
        {chronicWeeklyLoad ? (
          <LegendItem isLine color="secondaryText" label={t('load.usual', {context})} />
        ) : null}
      </Row>
    </HeroCard>
  );
}

function LegendItem({color, label, isLine}) {
  const {colors} = useTheme();
  return (
    <Row gap="xs">
      <View style={[isLine ? styles.line : styles.dot, {backgroundColor: colors[color]}]} />
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Removing the chip could unwrap the row and move the chart under the finger.
  hidden: {opacity: 0},
  emptyNote: {position: 'absolute', top: 40, left: 0, right: 0},
  dot: {width: 7, height: 7, borderRadius: RADII.full},
  line: {width: 12, height: 1.5},
});
