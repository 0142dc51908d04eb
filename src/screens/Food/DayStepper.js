import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {addDays} from '../../domain/dates';

export function DayStepper({date, today, onSelect}) {
  const {t} = useTranslation('food');
  return (
    <Row>
      <IconButton
        isRepeatable
        icon={ChevronLeft}
        label={t('days.previous')}
        onPress={() => onSelect(addDays(date, -1))}
      />
      <Column isFlexible>
        <Button
          isCompact
          variant="secondary"
          label={t('days.backToToday')}
          onPress={() => onSelect(today)}
        />
      </Column>
      <IconButton
        isRepeatable
        icon={ChevronRight}
        label={t('days.next')}
        onPress={() => onSelect(addDays(date, 1))}
      />
    </Row>
  );
}
