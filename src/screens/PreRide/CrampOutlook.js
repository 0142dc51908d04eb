import {useTranslation} from 'react-i18next';
import {Text} from '../../components/Text';
import {useCrampHistory} from '../../data/hooks/fuel/useCrampHistory';
import {isSprintRace} from '../../domain/rides/rides';
import {formatDuration} from '../../i18n/format';

function roundOnsetMin(onsetMin) {
  const stepMin = onsetMin < 60 ? 1 : 15;
  return Math.round(onsetMin / stepMin) * stepMin;
}

/** The rider's cramps on similar rides or, without enough of those, advice for the risk level. */
export function CrampOutlook({ride, plan}) {
  const {t} = useTranslation('fuel');
  const history = useCrampHistory(ride);

  // In dangerous heat, the heat advice is the only advice.
  const hasAdvice = !plan.heat?.isDangerous;
  const context = isSprintRace(ride) ? 'sprint' : undefined;
  if (!history) {
    return hasAdvice ? <Text>{t(`outlook.${plan.level}`, {context})}</Text> : null;
  }
  const {rideCount, crampCount, meanOnsetMin} = history;
  const onset = meanOnsetMin && {
    context: 'onset',
    onset: formatDuration(roundOnsetMin(meanOnsetMin)),
  };
  const sentences = [
    t(crampCount > 0 ? 'outlook.cramps' : 'outlook.noCramps', {rideCount, crampCount, ...onset}),
    crampCount > 0 && hasAdvice && t('outlook.pacing', {context}),
  ];
  return <Text>{sentences.filter(Boolean).join(' ')}</Text>;
}
