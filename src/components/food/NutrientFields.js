import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {isNutrientTooHigh} from '../../domain/food/foodDetails';
import {MACRO_NAMES} from '../../domain/food/nutrients';
import {FIXED_UNITS} from '../../domain/units';
import {FieldRow} from '../form/FieldRow';
import {NumberField} from '../form/NumberField';

/**
 * The `kcal` field, after the field in `children` if any, above the three macronutrient fields.
 * In a form with `servingGrams`, the values must be possible in that weight.
 */
export function NutrientFields({control, children}) {
  const {t} = useTranslation('food');

  const getFieldProps = name => ({
    control,
    name,
    label: t(`nutrients.${name}`),
    bounds: fieldBounds.FoodEntry[name],
    validate: (_value, values) =>
      !values.servingGrams ||
      !isNutrientTooHigh(values, name) ||
      t('details.tooHigh', {context: name}),
  });

  return (
    <>
      <FieldRow>
        {children}
        <NumberField {...getFieldProps('kcal')} unit={FIXED_UNITS.kcal} isRequired />
      </FieldRow>
      <FieldRow>
        {MACRO_NAMES.map(name => (
          <NumberField
            key={name}
            {...getFieldProps(name)}
            unit={FIXED_UNITS.grams}
            deps={MACRO_NAMES}
            placeholder="0"
          />
        ))}
      </FieldRow>
    </>
  );
}
