import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {BlockedRiders} from '../../components/groups/BlockedRiders';
import {GroupNotFound} from '../../components/groups/GroupNotFound';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {useBlockedRiders, useUnblockRider} from '../../data/hooks/groups/useChatMutations';
import {useGroup} from '../../data/hooks/groups/useGroups';
import {useNow} from '../../data/hooks/useClock';
import {useRefresh} from '../../data/hooks/useRefresh';
import {GroupHero} from './GroupHero';
import {GroupSettings} from './GroupSettings';
import {MemberRow} from './MemberRow';

export function GroupDetailsScreen({navigation, route}) {
  const {t} = useTranslation('groups');
  const blockedRiders = useBlockedRiders();
  const unblockRider = useUnblockRider();
  const now = useNow();
  const refreshData = useRefresh();
  const group = useGroup(route.params.groupId);

  if (!group) {
    return <GroupNotFound />;
  }

  return (
    <Screen
      requiresConnection
      header={<StackHeader title={t('details.title')} onBack={navigation.goBack} />}
      onRefresh={refreshData}>
      <GroupHero group={group} />
      <SectionTitle>{t('details.members')}</SectionTitle>
      <CardList>
        {group.members.map(member => (
          <MemberRow key={member.userId} group={group} member={member} now={now} />
        ))}
      </CardList>
      <Text variant="caption" color="secondaryText" align="center">
        {t('privacy')}
      </Text>
      <BlockedRiders riders={blockedRiders} unblockRider={unblockRider} />
      <SectionTitle>{t('details.settings')}</SectionTitle>
      <GroupSettings group={group} />
    </Screen>
  );
}
