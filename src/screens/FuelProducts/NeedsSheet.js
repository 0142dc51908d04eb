import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EditActions} from '../../components/food/EditActions';
import {NumberField} from '../../components/form/NumberField';
import {pickDirtyValues} from '../../components/form/pickDirtyValues';
import {StepperField} from '../../components/form/StepperField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {useRiderProfile, useSaveProfile, useUnits} from '../../data/hooks/useRiderProfile';
import fieldBounds from '../../domain/fieldBounds.json';
import {getFuelNeeds} from '../../domain/fuel/ridePlan';
import {SWEAT_SODIUM_MG_PER_L} from '../../domain/rides/hydration';
import {formatQuantity} from '../../i18n/format';

const CARBS_STEP_G_PER_HOUR = 5;

export function NeedsSheet({onClose}) {
  const {t} = useTranslation('fuel');
  const units = useUnits();
  const saveProfile = useSaveProfile();
  const {sweatRateLph, isSweatRateMeasured, sodiumMgPerL, longRideCarbsGPerHour} =
    getFuelNeeds(useRiderProfile());
  const {control, formState, handleSubmit, setValue} = useForm({
    defaultValues: {
      sweatSodiumMgPerL: sodiumMgPerL,
      longRideCarbsGPerHour,
      measuredSweatRateLph: isSweatRateMeasured ? sweatRateLph : null,
    },
  });
  const values = useWatch({control});

  const changeValue = (name, value) =>
    setValue(name, value, {shouldDirty: true, shouldValidate: true});
  const handleSave = handleSubmit(fields =>
    saveProfile.mutate(pickDirtyValues(fields, formState), {onSuccess: onClose}),
  );

  return (
    <Sheet
      title={t('needs.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<EditActions saveMutation={saveProfile} onSave={handleSave} />}>
      <Column gap="sm">
        <NumberField
          control={control}
          name="sweatSodiumMgPerL"
          label={t('needs.sodium')}
          unit={units.milligramsPerLitre}
          bounds={fieldBounds.Profile.sweatSodiumMgPerL}
          isRequired
        />
        <SegmentedControl
          label={t('needs.saltiness.label')}
          options={Object.entries(SWEAT_SODIUM_MG_PER_L).map(([name, value]) => ({
            value,
            label: t(`needs.saltiness.${name}`),
          }))}
          value={values.sweatSodiumMgPerL}
          onChange={value => changeValue('sweatSodiumMgPerL', value)}
        />
        <Text variant="caption" color="secondaryText">
          {t('needs.sodiumHint')}
        </Text>
      </Column>
      <Column gap="sm">
        <StepperField
          control={control}
          name="longRideCarbsGPerHour"
          label={t('needs.carbs')}
          unit={units.gramsPerHour}
          bounds={fieldBounds.Profile.longRideCarbsGPerHour}
          step={CARBS_STEP_G_PER_HOUR}
          isRequired
        />
        <Text variant="caption" color="secondaryText">
          {t('needs.carbsHint')}
        </Text>
      </Column>
      <SwitchRow
        title={t('needs.isMeasured')}
        subtitle={t('needs.isMeasuredHint', {rate: formatQuantity(sweatRateLph, units.sweatRate)})}
        value={values.measuredSweatRateLph != null}
        onChange={isMeasured =>
          changeValue('measuredSweatRateLph', isMeasured ? sweatRateLph : null)
        }
      />
    </Sheet>
  );
}
