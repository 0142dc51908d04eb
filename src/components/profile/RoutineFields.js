import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {getUnits} from '../../domain/units';
import {formatQuantity} from '../../i18n/format';
import {ChipGroup} from '../ChipGroup';
import {ChoiceField} from '../form/ChoiceField';
import {NumberField} from '../form/NumberField';
import {NumberScale} from '../NumberScale';
import {Column} from '../Stack';
import {Text} from '../Text';

const BOUNDS = fieldBounds.Profile;
export const SWEAT_RATE_PRESETS_LPH = {unknown: 1, light: 0.6, heavy: 1.6};

/** The number of training days is omitted for a rider whose `weekdayKinds` replace it. */
export function RoutineFields({control, setValue}) {
  const {t} = useTranslation('profile');
  const [unitSystem, sweatRateLph, weekdayKinds] = useWatch({
    control,
    name: ['unitSystem', 'sweatRateLph', 'weekdayKinds'],
  });

  const unit = getUnits(unitSystem).sweatRate;
  const {min, max} = BOUNDS.trainDaysPerWeek;
  const dayOptions = Array.from({length: max - min + 1}, (_, index) => ({
    value: min + index,
    label: t('daysPerWeek', {count: min + index}),
  }));
  const presetOptions = Object.entries(SWEAT_RATE_PRESETS_LPH).map(([preset, value]) => ({
    value,
    label: t(`sweatRate.${preset}`),
  }));

  return (
    <Column gap="xl">
      {weekdayKinds ? null : (
        <ChoiceField
          as={NumberScale}
          control={control}
          name="trainDaysPerWeek"
          label={t('fields.trainDaysPerWeek')}
          options={dayOptions}
          isRequired
        />
      )}
      <Column gap="sm">
        <NumberField
          control={control}
          name="sweatRateLph"
          label={t('fields.sweatRateLph')}
          unit={unit}
          bounds={BOUNDS.sweatRateLph}
          isRequired
        />
        <ChipGroup
          label={t('sweatRate.presets')}
          options={presetOptions}
          value={sweatRateLph}
          onChange={value =>
            setValue('sweatRateLph', value, {shouldDirty: true, shouldValidate: true})
          }
        />
        <Text variant="caption" color="secondaryText">
          {t('hints.sweatRate', {rate: formatQuantity(SWEAT_RATE_PRESETS_LPH.unknown, unit)})}
        </Text>
      </Column>
    </Column>
  );
}
