import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {useToast} from '../../components/Toast';
import {useShareText} from '../../data/hooks/useShareText';
import {groupRidesByPeriod} from '../../domain/rides/rideSchedule';
import {createSeasonReport} from './seasonText';

/** Shares the latest season of `races`, which must not be empty. */
export function ShareSeasonButton({races}) {
  const {t} = useTranslation('rides');
  const toast = useToast();
  const shareText = useShareText();

  const handleShare = () => {
    const [{period, rides}] = groupRidesByPeriod(races, 'year');
    shareText.mutate(createSeasonReport(period, rides), {onError: toast.showError});
  };

  return <IconButton icon={Share} label={t('races.share')} onPress={handleShare} />;
}
