import {useTranslation} from 'react-i18next';
import {DatedRow} from '../../components/DatedRow';
import {getLoadUnit} from '../../components/strength/strengthText';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {groupItems} from '../../domain/groupItems';
import {getSetLength} from '../../domain/training/exercises';
import {formatQuantity, joinDetails} from '../../i18n/format';

/** One workout's sets of a lift, grouped by load: "110 kg × 5, 5, 4". */
export function AttemptRow({attempt: {date, sets, isComplete, isHard}, isUnfinished, onPress}) {
  const {t} = useTranslation('strength');
  const units = useUnits();
  const formatGroup = ([loadKg, group]) =>
    t(`attempt.${group[0].reps ? 'reps' : 'seconds'}`, {
      context: loadKg && 'weighted',
      load: loadKg && formatQuantity(loadKg, getLoadUnit(units)),
      lengths: group.map(getSetLength).join(', '),
    });
  const result = isComplete ? 'complete' : 'incomplete';
  const status = isUnfinished ? 'unfinished' : result;
  return (
    <DatedRow
      date={date}
      color={status === 'incomplete' ? 'warning' : 'accentText'}
      title={joinDetails(...[...groupItems(sets, set => set.loadKg)].map(formatGroup))}
      subtitle={joinDetails(t(`attempt.${status}`), isHard && t('hard.label'))}
      onPress={onPress}
    />
  );
}
