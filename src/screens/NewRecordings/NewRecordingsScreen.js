import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {HeroCard} from '../../components/HeroCard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {
  useAddRecordedRides,
  useDismissActivity,
} from '../../data/hooks/recordings/useRecordingMutations';
import {useOfferedActivities} from '../../data/hooks/recordings/useRecordings';
import {OfferCard} from './OfferCard';

/** Offers the recordings that match no ride as new rides. */
export function NewRecordingsScreen({navigation}) {
  const {t} = useTranslation('recordings');
  const toast = useToast();
  const activities = useOfferedActivities();
  const addRides = useAddRecordedRides();
  const dismissActivity = useDismissActivity();

  const handleAdd = addedActivities =>
    toast.offerUndo(
      addRides.mutateAsync(addedActivities),
      t('offers.added', {count: addedActivities.length}),
    );
  const handleDismiss = activity =>
    toast.offerUndo(dismissActivity.mutateAsync(activity), t('offers.dismissed'));

  const count = activities.length;
  return (
    <Screen
      header={<StackHeader title={t('offers.title')} onBack={navigation.goBack} />}
      footer={
        count > 1 ? (
          <Button label={t('offers.addAll', {count})} onPress={() => handleAdd(activities)} />
        ) : (
          <Button
            variant="secondary"
            label={t('offers.showRides')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Ride'})}
          />
        )
      }>
      <HeroCard>
        {count === 0 ? (
          <EmptyState
            icon={CircleCheck}
            title={t('offers.emptyTitle')}
            message={t('offers.emptyMessage')}
          />
        ) : (
          <>
            <Text role="heading" variant="heading">
              {t('offers.question', {count})}
            </Text>
            <Text color="secondaryText">{t('offers.explanation')}</Text>
          </>
        )}
      </HeroCard>
      {activities.map(activity => (
        <OfferCard
          key={activity.id}
          activity={activity}
          onAdd={() => handleAdd([activity])}
          onDismiss={() => handleDismiss(activity)}
        />
      ))}
    </Screen>
  );
}
