import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {ErrorBanner} from '../Banner';
import {Button} from '../Button';
import {ChipGroup} from '../ChipGroup';
import {NumberField} from '../form/NumberField';
import {formatFluidVolume} from '../fuel/fuelText';
import {Sheet} from '../Sheet';
import {Text} from '../Text';

/** The usual bladder sizes, in each system's volume unit. */
const PRESET_SIZES = {metric: [1500, 2000, 3000], imperial: [50, 70, 100]};

/** `saveProfile` is the mutation of useSaveProfile. */
export function PackSizeSheet({packSizeMl = null, units, saveProfile, onClose}) {
  const {t} = useTranslation('rides');
  const {control, formState, handleSubmit, setValue} = useForm({defaultValues: {packSizeMl}});
  const selectedSizeMl = useWatch({control, name: 'packSizeMl'});

  const presets = PRESET_SIZES[units.system].map(units.volume.toMetric);
  const handleSave = handleSubmit(values => saveProfile.mutate(values, {onSuccess: onClose}));

  return (
    <Sheet
      title={t('pack.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={saveProfile.error} />
          <Button label={t('pack.save')} isLoading={saveProfile.isPending} onPress={handleSave} />
        </>
      }>
      <Text color="secondaryText">{t('pack.hint')}</Text>
      <NumberField
        control={control}
        name="packSizeMl"
        label={t('pack.size')}
        unit={units.volume}
        bounds={fieldBounds.Profile.packSizeMl}
        isRequired
      />
      <ChipGroup
        label={t('pack.presets')}
        options={presets.map(value => ({value, label: formatFluidVolume(value, units)}))}
        value={selectedSizeMl}
        onChange={value => setValue('packSizeMl', value, {shouldDirty: true, shouldValidate: true})}
      />
    </Sheet>
  );
}
