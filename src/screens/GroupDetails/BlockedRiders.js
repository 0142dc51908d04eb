import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {getRiderName} from '../../components/groups/groupText';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {useToast} from '../../components/Toast';
import {useBlockedRiders, useUnblockRider} from '../../data/hooks/useChatMutations';

export function BlockedRiders() {
  const {t} = useTranslation('groups');
  const riders = useBlockedRiders();
  if (riders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('details.blocked')}</SectionTitle>
      <CardList>
        {riders.map(rider => (
          <BlockedRiderRow key={rider.userId} rider={rider} />
        ))}
      </CardList>
    </>
  );
}

function BlockedRiderRow({rider}) {
  const {t} = useTranslation('groups');
  const toast = useToast();
  const unblockRider = useUnblockRider(rider.userId);
  const name = getRiderName(rider);
  return (
    <ListRow
      icon={Ban}
      color="danger"
      title={name}
      subtitle={t('details.blockedHint')}
      trailing={
        <Button
          variant="link"
          label={t('details.unblock')}
          aria-label={t('details.unblockNamed', {name})}
          isLoading={unblockRider.isPending}
          onPress={() => unblockRider.mutate(undefined, {onError: toast.showError})}
        />
      }
    />
  );
}
