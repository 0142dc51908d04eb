import {useNavigation} from '@react-navigation/native';
import {Controller, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EffortScale} from '../../components/EffortScale';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {pickDirtyValues} from '../../components/form/pickDirtyValues';
import {TextField} from '../../components/form/TextField';
import {getPackEntryName} from '../../components/fuel/fuelText';
import {RideHeadingCard} from '../../components/rides/RideHeadingCard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/Toast';
import {useRideFuel} from '../../data/hooks/fuel/useRideFuel';
import {useSaveResult} from '../../data/hooks/rides/useRideMutations';
import {useToday} from '../../data/hooks/useClock';
import fieldBounds from '../../domain/fieldBounds.json';
import {calculateShareIntake} from '../../domain/fuel/packLog';
import {createResultDraft} from '../../domain/rides/rideDrafts';
import {getRideDate, isRace} from '../../domain/rides/rides';
import {ActivityField} from './ActivityField';
import {CrampFields} from './CrampFields';
import {MeasurementFields} from './MeasurementFields';
import {PackField} from './PackField';
import {RaceFields} from './RaceFields';

export function ResultForm({ride}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const saveResult = useSaveResult();
  const {pack} = useRideFuel(ride);
  const {control, formState, handleSubmit, setValue} = useForm({
    defaultValues: {...createResultDraft(ride), activities: null, packShare: null},
  });
  const raceOutcome = useWatch({control, name: 'raceOutcome'});

  const hasStarted = raceOutcome !== 'dns';
  // Once logged, the pack is edited in the ride's summary.
  const canLogPack = hasStarted && Boolean(pack) && !ride.pack && getRideDate(ride) <= today;

  const handleSaved = undo => {
    navigation.goBack();
    toast.showUndo(t('result.saved'), undo);
  };
  const handleSave = handleSubmit(({activities, packShare, ...values}) => {
    const fields = {
      status: 'completed',
      // The preselected outcome is not dirty, but saving confirms it.
      raceOutcome: createResultDraft(ride).raceOutcome,
      ...pickDirtyValues(values, formState),
    };
    const packLog = canLogPack &&
      packShare && {
        pack,
        intake: calculateShareIntake(pack, packShare),
        entryName: getPackEntryName(ride),
      };
    return saveResult
      .mutateAsync({ride, fields, activities, packLog})
      .then(handleSaved, toast.showError);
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
      {isRace(ride) ? <RaceFields ride={ride} control={control} setValue={setValue} /> : null}
      {hasStarted ? <ActivityField control={control} ride={ride} /> : null}
      {hasStarted ? <MeasurementFields control={control} ride={ride} /> : null}
      {canLogPack ? <PackField control={control} pack={pack} /> : null}
      <Card>
        {hasStarted ? (
          <Controller
            control={control}
            name="effort"
            render={({field}) => <EffortScale value={field.value} onChange={field.onChange} />}
          />
        ) : null}
        {hasStarted ? <CrampFields control={control} ride={ride} /> : null}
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
