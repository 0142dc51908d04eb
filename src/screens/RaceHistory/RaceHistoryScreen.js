import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {HeroCard} from '../../components/HeroCard';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {useRaceHistory} from '../../data/hooks/events/useEventRecords';
import {useIsHistoryLoaded} from '../../data/hooks/useRecords';
import {RaceTable} from './RaceTable';

const HERO_HEIGHT = 320;

export function RaceHistoryScreen({navigation}) {
  const {t} = useTranslation('rides');
  const races = useRaceHistory();
  const isHistoryLoaded = useIsHistoryLoaded();

  const handleLogRace = () => navigation.navigate('EditRide', {type: 'race', isPast: true});
  const handleImport = () => navigation.navigate('ImportResults');
  const header = (
    <StackHeader title={t('races.title')} onBack={navigation.goBack}>
      {races.length > 0 ? (
        <IconButton icon={FileInput} label={t('events:import.title')} onPress={handleImport} />
      ) : null}
    </StackHeader>
  );

  if (!isHistoryLoaded) {
    return (
      <Screen header={header}>
        <Skeleton height={HERO_HEIGHT} />
        <Skeleton count={4} />
      </Screen>
    );
  }
  if (races.length === 0) {
    return (
      <Screen header={header}>
        <HeroCard>
          <EmptyState icon={Trophy} title={t('races.emptyTitle')} message={t('races.emptyMessage')}>
            <Button label={t('races.logPastRace')} onPress={handleLogRace} />
            <Button variant="secondary" label={t('events:import.title')} onPress={handleImport} />
            <Button
              variant="secondary"
              label={t('races.planRace')}
              onPress={() => navigation.navigate('EditRide', {type: 'race'})}
            />
          </EmptyState>
        </HeroCard>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <RaceTable
        races={races}
        footer={
          <Button
            variant="secondary"
            icon={Plus}
            label={t('races.logPastRace')}
            onPress={handleLogRace}
          />
        }
      />
    </Screen>
  );
}
