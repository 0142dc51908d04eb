import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {MutationConfirmSheet} from '../../components/groups/MutationConfirmSheet';
import {HeroCard} from '../../components/HeroCard';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {TintedIcon} from '../../components/TintedIcon';
import {useLeaveGroup} from '../../data/hooks/groups/useGroupMutations';
import {useGroupNames} from '../../data/hooks/groups/useGroups';
import {useIsOffline} from '../../data/hooks/useIsOffline';
import {useRefresh} from '../../data/hooks/useRefresh';

/** The Groups tab of a lapsed rider, who can only leave a group. */
export function LockedGroups() {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const {data: groups, error, refetch} = useGroupNames();
  const isOffline = useIsOffline();
  const refreshData = useRefresh();

  return (
    <Screen
      requiresConnection
      header={<TabHeader overline={t('list.overline')} title={t('tabs.Groups')} />}
      onRefresh={refreshData}>
      <HeroCard>
        <TintedIcon icon={Lock} />
        <Column gap="sm">
          <Text role="heading" variant="heading">
            {t('locked.title')}
          </Text>
          <Text color="secondaryText">{t('locked.message')}</Text>
        </Column>
        <Button label={t('locked.action')} onPress={() => navigation.navigate('Paywall')} />
      </HeroCard>
      {isOffline ? null : <ErrorBanner error={error} onRetry={refetch} />}
      {groups?.length > 0 ? (
        <CardList>
          {groups.map(group => (
            <LockedGroupRow key={group.id} group={group} />
          ))}
        </CardList>
      ) : null}
    </Screen>
  );
}

function LockedGroupRow({group}) {
  const {t} = useTranslation('groups');
  const leaveGroup = useLeaveGroup(group.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Users}
        color="secondaryText"
        title={group.name}
        trailing={
          <Button
            isCompact
            variant="secondary"
            label={t('locked.leave')}
            aria-label={t('locked.leaveNamed', {name: group.name})}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming ? (
        <MutationConfirmSheet
          textKey="leaveLocked"
          name={group.name}
          mutation={leaveGroup}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
