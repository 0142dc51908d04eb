import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {clamp} from '../../domain/statistics';
import {formatDate} from '../../i18n/format';
import {applyAlpha, useTheme} from '../../theme';
import {formatWeekHours} from './hoursText';
import {PHASE_COLORS} from './phaseColors';

const CHART_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
const MAX_WIDE_GAP_WEEK_COUNT = 26;

/** One bar a week in its phase's colour: pale for the planned hours, solid for those done. */
export function SeasonChart({weeks, currentWeek}) {
  const {t} = useTranslation('season');
  const {colors} = useTheme();
  // A rally would flatten the training weeks, so its bar stops at the height of the biggest of them.
  const scaledWeeks = weeks.filter(week => week.phase !== 'race' || week === weeks[0]);
  const heightPerMin = CHART_HEIGHT / Math.max(1, ...scaledWeeks.map(week => week.plannedMin));
  const gap = weeks.length > MAX_WIDE_GAP_WEEK_COUNT ? 1 : 3;

  const renderBar = week => {
    const color = colors[week === currentWeek ? 'text' : PHASE_COLORS[week.phase]];
    const height = clamp(week.plannedMin * heightPerMin, MIN_BAR_HEIGHT, CHART_HEIGHT);
    const doneRatio = week.doneMin / Math.max(1, week.plannedMin);
    return (
      <View
        key={week.startDate}
        style={[styles.bar, {height, backgroundColor: applyAlpha(color, 0.4)}]}>
        <View style={{height: doneRatio * height, backgroundColor: color}} />
      </View>
    );
  };
  const renderLabel = (text, color = 'secondaryText') => (
    <Text variant="caption" color={color} maxFontSizeMultiplier={1}>
      {text}
    </Text>
  );

  return (
    <Column
      accessible
      role="img"
      aria-label={t('hours.chart', {hours: formatWeekHours(currentWeek)})}
      gap="sm">
      <Row align="flex-end" style={{gap}}>
        {weeks.map(renderBar)}
      </Row>
      <Row isSpread>
        {renderLabel(formatDate(weeks[0].startDate, 'short'))}
        {renderLabel(t('hours.now', {hours: formatWeekHours(currentWeek)}), 'text')}
        {renderLabel(formatDate(weeks.at(-1).startDate, 'short'))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {flex: 1, justifyContent: 'flex-end', borderRadius: 5, overflow: 'hidden'},
});
