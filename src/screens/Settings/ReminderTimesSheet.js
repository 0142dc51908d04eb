import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DateTimeRow} from '../../components/form/DateTimeRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {useSaveProfile} from '../../data/hooks/useRiderProfile';
import {findConflictingSlot, toLocalInstant} from '../../domain/account/reminders';
import {toLocalTime} from '../../domain/dates';

const FIELDS = [
  {slot: 'morning', name: 'morningTime', icon: Sunrise, color: 'nutrition'},
  {slot: 'evening', name: 'eveningTime', icon: Moon, color: 'sleep'},
];

export function ReminderTimesSheet({initialTimes, onClose}) {
  const {t} = useTranslation('settings');
  const today = useToday();
  const saveProfile = useSaveProfile();
  const [editedTimes, setEditedTimes] = useState({});
  const times = {...initialTimes, ...editedTimes};
  const conflictingSlot = findConflictingSlot(times, today);

  return (
    <Sheet
      title={t('reminders.times')}
      isDirty={FIELDS.some(({name}) => times[name] !== initialTimes[name])}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={saveProfile.error} />
          <Button
            label={t('actions.save')}
            isDisabled={conflictingSlot !== undefined}
            isLoading={saveProfile.isPending}
            onPress={() => saveProfile.mutate(editedTimes, {onSuccess: onClose})}
          />
        </>
      }>
      {FIELDS.map(({slot, name, ...appearance}) => (
        <DateTimeRow
          key={slot}
          {...appearance}
          mode="time"
          label={t(`reminders.${slot}.label`)}
          value={toLocalInstant(today, times[name])}
          onChange={instant => setEditedTimes({...editedTimes, [name]: toLocalTime(instant)})}
        />
      ))}
      {conflictingSlot ? (
        <Banner color="danger" message={t(`reminders.${conflictingSlot}.conflict`)} />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('reminders.timesHint')}
        </Text>
      )}
    </Sheet>
  );
}
