import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {GroupNotFound} from '../../components/groups/GroupNotFound';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useGroup} from '../../data/hooks/groups/useGroups';
import {useNow} from '../../data/hooks/useClock';
import {useRefresh} from '../../data/hooks/useRefresh';
import {listUpcomingGroupRides} from '../../domain/groups/groupRides';
import {GroupRideCard} from './GroupRideCard';

export function GroupRidesScreen({navigation, route}) {
  const {t} = useTranslation('groups');
  const group = useGroup(route.params.groupId);
  const now = useNow();
  const refreshData = useRefresh();

  if (!group) {
    return <GroupNotFound />;
  }

  const rides = listUpcomingGroupRides(group, now);
  const scheduleRide = () => navigation.navigate('EditGroupRide', {groupId: group.id});

  return (
    <Screen
      requiresConnection
      header={<StackHeader title={t('rides.title')} onBack={navigation.goBack} />}
      footer={
        group.isOwner ? (
          <Button icon={CalendarPlus} label={t('rides.schedule')} onPress={scheduleRide} />
        ) : null
      }
      onRefresh={refreshData}>
      {rides.map((ride, index) => (
        <GroupRideCard key={ride.id} group={group} ride={ride} isNext={index === 0} />
      ))}
      {rides.length === 0 ? (
        <EmptyState
          icon={CalendarDays}
          title={t('rides.emptyTitle')}
          message={t(group.isOwner ? 'rides.scheduleHint' : 'rides.emptyMessage')}
        />
      ) : (
        <Text variant="caption" color="secondaryText" align="center">
          {t('rides.answerHint')}
        </Text>
      )}
    </Screen>
  );
}
