import {useStore} from 'zustand';
import {ChipGroup} from '../../src/components/ChipGroup';
import {FieldFrame} from '../../src/components/form/FieldFrame';
import {ListRow} from '../../src/components/ListRow';
import {Sheet} from '../../src/components/Sheet';
import {SwitchRow} from '../../src/components/SwitchRow';
import {formatLocalTime} from '../../src/i18n/format';
import {devSettings} from '../devSettings';
import {HEALTH_MODES} from '../fakeHealth';
import {listScheduledReminders, simulateReminderPress} from '../fakeNotifications';
import {createFakeEntitlement} from '../fakeReceipts';

const CHOICES = [
  {setting: 'billingMode', label: 'Billing', values: ['normal', 'slow', 'failing', 'pending']},
  {
    setting: 'modelMode',
    label: 'Language model',
    values: ['normal', 'invalid', 'slow', 'refusing', 'no_food'],
  },
  {setting: 'cameraPermission', label: 'Camera', values: ['granted', 'denied']},
  {setting: 'healthPermission', label: 'Health', values: HEALTH_MODES},
  {
    setting: 'notificationPermission',
    label: 'Notifications',
    values: ['undetermined', 'granted', 'denied'],
  },
];

export function DevMenu({onClose}) {
  const settings = useStore(devSettings);
  return (
    <Sheet overline="Development" title="Stand-ins" onClose={onClose}>
      <SwitchRow
        title="Offline"
        value={settings.isOffline}
        onChange={isOffline => devSettings.setState({isOffline})}
      />
      <Choice
        label="Entitlement"
        values={['trial', 'active', 'expired']}
        value={settings.storeEntitlement?.state}
        onChange={state => devSettings.setState({storeEntitlement: createFakeEntitlement(state)})}
      />
      {CHOICES.map(({setting, ...choice}) => (
        <Choice
          key={setting}
          {...choice}
          value={settings[setting]}
          onChange={value => devSettings.setState({[setting]: value})}
        />
      ))}
      <ReminderRow onClose={onClose} />
    </Sheet>
  );
}

function ReminderRow({onClose}) {
  const [reminder] = listScheduledReminders();
  const handlePress = () => {
    onClose();
    simulateReminderPress();
  };
  return reminder ? (
    <ListRow
      title="Press the next reminder"
      subtitle={`Scheduled for ${formatLocalTime(reminder.timestampMs)}`}
      onPress={handlePress}
    />
  ) : null;
}

function Choice({values, ...groupProps}) {
  return (
    <FieldFrame label={groupProps.label}>
      <ChipGroup
        {...groupProps}
        options={values.map(value => ({value, label: value.replace('_', ' ')}))}
      />
    </FieldFrame>
  );
}
