import ListChecks from 'lucide-react-native/icons/list-checks';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {findBestImprovement, listLargeShortfalls} from '../../domain/readiness/improvements';
import {formatDuration, formatQuantity} from '../../i18n/format';

const UNIT_NAMES = {waterMl: 'volume', consumedKcal: 'kcal'};

export function ImprovementCard({evaluation, isToday}) {
  const {t} = useTranslation('today');
  const improvement = findBestImprovement(evaluation);
  const shortfalls = listLargeShortfalls(evaluation);
  if (!improvement && shortfalls.length === 0) {
    return null;
  }
  return (
    <CardList>
      {shortfalls.map(input => (
        <ListRow
          key={input}
          icon={ListChecks}
          color="warning"
          title={t(`improvement.logQuestions.${input}.title`)}
          subtitle={t(`improvement.logQuestions.${input}.hint`)}
        />
      ))}
      {improvement ? (
        <ImprovementRow
          {...improvement}
          isDayOpen={isToday ? evaluation.slot === 'evening' : null}
        />
      ) : null}
    </CardList>
  );
}

function ImprovementRow({input, difference, points, isDayOpen}) {
  const {t} = useTranslation('today');
  const units = useUnits();
  const isIntake = input in UNIT_NAMES;
  const amount = isIntake
    ? formatQuantity(Math.abs(difference), units[UNIT_NAMES[input]])
    : formatDuration(difference * 60);
  const change = t(`improvement.changes.${input}`, {amount, context: difference < 0 ? 'less' : ''});
  const isStillPossible = isIntake && difference > 0 && isDayOpen;

  return (
    <ListRow
      icon={TrendingUp}
      title={t('improvement.title')}
      subtitle={t(isStillPossible ? 'improvement.possible' : 'improvement.missed', {
        change,
        count: points,
      })}
    />
  );
}
