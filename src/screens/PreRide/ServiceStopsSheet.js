import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useFieldArray, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {StepperField} from '../../components/form/StepperField';
import {Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import fieldBounds from '../../domain/fieldBounds.json';
import {getTimeAfterStart} from '../../domain/fuel/dayFuel';
import {listServiceStops, STOP_STEP_MIN, suggestServiceStop} from '../../domain/fuel/serviceStops';
import {FIXED_UNITS} from '../../domain/units';
import {formatTime} from '../../i18n/format';

const MAX_STOP_COUNT = 12;

export function ServiceStopsSheet({ride, onClose}) {
  const {t} = useTranslation('fuel');
  const updateRide = useUpdateRide();
  const savedStops = listServiceStops(ride);
  // The sheet of a ride without stops opens with a suggested one.
  const initialStops = savedStops.length > 0 ? savedStops : [suggestServiceStop(ride)];
  const {control, formState, getValues, handleSubmit} = useForm({
    defaultValues: {stops: initialStops.map(minute => ({minute}))},
  });
  const {fields, append, remove} = useFieldArray({control, name: 'stops'});

  const getDraft = () => ({...ride, serviceStopsMin: getValues('stops').map(stop => stop.minute)});
  const handleSave = handleSubmit(() =>
    updateRide.mutate(
      {rideId: ride.id, fields: {serviceStopsMin: listServiceStops(getDraft())}},
      {onSuccess: onClose},
    ),
  );

  return (
    <Sheet
      title={t('stops.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={updateRide.error} />
          <Button label={t('stops.save')} isLoading={updateRide.isPending} onPress={handleSave} />
        </>
      }>
      <Text color="secondaryText">{t('stops.hint')}</Text>
      {fields.map(({id}, index) => (
        <StopField
          key={id}
          control={control}
          ride={ride}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_STOP_COUNT ? (
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label={t('stops.add')}
          onPress={() => append({minute: suggestServiceStop(getDraft())}, {shouldFocus: false})}
        />
      ) : null}
    </Sheet>
  );
}

function StopField({control, ride, index, onRemove}) {
  const {t} = useTranslation('fuel');
  const name = `stops.${index}.minute`;
  const minute = useWatch({control, name});

  const label = t('stops.label', {number: index + 1});
  const bounds = {...fieldBounds.Ride.serviceStopsMin, max: ride.plannedMin - 1};
  const isValid = minute >= bounds.min && minute <= bounds.max;

  return (
    <Column>
      <StepperField
        control={control}
        name={name}
        label={label}
        hint={isValid ? t('stops.time', {time: formatTime(getTimeAfterStart(ride, minute))}) : null}
        unit={FIXED_UNITS.minutes}
        bounds={bounds}
        step={STOP_STEP_MIN}
        isRequired
      />
      <Column align="flex-start">
        <Button
          variant="link"
          icon={Trash}
          label={t('stops.remove')}
          aria-label={`${t('stops.remove')} ${label}`}
          onPress={onRemove}
        />
      </Column>
    </Column>
  );
}
