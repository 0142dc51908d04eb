import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {pickDirtyValues} from '../../components/form/pickDirtyValues';
import {RideHeadingCard} from '../../components/rides/RideHeadingCard';
import {RideScheduleFields} from '../../components/rides/RideScheduleFields';
import {getRideTitle} from '../../components/rides/rideText';
import {useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import {useNow, useToday} from '../../data/hooks/useClock';
import {createEditDraft} from '../../domain/rides/rideDrafts';
import {hasRideConditions, isScheduledByGroup} from '../../domain/rides/rides';
import {hasRideEnded, hasRideStarted} from '../../domain/rides/rideSchedule';
import {ConditionFields} from './ConditionFields';
import {FormScreen} from './FormScreen';
import {NameField, PriorityField, TypeField} from './RideFields';

/** Edits `ride`. A part takes its type and priority from its event. */
export function RideForm({ride}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const now = useNow();
  const today = useToday();
  const updateRide = useUpdateRide();
  const [draft] = useState(() => createEditDraft(ride));
  const [confirmation, setConfirmation] = useState(null);
  const form = useForm({defaultValues: draft});
  const {control} = form;
  const [type, dateTime, plannedMin] = useWatch({
    control,
    name: ['type', 'dateTime', 'plannedMin'],
  });

  const isPast = hasRideEnded({dateTime, plannedMin}, now);
  // "Add conditions" opens this form, so missing conditions come first, visible without scrolling.
  const lacksConditions = !hasRideConditions(draft);
  const conditionFields = <ConditionFields control={control} isPast={isPast} />;

  const confirmReopening = () =>
    new Promise(resolve => setConfirmation({resolve})).finally(() => setConfirmation(null));
  const handleSave = async values => {
    const fields = pickDirtyValues(values, form.formState);
    const isReopened =
      ride.status === 'completed' && 'dateTime' in fields && !hasRideStarted(fields, now);
    if (!isReopened || (await confirmReopening())) {
      await updateRide.mutateAsync({rideId: ride.id, fields, isReopened});
      navigation.goBack();
    }
  };

  return (
    <FormScreen form={form} title={t('edit.title')} saveLabel={t('edit.save')} onSave={handleSave}>
      {lacksConditions ? conditionFields : null}
      {isScheduledByGroup(ride) ? (
        <RideHeadingCard ride={ride} today={today} note={t('edit.groupSchedule')} />
      ) : (
        <>
          {ride.eventId ? null : <TypeField control={control} />}
          <Card>
            <NameField control={control} placeholder={getRideTitle({...ride, type, name: null})} />
            <RideScheduleFields control={control} />
          </Card>
          {type === 'race' && !ride.eventId ? <PriorityField control={control} /> : null}
        </>
      )}
      {lacksConditions ? null : conditionFields}
      {confirmation ? (
        <ConfirmSheet
          title={t('edit.reopen.title')}
          message={t('edit.reopen.message')}
          confirmLabel={t('edit.reopen.confirm')}
          onConfirm={() => confirmation.resolve(true)}
          onClose={() => confirmation.resolve(false)}
        />
      ) : null}
    </FormScreen>
  );
}
