import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../components/form/FieldRow';
import {NumberField} from '../../components/form/NumberField';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import fieldBounds from '../../domain/fieldBounds.json';

export function SweatTestFields({control, isFluidRequired}) {
  const {t} = useTranslation('rides');
  const units = useUnits();

  const getFieldProps = name => ({
    control,
    name,
    label: t(`sweatTest.fields.${name}`),
    bounds: fieldBounds.Ride[name],
  });

  return (
    <>
      <Text color="secondaryText">{t('sweatTest.instructions')}</Text>
      <FieldRow>
        <NumberField {...getFieldProps('weightBeforeKg')} unit={units.weight} isRequired />
        <NumberField {...getFieldProps('weightAfterKg')} unit={units.weight} />
      </FieldRow>
      <NumberField
        {...getFieldProps('fluidDrunkMl')}
        unit={units.volume}
        isRequired={isFluidRequired}
      />
      <NumberField {...getFieldProps('sweatTestMin')} unit={units.minutes} isRequired />
    </>
  );
}
