import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';
import {formatRideStart} from '../rides/rideText';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {TintedIcon} from '../TintedIcon';

const APPEARANCES = {
  scheduled: {icon: CalendarPlus, color: 'accentText'},
  moved: {icon: CalendarClock, color: 'warning'},
  cancelled: {icon: CalendarX, color: 'danger'},
};

/** `change` is a ride notice or the `rideChange` of a chat message. */
export function RideChangeSummary({change, title, today}) {
  const {t} = useTranslation('groups');
  const startText = formatRideStart(change, today);
  const previousText = joinDetails(
    change.previousDateTime !== change.dateTime &&
      formatRideStart({dateTime: change.previousDateTime}, today),
    change.previousMeetPoint !== change.meetPoint && change.previousMeetPoint,
  );

  return (
    <Row gap="md">
      <TintedIcon {...(APPEARANCES[change.kind] ?? APPEARANCES.moved)} />
      <Column isFlexible>
        <Text variant="rowTitle">{title}</Text>
        <View style={styles.details}>
          <Text variant="caption" style={styles.start}>
            {startText}
          </Text>
          <Text variant="caption" style={styles.meetPoint}>
            {change.meetPoint}
          </Text>
        </View>
        {previousText ? (
          <Text variant="caption" color="secondaryText">
            {t('rideChange.previous', {previousText})}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  start: {flexShrink: 1, fontWeight: '600'},
  meetPoint: {flexShrink: 1},
});
