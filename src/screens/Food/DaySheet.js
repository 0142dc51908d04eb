import {useTranslation} from 'react-i18next';
import {useHasLargeText} from '../../components/fontScale';
import {formatKcal} from '../../components/food/foodText';
import {PastDateRow} from '../../components/food/PastDateRow';
import {ProgressBar} from '../../components/ProgressBar';
import {Sheet} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFoodDay} from '../../data/hooks/food/useFoodDay';
import {addDays, listDates} from '../../domain/dates';
import {formatNumber, formatRelativeDay} from '../../i18n/format';
import {createStyleHook, RADII, SPACING} from '../../theme';

const LISTED_DAY_COUNT = 7;

export function DaySheet({date, today, onSelect, onClose}) {
  const {t} = useTranslation('food');
  const handleDayPress = listedDate => {
    onSelect(listedDate);
    onClose();
  };
  return (
    <Sheet title={t('days.title')} onClose={onClose}>
      <PastDateRow label={t('days.anyDay')} value={date} today={today} onChange={onSelect} />
      <Column role="radiogroup" aria-label={t('days.lastWeek')}>
        {listDates(addDays(today, 1 - LISTED_DAY_COUNT), today)
          .reverse()
          .map(listedDate => (
            <DayOption
              key={listedDate}
              date={listedDate}
              label={formatRelativeDay(listedDate, today)}
              isSelected={listedDate === date}
              onPress={() => handleDayPress(listedDate)}
            />
          ))}
      </Column>
    </Sheet>
  );
}

function DayOption({date, label, isSelected, onPress}) {
  const {t} = useTranslation('food');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const {totals, targets} = useFoodDay(date);
  const texts = {eaten: formatNumber(totals.kcal), target: formatKcal(targets.kcal)};
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onPress}>
      <Row isSpread isWrapping>
        <Text variant="rowTitle" style={hasLargeText ? styles.fullWidth : null}>
          {label}
        </Text>
        <Text variant="caption" color="secondaryText">
          {totals.kcal > 0 ? t('intake.summaryShort', texts) : t('nothingLogged')}
        </Text>
      </Row>
      <ProgressBar progress={totals.kcal / targets.kcal} color="nutrition" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  option: {
    gap: 6,
    marginHorizontal: -SPACING.md,
    padding: 10.5,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.row,
  },
  fullWidth: {width: '100%'},
  selected: {borderColor: colors.accentText},
}));
