import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {BAND_COLORS} from '../../components/readiness/bandColors';
import {getBandName} from '../../components/readiness/bandText';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useIsCompactWindow} from '../../components/useIsCompactWindow';
import {formatDate} from '../../i18n/format';

export function DaySelector({evaluation: {date, score}, dayCount, selectedIndex, onSelect}) {
  const {t} = useTranslation('today');
  const isCompact = useIsCompactWindow();
  return (
    <Row>
      <Column isFlexible>
        <Text role="heading" variant="rowTitle" maxFontSizeMultiplier={1.6}>
          {formatDate(date, isCompact ? 'medium' : 'full')}
        </Text>
        <Text variant="label" color={BAND_COLORS[score?.band] ?? 'secondaryText'}>
          {score ? getBandName(score.band) : t('detail.noScore')}
          {score?.isPartial ? (
            <Text variant="caption" color="secondaryText">
              {t('detail.partialSuffix')}
            </Text>
          ) : null}
        </Text>
      </Column>
      <IconButton
        isRepeatable
        icon={ChevronLeft}
        label={t('detail.previousDay')}
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <IconButton
        isRepeatable
        icon={ChevronRight}
        label={t('detail.nextDay')}
        isDisabled={selectedIndex === dayCount - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </Row>
  );
}
