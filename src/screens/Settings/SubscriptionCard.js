import {useNavigation} from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ExternalLinkRow} from '../../components/settings/ExternalLinkRow';
import {Spinner} from '../../components/Spinner';
import {Column} from '../../components/Stack';
import {useToast} from '../../components/Toast';
import {useRestorePurchase} from '../../data/hooks/account/useBilling';
import {useEntitlement} from '../../data/hooks/useEntitlement';
import {useServices} from '../../data/hooks/useServices';
import {formatDate} from '../../i18n/format';

const STATE_APPEARANCE = {
  trial: {icon: Hourglass, color: 'accentText'},
  active: {icon: BadgeCheck, color: 'positive'},
  expired: {icon: Lock, color: 'warning'},
};

export function SubscriptionCard() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const toast = useToast();
  const {config, links} = useServices();
  const {entitlement, isEntitled} = useEntitlement();
  const restorePurchase = useRestorePurchase();

  const state = isEntitled ? entitlement.state : 'expired';
  const endDate = isEntitled ? formatDate(entitlement.expiresAt, 'dayMonthYear') : null;
  const handleRestore = () =>
    restorePurchase
      .mutateAsync()
      .then(() => toast.showMessage(t('subscription.restored')), toast.showError);

  return (
    <CardList>
      <Column gap="md">
        <ListRow
          {...STATE_APPEARANCE[state]}
          title={t(`subscription.${state}.title`)}
          subtitle={t(`subscription.${state}.detail`, {endDate})}
        />
        {state === 'active' ? null : (
          <Button
            isCompact
            label={t('subscription.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </Column>
      <ExternalLinkRow
        icon={CreditCard}
        color="secondaryText"
        title={t('subscription.manage')}
        subtitle={t('subscription.manageHint')}
        url={config.manageSubscriptionUrl}
        links={links}
      />
      <ListRow
        icon={RotateCcw}
        color="secondaryText"
        title={t('subscription.restore')}
        subtitle={t('subscription.restoreHint')}
        trailing={restorePurchase.isPending ? <Spinner color="secondaryText" /> : null}
        disabled={restorePurchase.isPending}
        onPress={handleRestore}
      />
    </CardList>
  );
}
