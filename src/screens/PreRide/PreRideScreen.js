import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {RideNotFound} from '../../components/rides/RideNotFound';
import {getRideTitle} from '../../components/rides/rideText';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useRide} from '../../data/hooks/rides/useRideRecords';
import {useRefresh} from '../../data/hooks/useRefresh';
import {isScheduledByGroup} from '../../domain/rides/rides';
import {AttendanceCard} from './AttendanceCard';
import {RideActionsSheet} from './RideActionsSheet';
import {RidePlan} from './RidePlan';
import {RideSummary} from './RideSummary';
import {useRideActions} from './useRideActions';

/** One ride: its hydration plan until a result is logged, and its summary from then on. */
export function PreRideScreen({navigation, route}) {
  const {t} = useTranslation('rides');
  const ride = useRide(route.params.rideId);
  const actions = useRideActions(route.params.rideId);
  const refreshData = useRefresh();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!ride) {
    return <RideNotFound onBack={navigation.goBack} />;
  }

  const footerPropsByStatus = {
    planned: {label: t('result.title'), onPress: actions.logResult},
    completed: {label: t('result.edit'), onPress: actions.logResult, variant: 'secondary'},
    cancelled: {label: t('menu.restoreRide'), onPress: actions.restoreRide},
  };

  return (
    <Screen
      header={
        <StackHeader title={getRideTitle(ride)} onBack={navigation.goBack}>
          <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => setIsMenuOpen(true)} />
        </StackHeader>
      }
      footer={<Button {...footerPropsByStatus[ride.status]} />}
      onRefresh={refreshData}>
      {isScheduledByGroup(ride) ? <AttendanceCard ride={ride} /> : null}
      {ride.status === 'completed' ? <RideSummary ride={ride} /> : <RidePlan ride={ride} />}
      {isMenuOpen ? (
        <RideActionsSheet ride={ride} actions={actions} onClose={() => setIsMenuOpen(false)} />
      ) : null}
    </Screen>
  );
}
