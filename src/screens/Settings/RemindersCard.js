import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Column} from '../../components/Stack';
import {SwitchRow} from '../../components/SwitchRow';
import {useToast} from '../../components/Toast';
import {useReminderSettings, useSetRemindersEnabled} from '../../data/hooks/account/useReminders';
import {useEntitlement} from '../../data/hooks/useEntitlement';
import {useRiderProfile} from '../../data/hooks/useRiderProfile';
import {useServices} from '../../data/hooks/useServices';
import {formatTime} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {ReminderTimesSheet} from './ReminderTimesSheet';

export function RemindersCard() {
  const {t} = useTranslation('settings');
  const {morningTime, eveningTime} = useRiderProfile();
  const requireEntitlement = useEntitlementGate();
  const [isEditing, setIsEditing] = useState(false);
  const times = {morningTime, eveningTime};

  return (
    <>
      <CardList>
        <ReminderStatusRow />
        <ListRow
          icon={Clock}
          color="sleep"
          title={t('reminders.times')}
          subtitle={t('reminders.timesSummary', {
            morningTime: formatTime(morningTime),
            eveningTime: formatTime(eveningTime),
          })}
          onPress={requireEntitlement(() => setIsEditing(true))}
        />
      </CardList>
      {isEditing ? (
        <ReminderTimesSheet initialTimes={times} onClose={() => setIsEditing(false)} />
      ) : null}
    </>
  );
}

function ReminderStatusRow() {
  const {t} = useTranslation('settings');
  const toast = useToast();
  const {links} = useServices();
  const {isEntitled} = useEntitlement();
  const {isEnabled = false, permission} = useReminderSettings() ?? {};
  const setEnabled = useSetRemindersEnabled();
  const isActive = isEnabled && permission === 'granted';

  if (!isEntitled) {
    return (
      <ListRow
        icon={BellOff}
        color="secondaryText"
        title={t('reminders.lapsed')}
        subtitle={t('reminders.lapsedHint')}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Column gap="md">
        <ListRow
          icon={BellOff}
          color="warning"
          title={t('reminders.denied')}
          subtitle={t('reminders.deniedHint')}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('reminders.openSettings')}
          onPress={() => links.openSettings().catch(toast.showError)}
        />
      </Column>
    );
  }
  return (
    <SwitchRow
      icon={Bell}
      title={t('reminders.title')}
      subtitle={t(isActive ? 'reminders.enabled' : 'reminders.disabled')}
      value={setEnabled.isPending ? setEnabled.variables : isActive}
      onChange={value => setEnabled.mutate(value, {onError: toast.showError})}
    />
  );
}
