import {useTranslation} from 'react-i18next';
import {Text} from '../../components/Text';
import {useCrampHistory} from '../../data/hooks/fuel/useCrampHistory';
import {formatDuration} from '../../i18n/format';

function roundOnsetMin(onsetMin) {
  const stepMin = onsetMin < 60 ? 1 : 15;
  return Math.round(onsetMin / stepMin) * stepMin;
}

/** The rider's cramps on similar rides or, without enough of those, advice for the risk level. */
export function CrampOutlook({ride, plan}) {
  const {t} = useTranslation('fuel');
  const history = useCrampHistory(ride);

  if (!history) {
    // In dangerous heat, the heat advice is the only advice.
    return plan.heat?.isDangerous ? null : <Text>{t(`outlook.${plan.level}`)}</Text>;
  }
  const {rideCount, crampCount, meanOnsetMin} = history;
  const onset = meanOnsetMin && {
    context: 'onset',
    onset: formatDuration(roundOnsetMin(meanOnsetMin)),
  };
  return (
    <Text>
      {t(crampCount > 0 ? 'outlook.cramps' : 'outlook.noCramps', {rideCount, crampCount, ...onset})}
    </Text>
  );
}
