import {useTranslation} from 'react-i18next';
import {HeroCard} from '../../components/HeroCard';
import {Column} from '../../components/Stack';
import {Stat, StatGroup} from '../../components/Stat';
import {Text} from '../../components/Text';
import {DurationBars} from '../../components/training/DurationBars';
import {addDays, getWeekStart} from '../../domain/dates';
import {listElapsedWeekDays, summarizeDays} from '../../domain/training/trainingDays';
import {formatNumber} from '../../i18n/format';

const WEEK_COUNT = 8;

/** Totals of the last weeks, with the hours of each. */
export function RecentWeeksCard({snapshot, today}) {
  const {t} = useTranslation('training');
  const weeks = Array.from({length: WEEK_COUNT}, (_, index) => {
    const weekStart = addDays(getWeekStart(today), 7 * (index + 1 - WEEK_COUNT));
    return listElapsedWeekDays(snapshot, weekStart, today);
  });
  const total = summarizeDays(weeks.flat());
  const weeklyHours = weeks.map(days => summarizeDays(days).durationMin / 60);
  const bars = weeklyHours.map((hours, index) => ({
    key: index,
    ratio: hours / Math.max(1, ...weeklyHours),
    color: index === WEEK_COUNT - 1 ? 'accentText' : 'accent',
    caption: formatNumber(hours, 1),
    isCurrent: index === WEEK_COUNT - 1,
  }));

  return (
    <HeroCard>
      <Column gap="sm">
        <Text variant="overline" color="secondaryText">
          {t('history.recentWeeks', {count: WEEK_COUNT})}
        </Text>
        <StatGroup>
          <Stat label={t('stats.workouts')} value={total.doneCount} />
          <Stat label={t('stats.rides')} value={total.rideCount} />
          <Stat
            label={t('stats.time')}
            unit={t('units.hours')}
            value={formatNumber(total.durationMin / 60, 1)}
          />
        </StatGroup>
      </Column>
      <Column gap="sm">
        <Text variant="caption" color="secondaryText">
          {t('history.chartTitle')}
        </Text>
        <DurationBars
          accessible
          role="img"
          aria-label={t('history.chart', {values: bars.map(bar => bar.caption).join(', ')})}
          bars={bars}
          height={64}
        />
      </Column>
    </HeroCard>
  );
}
