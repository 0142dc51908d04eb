import {useNavigation} from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {HeroCard} from '../../components/HeroCard';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {DurationBars} from '../../components/training/DurationBars';
import {WORKOUT_COLORS} from '../../components/training/workoutAppearance';
import {isRace} from '../../domain/rides/rides';
import {getDayDurationMin, summarizeDays} from '../../domain/training/trainingDays';
import {formatDate} from '../../i18n/format';
import {SPACING} from '../../theme';
import {RaceCountdown} from './RaceCountdown';
import {describeWeek} from './weekText';

// A week without a day this long keeps its bars short.
const MIN_FULL_BAR_MIN = 60;
const MIN_FLAG_BAR_RATIO = 0.4;

function getBarColor({rides, rideSession, workouts}) {
  if (rides.length > 0 || rideSession) {
    return 'ride';
  }
  const workout = workouts.find(({status}) => status !== 'skipped');
  return WORKOUT_COLORS[workout?.kind] ?? 'raisedSurface';
}

function createDayBars(days, today) {
  const fullBarMin = Math.max(MIN_FULL_BAR_MIN, ...days.map(getDayDurationMin));
  return days.map(day => {
    const ratio = getDayDurationMin(day) / fullBarMin;
    const hasRace = day.rides.some(isRace);
    return {
      key: day.date,
      ratio,
      color: getBarColor(day),
      icon: hasRace && ratio >= MIN_FLAG_BAR_RATIO ? Flag : undefined,
      caption: formatDate(day.date, 'weekdayShort').slice(0, 2),
      isCurrent: day.date === today,
      isPale: !hasRace && summarizeDays([day]).durationMin === 0,
    };
  });
}

/** The phase and what is new this week, over a bar for each of the seven `days`. */
export function PlanCard({overview, days, today}) {
  const {t} = useTranslation('season');
  const navigation = useNavigation();
  const {overline, title, reason, volume} = describeWeek({
    overview,
    days,
    today,
  });

  return (
    <HeroCard style={styles.card}>
      <Column gap="xs">
        <Row align="flex-start" gap="md">
          <Column isFlexible style={styles.heading}>
            <Text variant="overline" color="secondaryText">
              {overline}
            </Text>
            <Text variant="heading">{title}</Text>
          </Column>
          <IconButton
            icon={CalendarRange}
            label={t('open')}
            onPress={() => navigation.navigate('Season')}
          />
        </Row>
        <Text variant="caption" color="secondaryText">
          {reason}
        </Text>
      </Column>
      <DurationBars aria-hidden bars={createDayBars(days, today)} height={52} />
      {volume ? (
        <Text variant="caption" color="secondaryText">
          {volume}
        </Text>
      ) : null}
      <RaceCountdown today={today} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingBottom: SPACING.lg},
  heading: {gap: 2},
});
