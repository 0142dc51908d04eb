import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useCalendarRaces} from '../../data/hooks/events/useEventRecords';
import {useSeasonOverview} from '../../data/hooks/season/useSeason';
import {findGoalRace} from '../../domain/events/racePriorities';
import {PhaseList} from './PhaseList';
import {RaceList} from './RaceList';
import {SeasonHero} from './SeasonHero';
import {WeeklyHoursList} from './WeeklyHoursList';

export function SeasonScreen({navigation}) {
  const {t} = useTranslation('season');
  const season = useSeasonOverview();
  const races = useCalendarRaces();
  const goalRace = findGoalRace(races);
  const addRace = () =>
    navigation.navigate('EditRide', {type: 'race', priority: goalRace ? null : 'primary'});

  return (
    <Screen
      header={
        <StackHeader title={t('title')} onBack={navigation.goBack}>
          <IconButton icon={Plus} label={t('races.add')} onPress={addRace} />
        </StackHeader>
      }>
      <SeasonHero season={season} goalRace={goalRace} />
      <PhaseList phases={season.phases} />
      <RaceList races={races} onAddGoal={goalRace ? undefined : addRace} />
      {season.hasPlan ? (
        <WeeklyHoursList weeks={season.weeks} currentWeek={season.currentWeek} />
      ) : null}
    </Screen>
  );
}
