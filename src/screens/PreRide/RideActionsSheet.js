import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {formatRideStart, getRideTitle} from '../../components/rides/rideText';
import {Sheet} from '../../components/Sheet';
import {useNow, useToday} from '../../data/hooks/useClock';
import {isScheduledByGroup} from '../../domain/rides/rides';
import {hasRideStarted} from '../../domain/rides/rideSchedule';

/** `actions` is the result of useRideActions. */
export function RideActionsSheet({ride, actions, onClose}) {
  const {t} = useTranslation('rides');
  const now = useNow();
  const today = useToday();

  const isOwnRide = !isScheduledByGroup(ride);
  const isPlanned = ride.status === 'planned';
  const items = [
    {name: 'editRide', icon: Pencil},
    {name: 'repeatRide', icon: Repeat},
    isPlanned && actions.sharePackList && {name: 'sharePackList', icon: Share},
    isPlanned && !hasRideStarted(ride, now) && {name: 'logResult', icon: Flag},
    ride.status === 'completed' && {name: 'removeResult', icon: Undo, color: 'warning'},
    !ride.groupRideId &&
      ride.status !== 'cancelled' && {name: 'cancelRide', icon: CalendarX, color: 'warning'},
    isOwnRide && {name: 'deleteRide', icon: Trash, color: 'danger'},
  ].filter(Boolean);

  const handlePress = name => {
    onClose();
    actions[name]();
  };

  return (
    <Sheet overline={formatRideStart(ride, today)} title={getRideTitle(ride)} onClose={onClose}>
      {items.map(({name, icon, color}) => (
        <ListRow
          key={name}
          icon={icon}
          color={color}
          title={t(`menu.${name}`)}
          trailing={false}
          onPress={() => handlePress(name)}
        />
      ))}
    </Sheet>
  );
}
