import {useTranslation} from 'react-i18next';
import {getRideTitle} from '../../components/rides/rideText';
import {Column, Row} from '../../components/Stack';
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
    <Row accessible gap="md" style={styles.row}>
      <Column isFlexible>
        <Text variant="label" numberOfLines={2}>
          {getRideTitle(race)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinDetails(
            t(count === 0 ? 'plan.raceDay' : labelKey),
            race !== races[0] && t('events:countdown.nextRace', {count: countDaysTo(races[0])}),
          )}
        </Text>
      </Column>
      {count > 0 ? (
        <Column align="flex-end">
          <Text variant="numeralSmall">{count}</Text>
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
            {t('plan.daysToGo', {count})}
          </Text>
        </Column>
      ) : null}
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.separator},
}));
