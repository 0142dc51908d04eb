import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {CardList} from '../Card';
import {ListRow} from '../ListRow';
import {SectionTitle} from '../SectionTitle';
import {useToast} from '../Toast';
import {getRiderName} from './groupText';

/** `unblockRider` is the mutation of useUnblockRider. */
export function BlockedRiders({riders, unblockRider}) {
  const {t} = useTranslation('groups');
  if (riders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('details.blocked')}</SectionTitle>
      <CardList>
        {riders.map(rider => (
          <BlockedRiderRow key={rider.userId} rider={rider} unblockRider={unblockRider} />
        ))}
      </CardList>
    </>
  );
}

function BlockedRiderRow({rider, unblockRider}) {
  const {t} = useTranslation('groups');
  const toast = useToast();
  const name = getRiderName(rider);
  const isPending = unblockRider.isPending && unblockRider.variables === rider.userId;
  return (
    <ListRow
      title={name}
      subtitle={t('details.blockedHint')}
      trailing={
        <Button
          variant="link"
          label={t('details.unblock')}
          aria-label={t('details.unblockNamed', {name})}
          isLoading={isPending}
          onPress={() => unblockRider.mutateAsync(rider.userId).catch(toast.showError)}
        />
      }
    />
  );
}
