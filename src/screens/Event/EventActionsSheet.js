import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {formatEventDates, getClassOptions} from '../../components/events/eventText';
import {ListRow} from '../../components/ListRow';
import {getRideTitle} from '../../components/rides/rideText';
import {Sheet} from '../../components/Sheet';
import {useToday} from '../../data/hooks/useClock';
import {canAddPart} from '../../domain/events/eventParts';
import {isEventCancelled} from '../../domain/events/events';

/** `actions` is the result of useEventActions. */
export function EventActionsSheet({event, actions, onClose}) {
  const {t} = useTranslation('events');
  const today = useToday();

  const hasPartWithStatus = status => event.parts.some(part => part.status === status);
  const items = [
    {title: t('menu.editEvent'), icon: Pencil, runAction: actions.editEvent},
    ...event.results
      .filter(({raceClass}) => canAddPart(event, raceClass))
      .map(({raceClass}) => ({
        title: t(
          event.format === 'motos' ? 'menu.addMoto' : 'menu.addDay',
          getClassOptions(raceClass),
        ),
        icon: Plus,
        runAction: () => actions.addPart(raceClass),
      })),
    {title: t('menu.repeatEvent'), icon: Repeat, runAction: actions.repeatEvent},
    hasPartWithStatus('planned') && {
      title: t(hasPartWithStatus('completed') ? 'menu.cancelRest' : 'menu.cancelEvent'),
      icon: CalendarX,
      color: 'warning',
      runAction: actions.cancelEvent,
    },
    hasPartWithStatus('cancelled') &&
      !isEventCancelled(event) && {
        title: t('menu.restoreRest'),
        icon: Undo,
        runAction: actions.restoreEvent,
      },
    {title: t('menu.deleteEvent'), icon: Trash, color: 'danger', runAction: actions.deleteEvent},
  ].filter(Boolean);

  const handlePress = runAction => {
    onClose();
    runAction();
  };

  return (
    <Sheet overline={formatEventDates(event, today)} title={getRideTitle(event)} onClose={onClose}>
      {items.map(({runAction, ...rowProps}) => (
        <ListRow
          key={rowProps.title}
          {...rowProps}
          trailing={false}
          onPress={() => handlePress(runAction)}
        />
      ))}
    </Sheet>
  );
}
