import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DatedRow} from '../../components/DatedRow';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {useToast} from '../../components/Toast';
import {getWorkoutTitle} from '../../components/training/trainingText';
import {useMoveTargets, useMoveWorkout} from '../../data/hooks/training/useWorkoutMove';
import {useToday} from '../../data/hooks/useClock';
import {formatDate, formatRelativeDay} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

export function MoveRow({workout}) {
  const {t} = useTranslation('season');
  const requireEntitlement = useEntitlementGate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={CalendarClock}
        color="sleep"
        title={t('move.title')}
        onPress={requireEntitlement(() => setIsOpen(true))}
      />
      {isOpen ? <MoveSheet workout={workout} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

function MoveSheet({workout, onClose}) {
  const {t} = useTranslation('season');
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const targets = useMoveTargets(workout.date);
  const moveWorkout = useMoveWorkout();

  const handleSelect = targetDate => {
    const message = t('move.done', {day: formatDate(targetDate, 'weekday')});
    // The screen closes first, because its workout no longer exists once it has moved.
    onClose();
    navigation.goBack();
    toast.offerUndo(moveWorkout.mutateAsync({date: workout.date, targetDate}), message);
  };

  return (
    <Sheet overline={getWorkoutTitle(workout)} title={t('move.title')} onClose={onClose}>
      <Column gap="sm">
        {targets.map(({date, conflict}) => (
          <DatedRow
            key={date}
            date={date}
            isToday={date === today}
            color={conflict ? 'decorativeText' : 'positive'}
            title={formatRelativeDay(date, today)}
            subtitle={t(conflict ? `conflicts.${conflict}` : 'move.available')}
            onPress={conflict ? undefined : () => handleSelect(date)}
          />
        ))}
      </Column>
      {targets.length === 0 ? (
        <EmptyState
          icon={CalendarClock}
          title={t('move.emptyTitle')}
          message={t('move.emptyMessage')}
        />
      ) : null}
    </Sheet>
  );
}
