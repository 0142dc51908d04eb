import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {listMealOptions} from '../../components/food/foodText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {OptionCards} from '../../components/OptionCards';
import {Sheet} from '../../components/Sheet';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useToday} from '../../data/hooks/useClock';
import {formatRelativeDay} from '../../i18n/format';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme';

/** A stack header whose title changes the meal. */
export function AddFoodHeader({target: {date, meal}, onMealChange, onClose}) {
  const {t} = useTranslation('food');
  const today = useToday();
  const [isChoosingMeal, setIsChoosingMeal] = useState(false);

  const handleMealChange = value => {
    onMealChange(value);
    setIsChoosingMeal(false);
  };

  return (
    <Row>
      <IconButton icon={X} label={t('actions.close')} onPress={() => onClose()} />
      <Touchable
        aria-label={t('changeMeal', {
          title: t(`addTo.${meal}`),
          day: formatRelativeDay(date, today),
        })}
        style={styles.title}
        onPress={() => setIsChoosingMeal(true)}>
        {date === today ? null : (
          <Text variant="overline" color="secondaryText">
            {formatRelativeDay(date, today)}
          </Text>
        )}
        <Row gap="xs">
          <Text variant="rowTitle">{t(`addTo.${meal}`)}</Text>
          <Icon icon={ChevronDown} color="secondaryText" size={18} />
        </Row>
      </Touchable>
      {isChoosingMeal ? (
        <Sheet title={t('chooseMeal')} onClose={() => setIsChoosingMeal(false)}>
          <OptionCards
            label={t('entry.meal')}
            options={listMealOptions()}
            value={meal}
            onChange={handleMealChange}
          />
        </Sheet>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: MIN_TOUCH_SIZE + SPACING.sm,
  },
});
