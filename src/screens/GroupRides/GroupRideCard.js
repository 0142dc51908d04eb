import {useNavigation} from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {AttendanceButtons} from '../../components/groups/AttendanceButtons';
import {formatRideEffort, getMemberLabel} from '../../components/groups/groupText';
import {HeroCard} from '../../components/HeroCard';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {formatRideStart} from '../../components/rides/rideText';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {getRideCopyId, listGoingMembers} from '../../domain/groups/groupRides';
import {useRideAnswer} from '../hooks/useRideAnswer';

export function GroupRideCard({group, ride, isNext}) {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const today = useToday();
  const rideAnswer = useRideAnswer(group.id, ride.id);
  const goingMembers = listGoingMembers(group, ride);
  const Container = isNext ? HeroCard : Card;

  return (
    <Container>
      <Row align="flex-start">
        <Column isFlexible gap="xs">
          <Text variant="overline" color="accentText">
            {formatRideStart(ride, today)}
          </Text>
          <Text role="heading" variant="heading">
            {ride.meetPoint}
          </Text>
          <Text color="secondaryText">{formatRideEffort(ride)}</Text>
        </Column>
        {group.isOwner ? (
          <IconButton
            icon={Pencil}
            label={t('rides.edit')}
            onPress={() => navigation.navigate('EditGroupRide', {groupId: group.id, ride})}
          />
        ) : null}
      </Row>
      <ListRow
        icon={Users}
        color="positive"
        title={t('rides.goingCount', {count: goingMembers.length})}
        subtitle={goingMembers.map(getMemberLabel).join(', ') || t('rides.nobodyGoing')}
      />
      <ListRow
        icon={Droplets}
        color="hydration"
        title={t('rides.plan')}
        subtitle={t('rides.planHint')}
        onPress={() => navigation.navigate('PreRide', {rideId: getRideCopyId(ride.id)})}
      />
      <AttendanceButtons attendance={ride.attendance} {...rideAnswer} />
    </Container>
  );
}
