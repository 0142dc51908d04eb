import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/ChipGroup';
import {ChoiceField} from '../../components/form/ChoiceField';
import {FieldRow} from '../../components/form/FieldRow';
import {NumberField} from '../../components/form/NumberField';
import {TextField} from '../../components/form/TextField';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import fieldBounds from '../../domain/fieldBounds.json';
import {convertProductDraft} from '../../domain/fuel/productDrafts';
import {getProductKind, isDissolved} from '../../domain/fuel/products';
import {FIXED_UNITS} from '../../domain/units';
import {formatNumber, joinDetails} from '../../i18n/format';

const BOUNDS = fieldBounds.FuelProduct;
// No macronutrient can exceed its bound at this weight.
const UNIT_WEIGHT_BOUNDS = {min: 1, max: BOUNDS.carbsG.max};

/** With `food`, the weight of a unit replaces its carbohydrate, which follows from it. */
export function ProductFields({control, product, food}) {
  const {t} = useTranslation('fuel');
  const draft = useWatch({control});
  const {field: exclusion} = useController({control, name: 'isExcluded'});

  const {carbsG} = convertProductDraft(draft, food);
  const getFieldProps = (name, unit = FIXED_UNITS.milligrams) => ({
    control,
    name,
    unit,
    label: t(`nutrients.${name}`),
    bounds: BOUNDS[name],
  });
  const validateContent = (sodiumMg, values) =>
    sodiumMg > 0 || convertProductDraft(values, food).carbsG !== 0 || t('products.noContent');

  return (
    <>
      {product ? (
        <SwitchRow
          title={t('products.isIncluded')}
          value={!exclusion.value}
          onChange={isIncluded => exclusion.onChange(!isIncluded)}
        />
      ) : null}
      <TextField
        control={control}
        name="name"
        label={t('products.name')}
        placeholder={t('products.namePlaceholder')}
        bounds={BOUNDS.name}
        isRequired={!product || Boolean(product.name)}
      />
      <ChoiceField
        as={ChipGroup}
        control={control}
        name="kind"
        label={t('products.kind')}
        options={BOUNDS.kind.values.map(value => ({value, label: t(`kinds.${value}.name`)}))}
        isRequired
      />
      <Text variant="label" color="secondaryText">
        {joinDetails(
          t(`kinds.${getProductKind(draft)}.perUnit`),
          food && t('amounts.carbs', {grams: formatNumber(carbsG)}),
        )}
      </Text>
      <FieldRow>
        {food ? (
          <NumberField
            control={control}
            name="unitGrams"
            label={t('products.weight')}
            unit={FIXED_UNITS.grams}
            bounds={UNIT_WEIGHT_BOUNDS}
            isRequired
          />
        ) : (
          <NumberField
            {...getFieldProps('carbsG', FIXED_UNITS.grams)}
            deps={['sodiumMg']}
            isRequired
          />
        )}
        <NumberField
          {...getFieldProps('sodiumMg')}
          validate={validateContent}
          isRequired={isDissolved(draft)}
        />
      </FieldRow>
      <FieldRow>
        <NumberField {...getFieldProps('potassiumMg')} />
        <NumberField {...getFieldProps('magnesiumMg')} />
      </FieldRow>
      <Text variant="caption" color="secondaryText">
        {t('products.saltHint')}
      </Text>
    </>
  );
}
