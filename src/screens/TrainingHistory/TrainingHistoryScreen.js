import {FlashList} from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {HeroCard} from '../../components/HeroCard';
import {Screen, SCREEN_PADDING} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {useToday} from '../../data/hooks/useClock';
import {useIsHistoryLoaded, useSnapshot} from '../../data/hooks/useRecords';
import {listElapsedWeekDays, listTrainingWeekStarts} from '../../domain/training/trainingDays';
import {RecentWeeksCard} from './RecentWeeksCard';
import {WeekSection} from './WeekSection';

export function TrainingHistoryScreen({navigation}) {
  const {t} = useTranslation('training');
  const today = useToday();
  const snapshot = useSnapshot();
  const isHistoryLoaded = useIsHistoryLoaded();
  const weekStarts = useMemo(() => listTrainingWeekStarts(snapshot, today), [snapshot, today]);

  const emptyState = (
    <HeroCard>
      <EmptyState
        icon={CalendarDays}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}>
        <Button label={t('log.title')} onPress={() => navigation.navigate('LogTraining')} />
      </EmptyState>
    </HeroCard>
  );
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('history.title')} onBack={navigation.goBack} />}>
      <FlashList
        data={weekStarts}
        keyExtractor={weekStart => weekStart}
        renderItem={({item}) => (
          <WeekSection days={listElapsedWeekDays(snapshot, item, today)} today={today} />
        )}
        ListHeaderComponent={
          weekStarts.length > 0 ? <RecentWeeksCard snapshot={snapshot} today={today} /> : null
        }
        ListEmptyComponent={isHistoryLoaded ? emptyState : <Skeleton count={5} />}
        contentContainerStyle={SCREEN_PADDING}
      />
    </Screen>
  );
}
