import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {BAND_COLORS} from '../../components/readiness/bandColors';
import {Column, Row} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {formatDate} from '../../i18n/format';

export function DaySelector({evaluation: {date, score}, dayCount, selectedIndex, onSelect}) {
  const {t} = useTranslation('today');
  return (
    <Row align="flex-start">
      <Column isFlexible gap="xs">
        <Text role="heading" variant="rowTitle">
          {formatDate(date, 'full')}
        </Text>
        <Row isWrapping gap="xs">
          <StatusChip
            label={score ? t(`bands.${score.band}`) : t('detail.noScore')}
            color={BAND_COLORS[score?.band]}
          />
          {score?.isPartial ? <StatusChip label={t('score.partial')} /> : null}
        </Row>
      </Column>
      <IconButton
        icon={ChevronLeft}
        label={t('detail.previousDay')}
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('detail.nextDay')}
        isDisabled={selectedIndex === dayCount - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </Row>
  );
}
