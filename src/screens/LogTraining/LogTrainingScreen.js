import moment from 'moment';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, CardList} from '../../components/Card';
import {ChipGroup} from '../../components/ChipGroup';
import {EffortScale} from '../../components/EffortScale';
import {ChoiceField} from '../../components/form/ChoiceField';
import {DateTimeRow} from '../../components/form/DateTimeRow';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {FieldFrame} from '../../components/form/FieldFrame';
import {StepperField} from '../../components/form/StepperField';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/Toast';
import {useLogTraining, useWorkout} from '../../data/hooks/training/useWorkout';
import {useNow, useToday} from '../../data/hooks/useClock';
import {toLocalDate} from '../../domain/dates';
import fieldBounds from '../../domain/fieldBounds.json';
import {ACTIVITIES} from '../../domain/training/loggedTraining';
import {FIXED_UNITS} from '../../domain/units';

const DEFAULT_VALUES = {activity: 'run', durationMin: 45};
const DURATION_STEP_MIN = 5;

/** Logs training by duration and effort. With a `workoutId`, it corrects that workout. */
export function LogTrainingScreen({navigation, route}) {
  const {t} = useTranslation('training');
  const toast = useToast();
  const today = useToday();
  const now = useNow();
  const workout = useWorkout(route.params?.workoutId);
  const logTraining = useLogTraining();
  const {date = today, activity, durationMin, effort = null} = workout ?? DEFAULT_VALUES;
  const {control, handleSubmit} = useForm({defaultValues: {date, activity, durationMin, effort}});
  const {field: effortField} = useController({control, name: 'effort'});
  const {field: dateField, fieldState: dateState} = useController({
    control,
    name: 'date',
    rules: {validate: value => value <= today || t('log.futureDate')},
  });

  const submitForm = handleSubmit(async fields => {
    await logTraining.mutateAsync({workoutId: workout?.id ?? logTraining.workoutId, fields});
    toast.showMessage(t('log.saved'));
    navigation.goBack();
  });
  // The banner shows a failed save.
  const handleSave = () => submitForm().catch(() => {});

  return (
    <Screen
      header={
        <StackHeader
          title={t(workout ? 'log.editTitle' : 'log.title')}
          onClose={navigation.goBack}
        />
      }
      footer={
        <>
          <ErrorBanner error={logTraining.error} />
          <Button
            label={t('actions.save')}
            isLoading={logTraining.isPending}
            onPress={handleSave}
          />
        </>
      }>
      {activity ? (
        <Card>
          <ChoiceField
            as={ChipGroup}
            control={control}
            name="activity"
            label={t('log.activity')}
            options={ACTIVITIES.map(value => ({value, label: t(`activity.${value}`)}))}
          />
        </Card>
      ) : null}
      <CardList>
        <FieldFrame error={dateState.error}>
          <DateTimeRow
            mode="date"
            label={t('log.date')}
            value={moment(`${dateField.value}T12:00`).toDate()}
            maximumDate={moment(now).endOf('day').toDate()}
            onChange={instant => dateField.onChange(toLocalDate(instant))}
          />
        </FieldFrame>
        <StepperField
          control={control}
          name="durationMin"
          label={t('log.duration')}
          unit={FIXED_UNITS.minutes}
          bounds={fieldBounds.PerformedWorkout.durationMin}
          step={DURATION_STEP_MIN}
          isRequired
        />
      </CardList>
      <Card>
        <EffortScale value={effortField.value} onChange={effortField.onChange} />
      </Card>
      <DiscardGuard control={control} />
    </Screen>
  );
}
