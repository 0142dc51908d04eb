import {useTranslation} from 'react-i18next';
import {Stat, StatGroup} from '../Stat';

export function WorkoutStats({durationMin, exerciseCount, setCount}) {
  const {t} = useTranslation('training');
  return (
    <StatGroup>
      <Stat label={t('stats.time')} unit={t('units.minutes')} value={durationMin} />
      <Stat label={t('stats.exercises')} value={exerciseCount} />
      <Stat label={t('stats.sets')} value={setCount} />
    </StatGroup>
  );
}
