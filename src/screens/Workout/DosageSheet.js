import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {StepperField} from '../../components/form/StepperField';
import {Sheet} from '../../components/Sheet';
import {getLengthField} from '../../components/strength/lengthField';
import {Text} from '../../components/Text';
import {getExerciseName} from '../../components/training/trainingText';
import {useUpdateWorkout} from '../../data/hooks/training/useWorkout';
import fieldBounds from '../../domain/fieldBounds.json';
import {updateExercise} from '../../domain/training/exerciseEdits';
import {FIXED_UNITS} from '../../domain/units';

const REST_STEP_SEC = 15;

/** Changes an exercise's sets, set length and rest, as they are before any lighter version. */
export function DosageSheet({workout, exercise, onClose}) {
  const {t} = useTranslation('training');
  const updateWorkout = useUpdateWorkout(workout.id);
  const lengthField = getLengthField(exercise.exerciseId);
  const storedExercise = workout.exercises.find(({key}) => key === exercise.key) ?? exercise;
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {
      sets: storedExercise.sets,
      [lengthField.name]: storedExercise[lengthField.name],
      restSec: storedExercise.restSec,
    },
  });
  const fields = [
    {name: 'sets', label: t('stats.sets'), step: 1},
    lengthField,
    {name: 'restSec', label: t('edit.rest'), step: REST_STEP_SEC},
  ];

  const handleSave = handleSubmit(values =>
    updateWorkout.mutate(
      {exercises: updateExercise(workout, exercise.key, values)},
      {onSuccess: onClose},
    ),
  );

  return (
    <Sheet
      title={getExerciseName(exercise.exerciseId)}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={updateWorkout.error} />
          <Button
            label={t('actions.save')}
            isLoading={updateWorkout.isPending}
            onPress={handleSave}
          />
        </>
      }>
      {workout.isLighter ? <Text color="secondaryText">{t('edit.lighterNote')}</Text> : null}
      {fields.map(field => (
        <StepperField
          key={field.name}
          control={control}
          unit={FIXED_UNITS.count}
          bounds={fieldBounds.Exercise[field.name]}
          isRequired
          {...field}
        />
      ))}
    </Sheet>
  );
}
