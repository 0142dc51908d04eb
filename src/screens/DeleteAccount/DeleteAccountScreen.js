import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Unplug from 'lucide-react-native/icons/unplug';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {ExternalLinkRow} from '../../components/settings/ExternalLinkRow';
import {RecordCounts} from '../../components/settings/RecordCounts';
import {TopicHero} from '../../components/settings/TopicHero';
import {useDeleteAccount} from '../../data/hooks/account/useDeleteAccount';
import {useIsHistoryLoaded, useSnapshot} from '../../data/hooks/useRecords';
import {useServices} from '../../data/hooks/useServices';

export function DeleteAccountScreen({navigation}) {
  const {t} = useTranslation('settings');
  const {config, links} = useServices();
  const snapshot = useSnapshot();
  const isHistoryLoaded = useIsHistoryLoaded();
  const [isConfirming, setIsConfirming] = useState(false);

  const getRowText = name => ({
    title: t(`deletion.${name}.title`),
    subtitle: t(`deletion.${name}.detail`),
  });

  return (
    <Screen
      requiresConnection
      header={<StackHeader title={t('deletion.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          variant="danger"
          label={t('deletion.action')}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <TopicHero
        icon={Trash}
        color="danger"
        title={t('deletion.heading')}
        message={t('deletion.message')}>
        <RecordCounts snapshot={snapshot} isLoaded={isHistoryLoaded} />
      </TopicHero>
      <CardList>
        <ExternalLinkRow
          icon={CreditCard}
          color="warning"
          {...getRowText('subscription')}
          url={config.manageSubscriptionUrl}
          links={links}
        />
        <ListRow
          icon={Share}
          {...getRowText('export')}
          onPress={() => navigation.navigate('Export')}
        />
      </CardList>
      <CardList>
        <ListRow icon={Users} color="secondaryText" {...getRowText('groups')} />
        <ListRow icon={Unplug} color="secondaryText" {...getRowText('connections')} />
        <ListRow icon={Hourglass} color="secondaryText" {...getRowText('retained')} />
      </CardList>
      {isConfirming ? <DeletionSheet onClose={() => setIsConfirming(false)} /> : null}
    </Screen>
  );
}

function DeletionSheet({onClose}) {
  const {t} = useTranslation('settings');
  const deleteAccount = useDeleteAccount();
  return (
    <ConfirmSheet
      title={t('deletion.confirm.title')}
      message={t('deletion.confirm.message')}
      confirmLabel={t('deletion.confirm.action')}
      cancelLabel={t('deletion.confirm.cancel')}
      isPending={deleteAccount.isPending}
      error={deleteAccount.error}
      onConfirm={deleteAccount.mutate}
      onClose={onClose}
    />
  );
}
