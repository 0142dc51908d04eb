import {useNavigation} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {describeSyncStatus} from '../../components/sync/describeSyncStatus';
import {useSession} from '../../data/hooks/useSession';
import {useHasUnsentChanges, useSyncStatus} from '../../data/hooks/useSyncStatus';

export function AccountCard() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {icon, color, title} = describeSyncStatus(useSyncStatus());
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <CardList>
        <ListRow
          icon={icon}
          color={color}
          title={t('sync.title')}
          subtitle={title}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow
          icon={Share}
          title={t('export.title')}
          subtitle={t('export.hint')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon={LogOut}
          color="secondaryText"
          title={t('actions.signOut')}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon={Trash}
          color="danger"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </CardList>
      {isConfirming ? <SignOutSheet onClose={() => setIsConfirming(false)} /> : null}
    </>
  );
}

function SignOutSheet({onClose}) {
  const {t} = useTranslation('settings');
  const {signOut} = useSession();
  const state = useHasUnsentChanges() ? 'unsent' : 'synced';
  return (
    <ConfirmSheet
      title={t(`signOut.${state}.title`)}
      message={t(`signOut.${state}.message`)}
      confirmLabel={t(`signOut.${state}.action`)}
      cancelLabel={t('signOut.cancel')}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
