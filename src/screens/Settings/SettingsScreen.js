import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {LegalLinks} from '../../components/LegalLinks';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {SectionTitle} from '../../components/SectionTitle';
import {useRefresh} from '../../data/hooks/useRefresh';
import {useServices} from '../../data/hooks/useServices';
import {useSyncStatus} from '../../data/hooks/useSyncStatus';
import {AboutCard} from './AboutCard';
import {AccountCard} from './AccountCard';
import {ConnectionsCard} from './ConnectionsCard';
import {GearCard} from './GearCard';
import {PrivacyCard} from './PrivacyCard';
import {ProfileHero} from './ProfileHero';
import {RemindersCard} from './RemindersCard';
import {SubscriptionCard} from './SubscriptionCard';

export function SettingsScreen({navigation}) {
  const {t} = useTranslation('settings');
  const {config, links} = useServices();
  const {unsavedChanges} = useSyncStatus();
  const refreshData = useRefresh();

  return (
    <Screen
      header={<StackHeader title={t('title')} onBack={navigation.goBack} />}
      onRefresh={refreshData}>
      {unsavedChanges.length > 0 ? (
        <Banner
          message={t('sync.rejected.title', {count: unsavedChanges.length})}
          actionLabel={t('sync.review')}
          onAction={() => navigation.navigate('SyncStatus')}
        />
      ) : null}
      <ProfileHero onEdit={() => navigation.navigate('EditProfile')} />
      <GearCard />
      <SectionTitle>{t('sections.connections')}</SectionTitle>
      <ConnectionsCard onOpen={() => navigation.navigate('Connections')} />
      <SectionTitle>{t('sections.reminders')}</SectionTitle>
      <RemindersCard />
      <SectionTitle>{t('sections.subscription')}</SectionTitle>
      <SubscriptionCard />
      <SectionTitle>{t('sections.privacy')}</SectionTitle>
      <PrivacyCard />
      <SectionTitle>{t('sections.about')}</SectionTitle>
      <AboutCard />
      <SectionTitle>{t('sections.account')}</SectionTitle>
      <AccountCard />
      <LegalLinks config={config} links={links} />
    </Screen>
  );
}
