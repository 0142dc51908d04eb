import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {formatRideStart, getRideTitle} from '../../components/rides/rideText';
import {Sheet} from '../../components/Sheet';
import {useToday} from '../../data/hooks/useClock';
import {isScheduledByGroup} from '../../domain/rides';

/** `actions` is the result of useRideActions. */
export function RideActionsSheet({ride, actions, onClose}) {
  const {t} = useTranslation('rides');
  const today = useToday();

  const isOwnRide = !isScheduledByGroup(ride);
  const items = [
    {name: 'editRide', icon: Pencil},
    {name: 'repeatRide', icon: Repeat},
    isOwnRide &&
      ride.status === 'planned' && {name: 'cancelRide', icon: CalendarX, color: 'warning'},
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
