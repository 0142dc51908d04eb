import {formatDuration, joinDetails} from '../../i18n/format';
import {Card} from '../Card';
import {ListRow} from '../ListRow';
import {Text} from '../Text';
import {RIDE_TYPE_COLORS, RIDE_TYPE_ICONS} from './rideAppearance';
import {formatRideStart, getRideTitle} from './rideText';

/** Identifies the ride that a form is about. */
export function RideHeadingCard({ride, today, note}) {
  return (
    <Card>
      <ListRow
        icon={RIDE_TYPE_ICONS[ride.type]}
        color={RIDE_TYPE_COLORS[ride.type]}
        title={getRideTitle(ride)}
        subtitle={joinDetails(formatRideStart(ride, today), formatDuration(ride.plannedMin))}
      />
      {note ? (
        <Text variant="caption" color="secondaryText">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
