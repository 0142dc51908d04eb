import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {RestWarning} from '../../components/readiness/RestWarning';
import {RideNotFound} from '../../components/rides/RideNotFound';
import {getRideTitle} from '../../components/rides/rideText';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useRideFuel} from '../../data/hooks/fuel/useRideFuel';
import {useRestAdvice} from '../../data/hooks/readiness/useRestAdvice';
import {useRide} from '../../data/hooks/rides/useRideRecords';
import {useRefresh} from '../../data/hooks/useRefresh';
import {isScheduledByGroup} from '../../domain/rides/rides';
import {AttendanceCard} from './AttendanceCard';
import {MainAction} from './MainAction';
import {RideActionsSheet} from './RideActionsSheet';
import {RidePlan} from './RidePlan';
import {RideSummary} from './RideSummary';
import {useRideActions} from './useRideActions';

/** One ride: its plan until a result is logged, and its summary from then on. */
export function PreRideScreen({navigation, route}) {
  const ride = useRide(route.params.rideId);
  return ride ? (
    <RideDetails ride={ride} onBack={navigation.goBack} />
  ) : (
    <RideNotFound onBack={navigation.goBack} />
  );
}

function RideDetails({ride, onBack}) {
  const {t} = useTranslation('rides');
  const fuel = useRideFuel(ride);
  const actions = useRideActions(ride, fuel);
  const restAdvice = useRestAdvice(ride);
  const refreshData = useRefresh();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen
      header={
        <StackHeader title={getRideTitle(ride)} onBack={onBack}>
          <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => setIsMenuOpen(true)} />
        </StackHeader>
      }
      footer={<MainAction ride={ride} isLocked={fuel.isLocked} actions={actions} />}
      onRefresh={refreshData}>
      {restAdvice ? <RestWarning {...restAdvice} /> : null}
      {isScheduledByGroup(ride) ? <AttendanceCard ride={ride} /> : null}
      {ride.status === 'completed' ? (
        <RideSummary ride={ride} pack={fuel.pack} />
      ) : (
        <RidePlan ride={ride} fuel={fuel} />
      )}
      {isMenuOpen ? (
        <RideActionsSheet ride={ride} actions={actions} onClose={() => setIsMenuOpen(false)} />
      ) : null}
    </Screen>
  );
}
