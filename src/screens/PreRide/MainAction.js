import {useNavigation} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useNow, useToday} from '../../data/hooks/useClock';
import {hasRideStarted, isInForecastRange} from '../../domain/rides/rideSchedule';

/** The button that fits the ride's moment. `actions` is the result of useRideActions. */
export function MainAction({ride, isLocked, actions}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const now = useNow();
  const today = useToday();

  if (ride.status === 'completed') {
    return <Button variant="secondary" label={t('result.edit')} onPress={actions.logResult} />;
  }
  if (ride.status === 'cancelled') {
    return <Button label={t('menu.restoreRide')} onPress={actions.restoreRide} />;
  }
  if (hasRideStarted(ride, now)) {
    return <Button label={t('result.title')} onPress={actions.logResult} />;
  }
  if (isLocked) {
    return <Button label={t('risk.unlock')} onPress={() => navigation.navigate('Paywall')} />;
  }
  if (!actions.sharePackList) {
    return <Button label={t('risk.addConditions')} onPress={actions.editRide} />;
  }
  // Without a forecast the pack list is provisional.
  return isInForecastRange(ride, today) ? (
    <Button icon={Share} label={t('menu.sharePackList')} onPress={actions.sharePackList} />
  ) : (
    <Button variant="secondary" label={t('risk.adjust')} onPress={actions.editRide} />
  );
}
