import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {Card} from '../../components/Card';
import {RideScheduleFields} from '../../components/rides/RideScheduleFields';
import {formatRideStart, getRideTitle} from '../../components/rides/rideText';
import {useToast} from '../../components/Toast';
import {useCreateEvent} from '../../data/hooks/events/useEventMutations';
import {useCreateRide} from '../../data/hooks/rides/useRideMutations';
import {useAllRides} from '../../data/hooks/rides/useRideRecords';
import {useNow, useToday} from '../../data/hooks/useClock';
import {createEventParts, DEFAULT_EVENT_SETUP} from '../../domain/events/eventParts';
import {countWeeklyRepeats} from '../../domain/rides/localTime';
import {createEditDraft, createNewDraft, createRepeatDraft} from '../../domain/rides/rideDrafts';
import {hasRideEnded} from '../../domain/rides/rideSchedule';
import {ConditionFields} from './ConditionFields';
import {EventFields} from './EventFields';
import {EventSetupFields} from './EventSetupFields';
import {FormatField} from './FormatField';
import {FormScreen} from './FormScreen';
import {RepeatFields} from './RepeatFields';
import {NameField, PriorityField, TypeField} from './RideFields';

/** Adds a ride or an event: a copy of `repeatedRide`, or createNewDraft with `draftOptions`. */
export function NewRideForm({repeatedRide, draftOptions}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const toast = useToast();
  const rides = useAllRides();
  const now = useNow();
  const today = useToday();
  const createRide = useCreateRide();
  const createEvent = useCreateEvent();
  // One id per form, so that a repeated submit cannot create a second ride.
  const [id] = useState(createUuid);
  const [draft] = useState(() =>
    repeatedRide
      ? createRepeatDraft(repeatedRide, now)
      : createNewDraft({rides, now, ...draftOptions}),
  );
  const form = useForm({
    defaultValues: {...draft, ...DEFAULT_EVENT_SETUP, format: null, repeatUntil: null},
  });
  const {control} = form;
  const [type, raceFormat, dateTime, plannedMin, repeatUntil] = useWatch({
    control,
    name: ['type', 'format', 'dateTime', 'plannedMin', 'repeatUntil'],
  });

  const format = type === 'race' ? raceFormat : null;
  const isPast = !repeatUntil && hasRideEnded({dateTime, plannedMin}, now);
  const count = countWeeklyRepeats(dateTime, repeatUntil) + 1;

  const saveEvent = async values => {
    const parts = createEventParts(values);
    const undo = await createEvent.mutateAsync({eventId: id, format, parts, values});
    if (repeatUntil) {
      navigation.goBack();
      toast.showUndo(t('events:form.added', {count}), undo);
    } else {
      navigation.replace('Event', {eventId: id});
    }
  };
  const saveRide = async values => {
    const fields = {...createEditDraft(values), repeatUntil};
    const undo = await createRide.mutateAsync({rideId: id, fields});
    if (isPast) {
      navigation.replace('LogResult', {rideId: id});
    } else {
      navigation.goBack();
      toast.showUndo(t('edit.added', {count, start: formatRideStart(values, today)}), undo);
    }
  };
  const rideSaveLabel = t(isPast ? 'edit.saveAndLog' : 'edit.save');

  return (
    <FormScreen
      form={form}
      title={t('edit.addTitle')}
      saveLabel={format ? t('events:form.save') : rideSaveLabel}
      onSave={format ? saveEvent : saveRide}>
      <TypeField control={control} />
      <Card>
        {type === 'race' ? <FormatField form={form} /> : null}
        <NameField control={control} placeholder={getRideTitle({type, format})} />
        {format ? (
          <EventFields form={form} format={format} />
        ) : (
          <RideScheduleFields control={control} />
        )}
      </Card>
      {format ? <EventSetupFields control={control} format={format} /> : null}
      {type === 'race' && !isPast ? <PriorityField control={control} /> : null}
      <ConditionFields control={control} isPrefilled={draft.tempC != null} isPast={isPast} />
      {isPast ? null : <RepeatFields control={control} />}
    </FormScreen>
  );
}
