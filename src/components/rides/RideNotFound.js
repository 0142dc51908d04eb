import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../EmptyState';
import {HeroCard} from '../HeroCard';
import {Screen} from '../Screen';
import {StackHeader} from '../ScreenHeader';

/** Replaces a screen whose ride or event was removed by a sync while it was open. */
export function RideNotFound({isEvent, onBack}) {
  const {t} = useTranslation(isEvent ? 'events' : 'rides');
  return (
    <Screen header={<StackHeader onBack={onBack} />}>
      <HeroCard>
        <EmptyState icon={CalendarX} title={t('notFound.title')} message={t('notFound.message')} />
      </HeroCard>
    </Screen>
  );
}
