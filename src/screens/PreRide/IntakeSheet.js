import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EditActions} from '../../components/food/EditActions';
import {FieldRow} from '../../components/form/FieldRow';
import {NumberField} from '../../components/form/NumberField';
import {getIntakeUnit} from '../../components/fuel/fuelAppearance';
import {getPackEntryName} from '../../components/fuel/fuelText';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {calculateShareIntake, completeIntake, INTAKE_BOUNDS} from '../../domain/fuel/packLog';

const EDITABLE_FIELDS = ['fluidMl', 'carbsG'];

/** Edits the logged `intake`, which starts from the whole `pack` if it is null. */
export function IntakeSheet({ride, pack, intake, onClose}) {
  const {t} = useTranslation('fuel');
  const units = useUnits();
  const updateRide = useUpdateRide();
  const {control, formState, handleSubmit} = useForm({
    defaultValues: intake ?? calculateShareIntake(pack, 'all'),
  });

  const handleSave = handleSubmit(values => {
    const packLog = {pack, intake: completeIntake(pack, values), entryName: getPackEntryName(ride)};
    updateRide.mutate({rideId: ride.id, fields: {}, packLog}, {onSuccess: onClose});
  });

  return (
    <Sheet
      title={t('intake.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<EditActions saveMutation={updateRide} onSave={handleSave} />}>
      <Text color="secondaryText">{t('intake.hint')}</Text>
      <FieldRow>
        {EDITABLE_FIELDS.map(name => (
          <NumberField
            key={name}
            control={control}
            name={name}
            label={t(`nutrients.${name}`)}
            unit={getIntakeUnit(name, units)}
            bounds={{...INTAKE_BOUNDS[name], min: 0}}
            isRequired
          />
        ))}
      </FieldRow>
    </Sheet>
  );
}
