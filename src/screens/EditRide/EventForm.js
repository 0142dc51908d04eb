import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {Card} from '../../components/Card';
import {pickDirtyValues} from '../../components/form/pickDirtyValues';
import {getRideTitle} from '../../components/rides/rideText';
import {useToast} from '../../components/Toast';
import {useRepeatEvent, useUpdateEvent} from '../../data/hooks/events/useEventMutations';
import {useNow} from '../../data/hooks/useClock';
import {createEventDraft, createEventRepeatDraft} from '../../domain/events/eventDrafts';
import {hasEventEnded} from '../../domain/events/events';
import {countWeeklyRepeats} from '../../domain/rides/localTime';
import {hasRideConditions} from '../../domain/rides/rides';
import {ConditionFields} from './ConditionFields';
import {EventFields} from './EventFields';
import {FormScreen} from './FormScreen';
import {RepeatFields} from './RepeatFields';
import {NameField, PriorityField} from './RideFields';

/** Edits and moves `event` as a whole, or with `isRepeat` adds a copy of it. */
export function EventForm({event, isRepeat}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const toast = useToast();
  const now = useNow();
  const updateEvent = useUpdateEvent();
  const repeatEvent = useRepeatEvent();
  // One id per form, so that a repeated submit cannot create anything twice.
  const [newId] = useState(createUuid);
  const [draft] = useState(() =>
    isRepeat ? createEventRepeatDraft(event, now) : createEventDraft(event),
  );
  const form = useForm({defaultValues: draft});
  const {control} = form;

  const isPast = !isRepeat && hasEventEnded(event, now);
  // "Add conditions" opens this form, so missing conditions come first, visible without scrolling.
  const lacksConditions = !isRepeat && !isPast && !hasRideConditions(draft);
  const conditionFields = (
    <ConditionFields
      control={control}
      isPrefilled={isRepeat ? hasRideConditions(draft) : false}
      isPast={isPast}
    />
  );

  const saveEdit = async values => {
    const changedValues = pickDirtyValues(values, form.formState);
    const undo = await updateEvent.mutateAsync({
      eventId: event.id,
      idPrefix: newId,
      values: changedValues,
    });
    navigation.goBack();
    toast.showUndo(t('form.saved'), undo);
  };
  const saveRepeat = async values => {
    const undo = await repeatEvent.mutateAsync({eventId: event.id, copyId: newId, values});
    const count = countWeeklyRepeats(values.dateTime, values.repeatUntil) + 1;
    navigation.goBack();
    toast.showUndo(t('form.added', {count}), undo);
  };

  return (
    <FormScreen
      form={form}
      title={t(isRepeat ? 'form.repeatTitle' : 'form.editTitle')}
      saveLabel={t('form.save')}
      onSave={isRepeat ? saveRepeat : saveEdit}>
      {lacksConditions ? conditionFields : null}
      <Card>
        <NameField control={control} placeholder={getRideTitle({...event, name: null})} />
        <EventFields
          form={form}
          format={event.format}
          startHint={isRepeat ? null : t('form.moveHint')}
        />
      </Card>
      {isPast ? null : <PriorityField control={control} />}
      {lacksConditions ? null : conditionFields}
      {isRepeat ? <RepeatFields control={control} /> : null}
    </FormScreen>
  );
}
