import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {GroupNotFound} from '../../components/groups/GroupNotFound';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {useNow} from '../../data/hooks/useClock';
import {useGroup} from '../../data/hooks/useGroups';
import {useRefresh} from '../../data/hooks/useRefresh';
import {BlockedRiders} from './BlockedRiders';
import {GroupHero} from './GroupHero';
import {GroupSettings} from './GroupSettings';
import {MemberRow} from './MemberRow';

export function GroupDetailsScreen({navigation, route}) {
  const {t} = useTranslation('groups');
  const now = useNow();
  const refreshData = useRefresh();
  const group = useGroup(route.params.groupId);

  if (!group) {
    return <GroupNotFound />;
  }

  return (
    <Screen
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
      <BlockedRiders />
      <SectionTitle>{t('details.settings')}</SectionTitle>
      <GroupSettings group={group} />
    </Screen>
  );
}
