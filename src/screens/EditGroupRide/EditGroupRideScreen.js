import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {TextField} from '../../components/form/TextField';
import {MutationConfirmSheet} from '../../components/groups/MutationConfirmSheet';
import {RideScheduleFields} from '../../components/rides/RideScheduleFields';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useCancelGroupRide, useSaveGroupRide} from '../../data/hooks/groups/useGroupRideMutations';
import {useNow} from '../../data/hooks/useClock';
import fieldBounds from '../../domain/fieldBounds.json';
import {createScheduleDraft} from '../../domain/rides/rideDrafts';
import {hasRideStarted} from '../../domain/rides/rideSchedule';

/** `route.params.ride` is undefined for a new ride. */
export function EditGroupRideScreen({navigation, route}) {
  const {t} = useTranslation('groups');
  const {groupId, ride} = route.params;
  const now = useNow();
  const saveRide = useSaveGroupRide(groupId, ride?.id);
  const cancelRide = useCancelGroupRide(groupId, ride?.id);
  const [isCancelling, setIsCancelling] = useState(false);
  const {meetPoint = '', dateTime, plannedMin, intensity} = ride ?? createScheduleDraft(now);
  const {control, handleSubmit} = useForm({
    defaultValues: {meetPoint, dateTime, plannedMin, intensity},
  });

  const validateStart = value =>
    value === ride?.dateTime || !hasRideStarted({dateTime: value}, now) || t('rides.startInPast');
  // If the rider closed the form during a slow request, goBack would close the screen under it.
  const closeForm = () => navigation.isFocused() && navigation.goBack();
  // The footer shows a failure.
  const handleSave = handleSubmit(values => saveRide.mutateAsync(values).then(closeForm, () => {}));

  return (
    <Screen
      requiresConnection
      header={
        <StackHeader
          title={t(ride ? 'rides.edit' : 'rides.schedule')}
          onClose={navigation.goBack}
        />
      }
      footer={
        <>
          <ErrorBanner error={saveRide.error} />
          <Button
            label={t(ride ? 'rides.saveChanges' : 'rides.saveNew')}
            isLoading={saveRide.isPending}
            onPress={handleSave}
          />
        </>
      }>
      <Card>
        <TextField
          control={control}
          name="meetPoint"
          label={t('rides.meetPoint')}
          placeholder={t('rides.meetPointPlaceholder')}
          bounds={fieldBounds.GroupRideRequest.meetPoint}
          isRequired
          returnKeyType="done"
        />
        <RideScheduleFields control={control} validateStart={validateStart} />
      </Card>
      {ride ? (
        <Button variant="danger" label={t('rides.cancel')} onPress={() => setIsCancelling(true)} />
      ) : (
        <Text variant="caption" color="secondaryText" align="center">
          {t('rides.scheduleHint')}
        </Text>
      )}
      {isCancelling ? (
        <MutationConfirmSheet
          textKey="cancelRide"
          mutation={cancelRide}
          onSuccess={closeForm}
          onClose={() => setIsCancelling(false)}
        />
      ) : (
        <DiscardGuard control={control} />
      )}
    </Screen>
  );
}
