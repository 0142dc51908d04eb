import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {MemberAvatar} from '../../components/groups/MemberAvatar';
import {Icon} from '../../components/Icon';
import {formatRideStart} from '../../components/rides/rideText';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useNow, useToday} from '../../data/hooks/useClock';
import {listUpcomingGroupRides} from '../../domain/groups/groupRides';
import {SPACING} from '../../theme';

const MAX_AVATAR_COUNT = 3;

export function CollapsedOverview({group, onExpand}) {
  const {t} = useTranslation('groups');
  const now = useNow();
  const today = useToday();
  const [nextRide] = listUpcomingGroupRides(group, now);

  const handlePress = () => {
    Keyboard.dismiss();
    onExpand();
  };

  return (
    <Card aria-label={t('overview.expand')} style={styles.card} onPress={handlePress}>
      <Row style={styles.avatars}>
        {group.members.slice(0, MAX_AVATAR_COUNT).map(member => (
          <MemberAvatar key={member.userId} member={member} now={now} size={32} />
        ))}
      </Row>
      <Column isFlexible>
        <Text variant="label" numberOfLines={1}>
          {t('riderCount', {count: group.members.length})}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {nextRide ? formatRideStart(nextRide, today) : t('rides.emptyTitle')}
        </Text>
      </Column>
      <Icon icon={ChevronDown} color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  avatars: {gap: 2},
});
