import {useTranslation} from 'react-i18next';
import {Stat, StatGroup} from '../../components/Stat';
import {getCatalogEntry} from '../../domain/training/exercises';
import {formatDigitalDuration} from '../../i18n/format';

export function SetStats({exercise, setNumber}) {
  const {t} = useTranslation('training');
  const {exerciseId, sets, reps, seconds, restSec} = exercise;
  return (
    <StatGroup>
      <Stat label={t('stats.set')} value={`${setNumber}/${sets}`} />
      <Stat
        label={t(reps ? 'stats.reps' : 'stats.time')}
        unit={getCatalogEntry(exerciseId).isPerSide ? t('units.eachSide') : undefined}
        value={reps ?? formatDigitalDuration(seconds)}
      />
      <Stat label={t('stats.rest')} unit={t('units.seconds')} value={restSec} />
    </StatGroup>
  );
}
