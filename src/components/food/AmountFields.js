import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import fieldBounds from '../../domain/fieldBounds.json';
import {calculateItemNutrients, isValidAmount, REFERENCE_GRAMS} from '../../domain/foods';
import {FIXED_UNITS} from '../../domain/units';
import {formatNumber} from '../../i18n/format';
import {SPACING} from '../../theme';
import {Button} from '../Button';
import {StepperField} from '../form/StepperField';
import {SegmentedControl} from '../SegmentedControl';
import {Row} from '../Stack';
import {Text} from '../Text';
import {FoodDetailsSheet} from './FoodDetailsSheet';
import {formatCredit, formatGrams, formatKcal, splitFoodName} from './foodText';
import {NutrientStats} from './NutrientStats';

const GRAMS_STEP = 10;
const MAX_PORTION_COUNT = 3;
const EDIT_OPTIONS = {shouldDirty: true, shouldValidate: true};

/** Edits the `food` and `grams` of `form`. `remainingKcal` is the day's budget without this item. */
export function AmountFields({form: {control, setValue}, remainingKcal}) {
  const {t} = useTranslation('food');
  const [food, grams] = useWatch({control, name: ['food', 'grams']});
  const [isEditingFood, setIsEditingFood] = useState(false);
  const portions = food.portions.slice(0, MAX_PORTION_COUNT);
  const [portion, setPortion] = useState(
    () =>
      portions.find(option => option.grams === grams) ??
      portions.find(option => grams % option.grams === 0),
  );

  const {qualifiers} = splitFoodName(food.name);
  const nutrients = calculateItemNutrients({food, grams});
  const kcalAfter = remainingKcal - nutrients.kcal;
  // The stepper moves by half of the chosen portion, whose label then shows the multiple.
  const portionCount = portion ? Number((grams / portion.grams).toFixed(3)) : 0;
  const isPortionSelected = portionCount > 0 && Number.isInteger(portionCount * 2);
  const options = portions.map(({label, grams: value}) => ({
    value,
    label:
      isPortionSelected && value === portion.grams && portionCount !== 1
        ? `${formatNumber(portionCount, 1)} × ${label.replace(/^1 (?=\D)/, '')}`
        : label,
  }));
  if (options.every(({value}) => value !== REFERENCE_GRAMS)) {
    options.push({value: REFERENCE_GRAMS, label: formatGrams(REFERENCE_GRAMS)});
  }

  const handlePortionChange = value => {
    setPortion(portions.find(option => option.grams === value));
    setValue('grams', value, EDIT_OPTIONS);
  };
  const handleFoodEdit = item => {
    setValue('food', item.food, EDIT_OPTIONS);
    setValue('grams', item.grams, EDIT_OPTIONS);
    setIsEditingFood(false);
  };

  return (
    <>
      {qualifiers ? <Text color="secondaryText">{qualifiers}</Text> : null}
      <NutrientStats nutrients={isValidAmount(grams) ? nutrients : null} />
      <StepperField
        control={control}
        name="grams"
        label={t('amount.label')}
        hint={t(kcalAfter < 0 ? 'amount.overAfter' : 'amount.leftAfter', {
          energy: formatKcal(Math.abs(kcalAfter)),
        })}
        unit={FIXED_UNITS.grams}
        bounds={fieldBounds.FoodEntry.grams}
        step={isPortionSelected ? portion.grams / 2 : GRAMS_STEP}
        startValue={REFERENCE_GRAMS}
        isRequired
      />
      {options.length > 1 ? (
        <SegmentedControl
          label={t('amount.portion')}
          options={options}
          value={isPortionSelected ? portion.grams : grams}
          onChange={handlePortionChange}
        />
      ) : null}
      <Row style={styles.source}>
        <Text variant="caption" color="secondaryText" style={styles.credit}>
          {formatCredit([food]) ?? t('amount.ownFood', {context: food.source})}
        </Text>
        <Button
          variant="link"
          label={t('details.editTitle')}
          onPress={() => setIsEditingFood(true)}
        />
      </Row>
      {isEditingFood ? (
        <FoodDetailsSheet
          item={{food, grams}}
          submitLabel={t('actions.done')}
          onSubmit={handleFoodEdit}
          onClose={() => setIsEditingFood(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  source: {marginTop: -SPACING.md, marginBottom: -SPACING.xs},
  credit: {flex: 1},
});
