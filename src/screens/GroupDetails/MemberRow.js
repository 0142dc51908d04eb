import UserMinus from 'lucide-react-native/icons/user-minus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useHasLargeText} from '../../components/fontScale';
import {formatLastWorkout, getMemberLabel} from '../../components/groups/groupText';
import {MemberAvatar} from '../../components/groups/MemberAvatar';
import {MemberBandChip} from '../../components/groups/MemberBandChip';
import {MutationConfirmSheet} from '../../components/groups/MutationConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useRemoveMember} from '../../data/hooks/groups/useGroupMutations';
import {toLocalDate} from '../../domain/dates';
import {joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';

export function MemberRow({group, member, now}) {
  const {t} = useTranslation('groups');
  const removeMember = useRemoveMember(group.id, member.userId);
  const hasLargeText = useHasLargeText();
  const [isConfirming, setIsConfirming] = useState(false);

  const name = getMemberLabel(member);
  const workoutText = formatLastWorkout(member, toLocalDate(now));
  const roleText = member.userId === group.ownerId ? t('member.owner') : null;

  return (
    <Row gap="md">
      {hasLargeText ? null : <MemberAvatar member={member} now={now} />}
      <Column accessible isFlexible gap="xs">
        <Row isWrapping style={styles.heading}>
          <Text variant="rowTitle" style={styles.name}>
            {name}
          </Text>
          <MemberBandChip member={member} now={now} />
        </Row>
        <Text variant="caption" color="secondaryText">
          {joinDetails(roleText, t('member.lastWorkout', {workoutText}))}
        </Text>
      </Column>
      {group.isOwner && !member.isSelf ? (
        <IconButton
          icon={UserMinus}
          label={t('details.remove', {name})}
          onPress={() => setIsConfirming(true)}
        />
      ) : null}
      {isConfirming ? (
        <MutationConfirmSheet
          textKey="removeMember"
          name={name}
          mutation={removeMember}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {rowGap: SPACING.xs},
  name: {flexShrink: 1},
});
