import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HeroCard} from '../../components/HeroCard';
import {LineChart} from '../../components/LineChart';
import {BAND_COLORS} from '../../components/readiness/bandColors';
import {Stat, StatGroup} from '../../components/Stat';
import {BAND_MINIMUMS} from '../../domain/readiness/score';
import {formatDate, formatNumber, MISSING_VALUE_TEXT} from '../../i18n/format';
import {SPACING} from '../../theme';
import {EmptyChartNote} from './EmptyChartNote';
import {listDateLabels} from './listDateLabels';

const Y_TICKS = [BAND_MINIMUMS.steady, BAND_MINIMUMS.push, 100];
const DEFAULT_Y_MIN = 25;
// Fits the longest date label, so the other statistics stay in place while the selection moves.
const MIN_DAY_WIDTH = 80;
// Totals are whole numbers, so each zone starts half a point below its band.
const COLOR_ZONES = Object.entries(BAND_MINIMUMS).map(([band, minimum]) => ({
  minY: minimum - 0.5,
  color: BAND_COLORS[band],
}));

export function HistoryCard({history, evaluation, isToday, selectedIndex, onSelect}) {
  const {t} = useTranslation('today');
  const {days, meanTotal, pushDayCount} = history;
  const series = useMemo(() => {
    const points = days.map(({score}, index) => ({x: index, y: score?.total ?? null}));
    const yMin = Math.min(DEFAULT_Y_MIN, ...points.flatMap(({y}) => y ?? []));
    return {points, yDomain: [yMin, 100]};
  }, [days]);

  const dayLabel = isToday ? t('tabs.Today') : formatDate(evaluation.date, 'medium');
  const total = evaluation.score?.total;

  return (
    <HeroCard>
      <StatGroup>
        <Stat label={dayLabel} value={total ?? MISSING_VALUE_TEXT} minWidth={MIN_DAY_WIDTH} />
        <Stat
          label={t('detail.average')}
          value={meanTotal === null ? MISSING_VALUE_TEXT : formatNumber(meanTotal)}
        />
        <Stat label={t('detail.pushDays')} value={pushDayCount} />
      </StatGroup>
      <View>
        <LineChart
          {...series}
          label={t('detail.chartLabel')}
          yTicks={Y_TICKS}
          xLabels={listDateLabels(days[0].date, days.at(-1).date)}
          color={BAND_COLORS.back_off}
          colorZones={COLOR_ZONES}
          selectedIndex={meanTotal === null ? null : selectedIndex}
          selectedText={`${dayLabel}: ${total ?? t('detail.noScore')}`}
          onSelect={onSelect}
        />
        {meanTotal === null ? (
          <EmptyChartNote style={styles.emptyNote}>{t('detail.emptyChart')}</EmptyChartNote>
        ) : null}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  emptyNote: {position: 'absolute', top: 26, left: 0, right: SPACING.xxl, pointerEvents: 'none'},
});
