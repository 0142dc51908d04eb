import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/ChipGroup';
import {Text} from '../../components/Text';
import {formatDate} from '../../i18n/format';

/** `ambiguity` is the result of findDateAmbiguity, and `value` a date order. */
export function DateOrderQuestion({ambiguity: {text, readings}, value, onChange}) {
  const {t} = useTranslation('events');
  const question = t('import.dateQuestion', {text});
  const options = readings.map(({dateOrder, date}) => ({
    value: dateOrder,
    label: formatDate(date, 'dayMonthYear'),
  }));
  return (
    <Card>
      <Text variant="rowTitle">{question}</Text>
      <ChipGroup label={question} options={options} value={value} onChange={onChange} />
      <Text variant="caption" color="secondaryText">
        {t('import.dateHint')}
      </Text>
    </Card>
  );
}
