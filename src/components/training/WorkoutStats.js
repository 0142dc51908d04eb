import {useTranslation} from 'react-i18next';
import {getWorkoutDurationMin, getWorkoutTotals} from '../../domain/training/workouts';
import {MISSING_VALUE_TEXT} from '../../i18n/format';
import {Stat, StatGroup} from '../Stat';

export function WorkoutStats({workout}) {
  const {t} = useTranslation('training');
  const {exerciseCount, setCount} = getWorkoutTotals(workout);
  return (
    <StatGroup>
      <Stat
        label={t('stats.time')}
        unit={t('units.minutes')}
        value={getWorkoutDurationMin(workout)}
      />
      {exerciseCount > 0 ? (
        <>
          <Stat label={t('stats.exercises')} value={exerciseCount} />
          <Stat label={t('stats.sets')} value={setCount} />
        </>
      ) : (
        <Stat label={t('stats.effort')} value={workout.effort ?? MISSING_VALUE_TEXT} />
      )}
    </StatGroup>
  );
}
