import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {convertToPer100g, MACRO_NAMES, PER_100G_FIELDS} from '../../domain/food/nutrients';
import {FIXED_UNITS} from '../../domain/units';
import {FieldRow} from '../form/FieldRow';
import {NumberField} from '../form/NumberField';

/**
 * The `kcal` field, after the field in `children` if any, above the three macronutrient fields.
 * In a form with `servingGrams`, each value must be possible in that weight.
 */
export function NutrientFields({control, children}) {
  const {t} = useTranslation('food');

  const getFieldProps = name => ({
    control,
    name,
    label: t(`nutrients.${name}`),
    bounds: fieldBounds.FoodEntry[name],
    validate(_value, values) {
      const field = PER_100G_FIELDS[name];
      const isPossible =
        !values.servingGrams ||
        convertToPer100g(values, values.servingGrams)[field] <= fieldBounds.FoodEntry[field].max;
      return isPossible || t('details.tooHigh', {context: name});
    },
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
            placeholder="0"
          />
        ))}
      </FieldRow>
    </>
  );
}
