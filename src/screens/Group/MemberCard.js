import Dumbbell from 'lucide-react-native/icons/dumbbell';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {
  formatLastWorkout,
  formatMemberBand,
  getMemberLabel,
} from '../../components/groups/groupText';
import {MemberAvatar} from '../../components/groups/MemberAvatar';
import {MemberBandChip} from '../../components/groups/MemberBandChip';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {toLocalDate} from '../../domain/dates';
import {RADII, SPACING} from '../../theme';

export function MemberCard({member, now}) {
  const {t} = useTranslation('groups');
  const workoutText = formatLastWorkout(member, toLocalDate(now));
  const description = [
    getMemberLabel(member),
    formatMemberBand(member, now),
    t('member.lastWorkout', {workoutText}),
  ].join(', ');

  return (
    <Card accessible role="listitem" aria-label={description} style={styles.card}>
      <MemberAvatar member={member} now={now} size={48} />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {getMemberLabel(member)}
      </Text>
      <MemberBandChip member={member} now={now} />
      <Row gap="xs">
        <Icon icon={Dumbbell} color="secondaryText" size={12} />
        <Text variant="caption" color="secondaryText" style={styles.workout}>
          {workoutText}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: 98,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: RADII.row,
  },
  name: {maxWidth: 104},
  workout: {fontSize: 12},
});
