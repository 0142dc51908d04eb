import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import fieldBounds from '../../domain/fieldBounds.json';
import {calculateItemNutrients, isValidAmount, REFERENCE_GRAMS} from '../../domain/food/foods';
import {FIXED_UNITS, roundToDecimals} from '../../domain/units';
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

/** Returns `grams` as a multiple of `portion`, or null if it is not a whole number of halves. */
function countPortions(grams, portion) {
  const count = roundToDecimals(grams / portion.grams, 3);
  return count > 0 && Number.isInteger(count * 2) ? count : null;
}

/** The label of `selectedPortion` shows its multiple, such as "1.5 × bar". */
function listPortionOptions(portions, selectedPortion, portionCount) {
  const isMultiple = portionCount !== null && portionCount !== 1;
  const options = portions.map(({label, grams}) => ({
    value: grams,
    label:
      isMultiple && grams === selectedPortion.grams
        ? `${formatNumber(portionCount, 1)} × ${label.replace(/^1 (?=\D)/, '')}`
        : label,
  }));
  return options.some(({value}) => value === REFERENCE_GRAMS)
    ? options
    : [...options, {value: REFERENCE_GRAMS, label: formatGrams(REFERENCE_GRAMS)}];
}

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
  const portionCount = portion ? countPortions(grams, portion) : null;
  const options = listPortionOptions(portions, portion, portionCount);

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
        step={portionCount ? portion.grams / 2 : GRAMS_STEP}
        startValue={REFERENCE_GRAMS}
        isRequired
      />
      {options.length > 1 ? (
        <SegmentedControl
          label={t('amount.portion')}
          options={options}
          value={portionCount ? portion.grams : grams}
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
