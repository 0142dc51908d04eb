import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ChoiceField} from '../../components/form/ChoiceField';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {pickDirtyValues} from '../../components/form/pickDirtyValues';
import {TextField} from '../../components/form/TextField';
import {RideHeadingCard} from '../../components/rides/RideHeadingCard';
import {RideScheduleFields} from '../../components/rides/RideScheduleFields';
import {formatRideStart} from '../../components/rides/rideText';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/Toast';
import {useCreateRide, useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import {useNow, useToday} from '../../data/hooks/useClock';
import fieldBounds from '../../domain/fieldBounds.json';
import {hasRideConditions, isScheduledByGroup} from '../../domain/rides/rides';
import {hasRideEnded} from '../../domain/rides/rideSchedule';
import {ConditionFields} from './ConditionFields';

const BOUNDS = fieldBounds.Ride;

/** `ride` is undefined for a new ride. */
export function RideForm({ride, draft}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const toast = useToast();
  const now = useNow();
  const today = useToday();
  const createRide = useCreateRide();
  const updateRide = useUpdateRide();
  // One id per form, so that a repeated submit cannot create a second ride.
  const [rideId] = useState(() => ride?.id ?? createUuid());
  const {control, formState, handleSubmit} = useForm({defaultValues: draft});
  const [type, dateTime, plannedMin] = useWatch({
    control,
    name: ['type', 'dateTime', 'plannedMin'],
  });

  const isPast = hasRideEnded({dateTime, plannedMin}, now);
  const needsResult = !ride && isPast;
  // "Add conditions" opens this form, so missing conditions come first, above the fold.
  const lacksConditions = Boolean(ride) && !hasRideConditions(draft);
  const conditionFields = (
    <ConditionFields control={control} isPrefilled={!ride && draft.tempC != null} isPast={isPast} />
  );

  const saveEdit = async values => {
    await updateRide.mutateAsync({rideId, fields: pickDirtyValues(values, formState)});
    navigation.goBack();
  };
  const saveNewRide = async values => {
    const undo = await createRide.mutateAsync({rideId, fields: values});
    if (needsResult) {
      navigation.replace('LogResult', {rideId});
      return;
    }
    navigation.goBack();
    toast.showUndo(t('edit.added', {start: formatRideStart(values, today)}), undo);
  };
  const saveRide = ride ? saveEdit : saveNewRide;
  const handleSave = handleSubmit(values => saveRide(values).catch(toast.showError));

  return (
    <Screen
      header={
        <StackHeader title={t(ride ? 'edit.title' : 'edit.addTitle')} onClose={navigation.goBack} />
      }
      footer={
        <Button
          label={t(needsResult ? 'edit.saveAndLog' : 'edit.save')}
          isLoading={formState.isSubmitting}
          onPress={handleSave}
        />
      }>
      {lacksConditions ? conditionFields : null}
      {ride && isScheduledByGroup(ride) ? (
        <RideHeadingCard ride={ride} today={today} note={t('edit.groupSchedule')} />
      ) : (
        <>
          <ChoiceField
            control={control}
            name="type"
            label={t('fields.type')}
            options={BOUNDS.type.values.map(value => ({value, label: t(`types.${value}`)}))}
            isLabelHidden
          />
          <Card>
            <TextField
              control={control}
              name="name"
              label={t('fields.name')}
              hint={t('fields.optional')}
              placeholder={t(`untitled.${type}`)}
              bounds={BOUNDS.name}
              returnKeyType="done"
            />
            <RideScheduleFields control={control} />
          </Card>
        </>
      )}
      {lacksConditions ? null : conditionFields}
      <DiscardGuard control={control} />
    </Screen>
  );
}
