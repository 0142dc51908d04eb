import {useNavigation} from '@react-navigation/native';
import {Controller, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EffortScale} from '../../components/EffortScale';
import {ChoiceField} from '../../components/form/ChoiceField';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {pickDirtyValues} from '../../components/form/pickDirtyValues';
import {TextField} from '../../components/form/TextField';
import {RideHeadingCard} from '../../components/rides/RideHeadingCard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/Toast';
import {useSaveResult} from '../../data/hooks/rides/useRideMutations';
import {useToday} from '../../data/hooks/useClock';
import fieldBounds from '../../domain/fieldBounds.json';
import {createResultDraft} from '../../domain/rides/rideDrafts';
import {getRideDate} from '../../domain/rides/rides';
import {ActivityField} from './ActivityField';
import {MeasurementFields} from './MeasurementFields';
import {RaceFields} from './RaceFields';

export function ResultForm({ride}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const saveResult = useSaveResult();
  const {control, formState, handleSubmit, setValue} = useForm({
    defaultValues: {...createResultDraft(ride), activity: null},
  });
  const raceOutcome = useWatch({control, name: 'raceOutcome'});

  const hasStarted = raceOutcome !== 'dns';
  const crampOptions = [
    {value: false, label: t('result.no')},
    {value: true, label: t('result.yes')},
  ];

  const handleSaved = undo => {
    navigation.goBack();
    toast.showUndo(t('result.saved'), undo);
  };
  const handleSave = handleSubmit(({activity, ...values}) => {
    const fields = {
      status: 'completed',
      // The preselected outcome is not dirty, but saving confirms it.
      raceOutcome: createResultDraft(ride).raceOutcome,
      ...pickDirtyValues(values, formState),
    };
    return saveResult.mutateAsync({ride, fields, activity}).then(handleSaved, toast.showError);
  });

  return (
    <Screen
      header={
        <StackHeader
          title={t(ride.status === 'completed' ? 'result.edit' : 'result.title')}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button label={t('result.save')} isLoading={formState.isSubmitting} onPress={handleSave} />
      }>
      <RideHeadingCard
        ride={ride}
        today={today}
        note={getRideDate(ride) > today ? t('result.futureRide') : null}
      />
      {ride.type === 'race' ? <RaceFields control={control} setValue={setValue} /> : null}
      {hasStarted ? <ActivityField control={control} ride={ride} /> : null}
      {hasStarted ? <MeasurementFields control={control} ride={ride} /> : null}
      <Card>
        {hasStarted ? (
          <Controller
            control={control}
            name="effort"
            render={({field}) => <EffortScale value={field.value} onChange={field.onChange} />}
          />
        ) : null}
        {hasStarted ? (
          <ChoiceField
            control={control}
            name="didCramp"
            label={t('fields.didCramp')}
            options={crampOptions}
          />
        ) : null}
        <TextField
          control={control}
          name="notes"
          label={t('fields.notes')}
          placeholder={t('result.notesPlaceholder')}
          bounds={fieldBounds.Ride.notes}
          multiline
        />
      </Card>
      <DiscardGuard control={control} />
    </Screen>
  );
}
