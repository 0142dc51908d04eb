import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useNow, useToday} from '../../data/hooks/useClock';
import {countDaysBetween} from '../../domain/dates';
import {getRideDate} from '../../domain/rides/rides';
import {hasRideStarted} from '../../domain/rides/rideSchedule';

// Further ahead there is no forecast, so the pack list is provisional.
const PACKING_DAY_COUNT = 7;

/** The button that fits the ride's moment. `actions` is the result of useRideActions. */
export function MainAction({ride, actions}) {
  const {t} = useTranslation('rides');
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
  if (actions.sharePackList && countDaysBetween(today, getRideDate(ride)) <= PACKING_DAY_COUNT) {
    return <Button icon={Share} label={t('menu.sharePackList')} onPress={actions.sharePackList} />;
  }
  return <Button variant="secondary" label={t('risk.adjust')} onPress={actions.editRide} />;
}
