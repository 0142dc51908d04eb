import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../i18n/format';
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
  const listDetails = (dateTime, meetPoint) => [formatRideStart({dateTime}, today), meetPoint];
  const previousDetails = listDetails(change.previousDateTime, change.previousMeetPoint);
  // The rider knows a cancelled ride by the values that they last saw.
  const details =
    change.kind === 'cancelled' ? previousDetails : listDetails(change.dateTime, change.meetPoint);
  const previousText = joinDetails(...previousDetails.filter(text => !details.includes(text)));

  return (
    <Row gap="md">
      <TintedIcon {...(APPEARANCES[change.kind] ?? APPEARANCES.moved)} />
      <Column isFlexible>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption">{joinDetails(...details)}</Text>
        {previousText ? (
          <Text variant="caption" color="secondaryText">
            {t('rideChange.previous', {previousText})}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
