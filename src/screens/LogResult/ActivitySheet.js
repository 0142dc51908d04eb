import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {describeActivity, formatDayAndTime} from '../../components/connections/connectionText';
import {OptionCards} from '../../components/OptionCards';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';

/** `value` lists the chosen ones of `activities`. */
export function ActivitySheet({activities, value, onChange, onClose}) {
  const {t} = useTranslation('connections');
  const today = useToday();
  const units = useUnits();

  const selectedIds = value.map(activity => activity.id);
  const options = activities.map(activity => ({
    value: activity.id,
    label: formatDayAndTime(activity.startTime, today),
    description: describeActivity(activity, units),
  }));
  const handleToggle = toggledId =>
    onChange(activities.filter(({id}) => selectedIds.includes(id) !== (id === toggledId)));

  return (
    <Sheet
      title={t('picker.title')}
      footer={<Button label={t('picker.done')} onPress={onClose} />}
      onClose={onClose}>
      <Text color="secondaryText">{t('picker.hint')}</Text>
      <OptionCards
        label={t('picker.title')}
        options={options}
        value={selectedIds}
        onChange={handleToggle}
      />
    </Sheet>
  );
}
