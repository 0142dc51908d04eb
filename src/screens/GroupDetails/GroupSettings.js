import {useNavigation} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {DisplayNameSheet} from '../../components/groups/DisplayNameSheet';
import {MutationConfirmSheet} from '../../components/groups/MutationConfirmSheet';
import {NameSheet} from '../../components/groups/NameSheet';
import {ListRow} from '../../components/ListRow';
import {
  useDeleteGroup,
  useLeaveGroup,
  useRenameGroup,
  useSaveDisplayName,
} from '../../data/hooks/groups/useGroupMutations';
import {useDisplayName} from '../../data/hooks/groups/useGroups';
import fieldBounds from '../../domain/fieldBounds.json';

export function GroupSettings({group}) {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const displayName = useDisplayName();
  const saveDisplayName = useSaveDisplayName();
  const renameGroup = useRenameGroup(group.id);
  const leaveGroup = useLeaveGroup(group.id);
  const deleteGroup = useDeleteGroup(group.id);
  const [sheetName, setSheetName] = useState(null);

  const closeSheet = () => setSheetName(null);
  const exitProps = {name: group.name, onSuccess: () => navigation.popToTop(), onClose: closeSheet};

  return (
    <>
      <CardList>
        <ListRow
          icon={User}
          title={t('displayName.label')}
          subtitle={displayName}
          onPress={() => setSheetName('displayName')}
        />
        {group.isOwner ? (
          <ListRow
            icon={Pencil}
            title={t('details.rename')}
            onPress={() => setSheetName('rename')}
          />
        ) : null}
        {group.members.length > 1 ? (
          <ListRow
            icon={LogOut}
            color="danger"
            title={t('details.leave')}
            onPress={() => setSheetName('leave')}
          />
        ) : null}
        {group.isOwner ? (
          <ListRow
            icon={Trash}
            color="danger"
            title={t('details.delete')}
            onPress={() => setSheetName('delete')}
          />
        ) : null}
      </CardList>
      {sheetName === 'displayName' ? (
        <DisplayNameSheet
          initialName={displayName}
          saveName={saveDisplayName}
          onClose={closeSheet}
        />
      ) : null}
      {sheetName === 'rename' ? (
        <NameSheet
          title={t('details.rename')}
          label={t('create.label')}
          bounds={fieldBounds.GroupRequest.name}
          initialName={group.name}
          saveName={renameGroup}
          onClose={closeSheet}
        />
      ) : null}
      {sheetName === 'leave' ? (
        <MutationConfirmSheet
          textKey={group.isOwner ? 'leaveAsOwner' : 'leave'}
          mutation={leaveGroup}
          {...exitProps}
        />
      ) : null}
      {sheetName === 'delete' ? (
        <MutationConfirmSheet textKey="deleteGroup" mutation={deleteGroup} {...exitProps} />
      ) : null}
    </>
  );
}
