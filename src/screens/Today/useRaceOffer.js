import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';
import {useCancelRides} from '../../data/hooks/rides/useCancelRides';
import {useNow} from '../../data/hooks/useClock';
import {listRacesToCancel} from '../../domain/readiness/adjustments';
import {sumValues} from '../../domain/statistics';
import {formatDuration} from '../../i18n/format';

/** Returns the `offer` of AdjustmentCard that cancels a training day's races, or null. */
export function useRaceOffer({rides}, recommendation) {
  const {t} = useTranslation('today');
  const cancelRides = useCancelRides();
  const races = listRacesToCancel({rides, recommendation, now: useNow()});
  if (races.length === 0) {
    return null;
  }
  const duration = formatDuration(sumValues(races.map(race => race.plannedMin)));
  return {
    overline: t('adjustments.raceOverline'),
    plannedText: t('adjustments.plannedRacing', {duration}),
    adjustments: [
      {name: 'withdraw', icon: Moon, color: 'sleep', save: () => cancelRides.mutateAsync(races)},
    ],
  };
}
