import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import {useNow} from '../../data/hooks/useClock';
import {useRefresh} from '../../data/hooks/useRefresh';
import {listUpcomingGroupRides} from '../../domain/groups/groupRides';
import {SPACING} from '../../theme';
import {MemberCard} from './MemberCard';
import {NextGroupRideHero} from './NextGroupRideHero';

/** The members' statuses, the next ride and the owner's actions, above the chat. */
export function GroupOverview({group, onInvite, onCollapse}) {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const now = useNow();
  const refreshProps = usePullToRefresh(useRefresh());

  const rides = listUpcomingGroupRides(group, now);
  const openRides = () => navigation.navigate('GroupRides', {groupId: group.id});
  const scheduleRide = () => navigation.navigate('EditGroupRide', {groupId: group.id});
  const mainAction = group.isOwner
    ? {icon: CalendarPlus, label: t('rides.schedule'), onPress: scheduleRide}
    : {icon: CalendarDays, label: t('rides.title'), onPress: openRides};

  return (
    <View style={styles.overview}>
      <ScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <FlatList
          horizontal
          role="list"
          showsHorizontalScrollIndicator={false}
          data={group.members}
          keyExtractor={member => member.userId}
          renderItem={({item}) => <MemberCard member={item} now={now} />}
          CellRendererComponent={GrowingCell}
          windowSize={5}
          contentContainerStyle={styles.members}
        />
        <Column gap="sm" style={styles.rides}>
          {rides.length > 0 ? (
            <NextGroupRideHero group={group} rides={rides} onOpen={openRides} />
          ) : null}
          <Row>
            <Button isCompact variant="secondary" style={styles.mainAction} {...mainAction} />
            {group.isOwner ? (
              <IconButton icon={UserPlus} label={t('invite.title')} onPress={onInvite} />
            ) : null}
            <IconButton icon={ChevronUp} label={t('overview.collapse')} onPress={onCollapse} />
          </Row>
        </Column>
      </ScrollView>
    </View>
  );
}

/** Lets the cards of a small group fill the width. */
function GrowingCell({style, onLayout, children}) {
  return (
    <View style={[style, styles.cell]} onLayout={onLayout}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {flexShrink: 1},
  cell: {flexGrow: 1},
  members: {flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  rides: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
  mainAction: {flex: 1},
});
