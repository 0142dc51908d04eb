import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {RideChangeSummary} from '../../components/groups/RideChangeSummary';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useRideNotices} from '../../data/hooks/groups/useRideNotices';
import {useToday} from '../../data/hooks/useClock';
import {useRecords} from '../../data/hooks/useRecords';
import {findScheduledCopy} from '../../domain/groups/rideCopies';
import {SPACING} from '../../theme';

/** A card for each moved or cancelled group ride that the rider was going on. */
export function RideNotices() {
  const {notices, dismissNotice} = useRideNotices();
  return notices.map(notice => (
    <RideNoticeCard key={notice.id} notice={notice} onDismiss={() => dismissNotice(notice)} />
  ));
}

function RideNoticeCard({notice, onDismiss}) {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const today = useToday();
  const copy = useRecords(snapshot => findScheduledCopy(snapshot, notice.rideId));

  const title = t('rideChange.notice', {context: notice.kind, name: notice.groupName});
  useAnnouncement(title);
  const openRide = () =>
    copy ? navigation.navigate('PreRide', {rideId: copy.id}) : navigation.navigate('Groups');

  return (
    <Card role="alert" style={styles.card}>
      <Touchable style={styles.summary} onPress={openRide}>
        <RideChangeSummary change={notice} title={title} today={today} />
      </Touchable>
      <IconButton icon={X} label={t('rideChange.dismiss', {title})} onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md},
  summary: {flex: 1},
});
