import Dumbbell from 'lucide-react-native/icons/dumbbell';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {HeroCard} from '../../components/HeroCard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {useLiftTrends} from '../../data/hooks/training/useStrength';
import {useIsHistoryLoaded} from '../../data/hooks/useRecords';
import {BestSetCard} from './BestSetCard';
import {LiftHero} from './LiftHero';
import {LiftRow} from './LiftRow';
import {PERIOD_DAY_COUNTS, PeriodControl} from './PeriodControl';

/** The heaviest lift's trend, and a row for each other lift of the period. */
export function StrengthScreen({navigation}) {
  const {t} = useTranslation('strength');
  const isHistoryLoaded = useIsHistoryLoaded();
  const [period, setPeriod] = useState('quarter');
  const [mainTrend, ...otherTrends] = useLiftTrends(PERIOD_DAY_COUNTS[period]);

  const openLift = ({exerciseId}) => navigation.navigate('Lift', {exerciseId, period});
  const header = <StackHeader title={t('title')} onBack={navigation.goBack} />;

  if (!isHistoryLoaded) {
    return (
      <Screen header={header}>
        <Skeleton count={5} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {mainTrend ? (
        <>
          <LiftHero key={period} trend={mainTrend} />
          <BestSetCard trend={mainTrend} onPress={() => openLift(mainTrend)} />
        </>
      ) : (
        <HeroCard>
          <EmptyState icon={Dumbbell} title={t(`empty.${period}`)} message={t('empty.message')}>
            <Button
              label={t('training:own.title')}
              onPress={() => navigation.navigate('ChooseExercises')}
            />
          </EmptyState>
        </HeroCard>
      )}
      {otherTrends.length > 0 ? (
        <CardList>
          {otherTrends.map(trend => (
            <LiftRow key={trend.exerciseId} trend={trend} onPress={() => openLift(trend)} />
          ))}
        </CardList>
      ) : null}
      <PeriodControl period={period} onChange={setPeriod} />
    </Screen>
  );
}
