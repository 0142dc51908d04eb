import {useTranslation} from 'react-i18next';
import {getRideTitle} from '../../components/rides/rideText';
import {CountdownRow} from '../../components/season/CountdownRow';
import {Text} from '../../components/Text';
import {useCalendarRaces} from '../../data/hooks/events/useEventRecords';
import {countDaysBetween} from '../../domain/dates';
import {findGoalRace} from '../../domain/events/racePriorities';
import {getRideDate} from '../../domain/rides/rides';
import {joinDetails} from '../../i18n/format';
import {createStyleHook, SPACING} from '../../theme';

/** The days to the goal race, or else to the next one. */
export function RaceCountdown({today}) {
  const {t} = useTranslation('training');
  const styles = useStyles();
  const races = useCalendarRaces();
  const race = findGoalRace(races) ?? races[0];
  if (!race) {
    return null;
  }
  const countDaysTo = calendarRace => countDaysBetween(today, getRideDate(calendarRace));
  const count = countDaysTo(race);
  const labelKey = race.priority === 'primary' ? 'events:countdown.goal' : 'plan.nextRace';
  return (
    <CountdownRow
      accessible
      count={count}
      caption={t('plan.daysToGo', {count})}
      variant="numeralSmall"
      style={styles.row}>
      <Text variant="label" numberOfLines={3}>
        {getRideTitle(race)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {joinDetails(
          t(count === 0 ? 'plan.raceDay' : labelKey),
          race !== races[0] && t('events:countdown.nextRace', {count: countDaysTo(races[0])}),
        )}
      </Text>
    </CountdownRow>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.separator},
}));
