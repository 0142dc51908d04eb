import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {useGroups} from '../../data/hooks/groups/useGroups';
import {useEntitlement} from '../../data/hooks/useEntitlement';
import {useIsOffline} from '../../data/hooks/useIsOffline';
import {useRefresh} from '../../data/hooks/useRefresh';
import {getErrorMessage} from '../../i18n';
import {CreateGroupSheet, JoinGroupSheet} from './AddGroupSheets';
import {CrewStatusHero} from './CrewStatusHero';
import {GroupCard} from './GroupCard';
import {GroupsIntroduction} from './GroupsIntroduction';
import {LockedGroups} from './LockedGroups';

/** The route param `code`, from an invitation's link, opens Join with that code. */
export function GroupsScreen({navigation, route}) {
  const {t} = useTranslation('groups');
  const {isEntitled} = useEntitlement();
  const {data: groups, error, isPending, refetch} = useGroups();
  const isOffline = useIsOffline();
  const refreshData = useRefresh();
  const [sheetName, setSheetName] = useState(null);

  if (!isEntitled) {
    return <LockedGroups />;
  }

  const linkedCode = route.params?.code?.toString();
  const visibleSheetName = linkedCode ? 'join' : sheetName;
  const openCreateSheet = () => setSheetName('create');
  const openJoinSheet = () => setSheetName('join');
  const closeSheet = () => {
    setSheetName(null);
    navigation.setParams({code: undefined});
  };
  const openGroup = group => {
    closeSheet();
    navigation.navigate('Group', {groupId: group.id});
  };

  return (
    <Screen
      requiresConnection
      onRefresh={refreshData}
      header={
        <TabHeader overline={t('list.overline')} title={t('tabs.Groups')}>
          <Button isCompact variant="secondary" label={t('join.open')} onPress={openJoinSheet} />
          <IconButton isPrimary icon={Plus} label={t('create.open')} onPress={openCreateSheet} />
        </TabHeader>
      }>
      {groups && !isOffline ? <ErrorBanner error={error} onRetry={refetch} /> : null}
      {error && !groups ? (
        <EmptyState icon={CloudOff} title={t('list.loadFailed')} message={getErrorMessage(error)}>
          <Button label={t('actions.retry')} onPress={() => refetch()} />
        </EmptyState>
      ) : null}
      {isPending ? <Skeleton height={150} count={3} /> : null}
      {groups?.length === 0 ? (
        <GroupsIntroduction onCreate={openCreateSheet} onJoin={openJoinSheet} />
      ) : null}
      {groups?.length > 0 ? <CrewStatusHero groups={groups} /> : null}
      {groups?.map(group => (
        <GroupCard key={group.id} group={group} onPress={() => openGroup(group)} />
      ))}
      {visibleSheetName === 'create' ? (
        <CreateGroupSheet onAdded={openGroup} onClose={closeSheet} />
      ) : null}
      {visibleSheetName === 'join' ? (
        <JoinGroupSheet
          key={linkedCode}
          initialValue={linkedCode}
          onAdded={openGroup}
          onClose={closeSheet}
        />
      ) : null}
    </Screen>
  );
}
