import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import fieldBounds from '../../domain/fieldBounds.json';
import {
  AMOUNT_UNITS,
  countPortions,
  findPortion,
  formatPortionCount,
  getAmountUnit,
} from '../../domain/food/amounts';
import {calculateItemWaterMl} from '../../domain/food/drinks';
import {calculateItemNutrients, isValidAmount, REFERENCE_GRAMS} from '../../domain/food/foods';
import {joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';
import {Button} from '../Button';
import {ChipGroup} from '../ChipGroup';
import {StepperField} from '../form/StepperField';
import {SegmentedControl} from '../SegmentedControl';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {FoodDetailsSheet} from './FoodDetailsSheet';
import {formatCredit, formatGrams, formatKcal, splitFoodName} from './foodText';
import {NutrientStats} from './NutrientStats';

const STEPS = {serving: 0.5, g: 10, oz: 0.5, ml: 50, fl_oz: 1};
const MAX_PORTION_COUNT = 3;
const EDIT_OPTIONS = {shouldDirty: true, shouldValidate: true};

/** The label of `selectedPortion` shows its multiple. */
function listPortionOptions(portions, selectedPortion, grams) {
  const options = portions.map(portion => ({
    value: portion.grams,
    label: formatPortionCount(
      portion === selectedPortion ? countPortions(grams, portion) : 1,
      portion,
    ),
  }));
  return options.some(({value}) => value === REFERENCE_GRAMS)
    ? options
    : [...options, {value: REFERENCE_GRAMS, label: formatGrams(REFERENCE_GRAMS)}];
}

/** Edits the `food` and `grams` of `form`. `remainingKcal`, if any, is the day's budget without them. */
export function AmountFields({form: {control, setValue}, remainingKcal}) {
  const {t} = useTranslation('food');
  const [food, grams] = useWatch({control, name: ['food', 'grams']});
  const [isEditingFood, setIsEditingFood] = useState(false);
  const [portionGrams, setPortionGrams] = useState(() => findPortion({food, grams})?.grams);

  const portion = food.portions.find(option => option.grams === portionGrams);
  const servingPortion = portion ?? food.portions[0];
  const unitNames = AMOUNT_UNITS.filter(name => name !== 'serving' || servingPortion);
  const unitName = unitNames.find(name => name === food.amountUnit) ?? 'g';
  const isHalfMultiple =
    portion && grams > 0 && Number.isInteger(countPortions(grams, portion) * 2);
  const countedPortion =
    unitName === 'serving' && grams > 0 ? servingPortion : isHalfMultiple && portion;
  const options = listPortionOptions(
    food.portions.slice(0, MAX_PORTION_COUNT),
    countedPortion,
    grams,
  );
  const {qualifiers} = splitFoodName(food.name);
  const nutrients = calculateItemNutrients({food, grams});
  const kcalAfter = remainingKcal - nutrients.kcal;
  const budgetText = t(kcalAfter < 0 ? 'amount.overAfter' : 'amount.leftAfter', {
    energy: formatKcal(Math.abs(kcalAfter)),
  });

  const handleUnitChange = name =>
    setValue('food', {...food, amountUnit: name === 'g' ? null : name}, EDIT_OPTIONS);
  const handlePortionChange = value => {
    if (!food.portions.some(option => option.grams === value)) {
      handleUnitChange('g');
    }
    setPortionGrams(value);
    setValue('grams', value, EDIT_OPTIONS);
  };
  const handleFoodEdit = item => {
    setValue('food', item.food, EDIT_OPTIONS);
    setValue('grams', item.grams, EDIT_OPTIONS);
    setPortionGrams(findPortion(item)?.grams);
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
        hint={remainingKcal === undefined ? null : budgetText}
        unit={getAmountUnit(food, servingPortion)}
        bounds={fieldBounds.FoodEntry.grams}
        step={unitName === 'g' && isHalfMultiple ? portion.grams / 2 : STEPS[unitName]}
        startValue={REFERENCE_GRAMS}
        isRequired
      />
      <Column gap="sm">
        <SegmentedControl
          label={t('amount.unit')}
          options={unitNames.map(value => ({value, label: t(`amount.units.${value}`)}))}
          value={unitName}
          onChange={handleUnitChange}
        />
        {options.length > 1 ? (
          <ChipGroup
            label={t('amount.portion')}
            options={options}
            value={countedPortion ? countedPortion.grams : grams}
            onChange={handlePortionChange}
          />
        ) : null}
      </Column>
      <Row style={styles.source}>
        <Text variant="caption" color="secondaryText" style={styles.credit}>
          {joinDetails(
            calculateItemWaterMl({food, grams}) > 0 ? t('details.isDrink') : null,
            formatCredit([food]) ?? t('amount.ownFood', {context: food.source}),
          )}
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
