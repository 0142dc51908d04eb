import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {BlockedRiders} from '../../components/groups/BlockedRiders';
import {DisplayNameSheet} from '../../components/groups/DisplayNameSheet';
import {ListRow} from '../../components/ListRow';
import {ModelConsentSheet} from '../../components/ModelConsentSheet';
import {SwitchRow} from '../../components/SwitchRow';
import {useToast} from '../../components/Toast';
import {useBlockedRiders, useUnblockRider} from '../../data/hooks/groups/useChatMutations';
import {useSaveDisplayName} from '../../data/hooks/groups/useGroupMutations';
import {useDisplayName} from '../../data/hooks/groups/useGroups';
import {useModelConsent, useSaveModelConsent} from '../../data/hooks/useModelConsent';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {useModelConsentRequest} from '../hooks/useModelConsentRequest';

export function PrivacyCard() {
  const {t} = useTranslation('settings');
  const displayName = useDisplayName();
  const saveDisplayName = useSaveDisplayName();
  const blockedRiders = useBlockedRiders();
  const unblockRider = useUnblockRider();
  const requireEntitlement = useEntitlementGate();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <CardList>
        <ListRow
          icon={User}
          title={t('privacy.displayName')}
          subtitle={displayName || t('privacy.noDisplayName')}
          onPress={requireEntitlement(() => setIsEditingName(true))}
        />
        <ModelConsentRow />
      </CardList>
      <BlockedRiders riders={blockedRiders} unblockRider={unblockRider} />
      {isEditingName ? (
        <DisplayNameSheet
          initialName={displayName}
          saveName={saveDisplayName}
          onClose={() => setIsEditingName(false)}
        />
      ) : null}
    </>
  );
}

/** Withdraws consent at once; granting it first shows what is sent. */
function ModelConsentRow() {
  const {t} = useTranslation('settings');
  const toast = useToast();
  const isGranted = useModelConsent().data?.isGranted ?? false;
  const saveConsent = useSaveModelConsent();
  const {requestConsent, sheetProps} = useModelConsentRequest();

  const handleChange = async shouldGrant => {
    try {
      await (shouldGrant ? requestConsent() : saveConsent.mutateAsync(false));
    } catch (error) {
      if (error.code !== 'cancelled') {
        toast.showError(error);
      }
    }
  };

  return (
    <>
      <SwitchRow
        icon={Sparkles}
        color="sleep"
        title={t('privacy.modelConsent')}
        subtitle={t('privacy.modelConsentHint')}
        value={saveConsent.isPending ? saveConsent.variables : isGranted}
        onChange={handleChange}
      />
      {sheetProps ? <ModelConsentSheet {...sheetProps} /> : null}
    </>
  );
}
