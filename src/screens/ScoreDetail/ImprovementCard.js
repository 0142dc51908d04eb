import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {findBestImprovement} from '../../domain/readiness/advice';
import {formatDuration, formatQuantity} from '../../i18n/format';

const UNIT_NAMES = {waterMl: 'volume', consumedKcal: 'kcal'};

export function ImprovementCard({evaluation, isToday}) {
  const {t} = useTranslation('today');
  const units = useUnits();
  const improvement = findBestImprovement(evaluation);
  if (!improvement) {
    return null;
  }

  const {input, difference, points} = improvement;
  const isIntake = input in UNIT_NAMES;
  const amount = isIntake
    ? formatQuantity(Math.abs(difference), units[UNIT_NAMES[input]])
    : formatDuration(difference * 60);
  const change = t(`improvement.changes.${input}`, {amount, context: difference < 0 ? 'less' : ''});
  const isStillPossible = isIntake && difference > 0 && isToday && evaluation.slot === 'evening';

  return (
    <Card>
      <ListRow
        icon={TrendingUp}
        title={t('improvement.title')}
        subtitle={t(isStillPossible ? 'improvement.possible' : 'improvement.missed', {
          change,
          count: points,
        })}
      />
    </Card>
  );
}
