import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {getRiderName} from '../../components/groups/groupText';
import {InviteSheet} from '../../components/groups/InviteSheet';
import {JoinCode} from '../../components/groups/JoinCode';
import {HeroCard} from '../../components/HeroCard';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useInvitations} from '../../data/hooks/groups/useGroupMutations';

export function GroupHero({group}) {
  const {t} = useTranslation('groups');
  const invitations = useInvitations(group.id);
  const [isInviting, setIsInviting] = useState(false);
  const owner = group.members.find(member => member.userId === group.ownerId) ?? {};

  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <Text variant="overline" color="secondaryText">
            {t('riderCount', {count: group.members.length})}
          </Text>
          <Text role="heading" variant="title">
            {group.name}
          </Text>
        </Column>
        {group.isOwner ? (
          <>
            <JoinCode code={group.code} />
            <Button icon={UserPlus} label={t('invite.title')} onPress={() => setIsInviting(true)} />
          </>
        ) : (
          <Text color="secondaryText">{t('details.ownerHint', {name: getRiderName(owner)})}</Text>
        )}
      </HeroCard>
      {isInviting ? (
        <InviteSheet group={group} {...invitations} onClose={() => setIsInviting(false)} />
      ) : null}
    </>
  );
}
