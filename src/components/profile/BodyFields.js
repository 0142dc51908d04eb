import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {getUnits} from '../../domain/units';
import {ChoiceField} from '../form/ChoiceField';
import {FieldRow} from '../form/FieldRow';
import {NumberField} from '../form/NumberField';
import {Column} from '../Stack';
import {FeetAndInchesField} from './FeetAndInchesField';

const BOUNDS = fieldBounds.Profile;

export function BodyFields({control}) {
  const {t} = useTranslation('profile');
  const units = getUnits(useWatch({control, name: 'unitSystem'}));
  const HeightField = units.system === 'imperial' ? FeetAndInchesField : NumberField;

  const getFieldProps = name => ({
    control,
    name,
    label: t(`fields.${name}`),
    bounds: BOUNDS[name],
    isRequired: true,
  });
  const getOptions = name =>
    BOUNDS[name].values.map(value => ({value, label: t(`${name}.${value}`)}));

  return (
    <Column gap="lg">
      <ChoiceField
        {...getFieldProps('unitSystem')}
        options={getOptions('unitSystem')}
        isLabelHidden
      />
      <FieldRow>
        <NumberField key={units.system} {...getFieldProps('weightKg')} unit={units.weight} />
        <NumberField {...getFieldProps('age')} />
      </FieldRow>
      <HeightField {...getFieldProps('heightCm')} unit={units.height} />
      <ChoiceField {...getFieldProps('sex')} hint={t('hints.sex')} options={getOptions('sex')} />
    </Column>
  );
}
