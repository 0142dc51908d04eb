import {useNavigation} from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {AttendanceButtons} from '../../components/groups/AttendanceButtons';
import {formatRideEffort} from '../../components/groups/groupText';
import {HeroCard} from '../../components/HeroCard';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {formatRideStart} from '../../components/rides/rideText';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {useRecords} from '../../data/hooks/useRecords';
import {findCurrentCopy} from '../../domain/groups/rideCopies';
import {useRideAnswer} from '../hooks/useRideAnswer';
import {AttendanceRows} from './AttendanceRows';

export function GroupRideCard({group, ride, isNext}) {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const today = useToday();
  const rideAnswer = useRideAnswer(group.id, ride.id);
  const copy = useRecords(snapshot => findCurrentCopy(snapshot, ride));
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
      <AttendanceRows group={group} ride={ride} />
      {copy ? (
        <ListRow
          icon={Droplets}
          color="hydration"
          title={t('rides.plan')}
          subtitle={t('rides.planHint')}
          onPress={() => navigation.navigate('PreRide', {rideId: copy.id})}
        />
      ) : null}
      <AttendanceButtons attendance={ride.attendance} {...rideAnswer} />
    </Container>
  );
}
