import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BarFontScale, useFontScale} from '../../components/fontScale';
import {GroupNotFound} from '../../components/groups/GroupNotFound';
import {InviteSheet} from '../../components/groups/InviteSheet';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Column} from '../../components/Stack';
import {useInvitations} from '../../data/hooks/groups/useGroupMutations';
import {useGroup} from '../../data/hooks/groups/useGroups';
import {ChatComposer} from './ChatComposer';
import {ChatThread} from './ChatThread';
import {CollapsedOverview} from './CollapsedOverview';
import {GroupOverview} from './GroupOverview';

// Below this height, at the default text size, the overview would take the chat's whole height.
const MIN_EXPANDED_HEIGHT = 500;

export function GroupScreen({navigation, route}) {
  const {t} = useTranslation('groups');
  const {groupId} = route.params;
  const group = useGroup(groupId);
  const invitations = useInvitations(groupId);
  const fontScale = useFontScale();
  const [hasMinExpandedHeight, setHasMinExpandedHeight] = useState(true);
  const [isExpandedByRider, setIsExpandedByRider] = useState(null);
  const [isInviting, setIsInviting] = useState(false);

  if (!group) {
    return <GroupNotFound />;
  }

  const collapseOverview = () => setIsExpandedByRider(false);
  const openInviteSheet = () => setIsInviting(true);
  const handleLayout = ({nativeEvent}) =>
    setHasMinExpandedHeight(nativeEvent.layout.height >= MIN_EXPANDED_HEIGHT * fontScale);

  return (
    <Screen
      requiresConnection
      isScrollable={false}
      header={
        <StackHeader title={group.name} onBack={navigation.goBack}>
          <IconButton
            icon={Ellipsis}
            label={t('details.title')}
            onPress={() => navigation.navigate('GroupDetails', {groupId})}
          />
        </StackHeader>
      }
      footer={<ChatComposer groupId={groupId} onFocus={collapseOverview} />}>
      <Column isFlexible gap="sm" onLayout={handleLayout}>
        <BarFontScale>
          {(isExpandedByRider ?? hasMinExpandedHeight) ? (
            <GroupOverview group={group} onInvite={openInviteSheet} onCollapse={collapseOverview} />
          ) : (
            <CollapsedOverview group={group} onExpand={() => setIsExpandedByRider(true)} />
          )}
        </BarFontScale>
        <ChatThread group={group} onInvite={openInviteSheet} />
      </Column>
      {isInviting ? (
        <InviteSheet group={group} {...invitations} onClose={() => setIsInviting(false)} />
      ) : null}
    </Screen>
  );
}
