import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {useToast} from '../../components/Toast';
import {useShareText} from '../../data/hooks/useShareText';
import {createSeasonReport} from './seasonText';

export function ShareSeasonButton({year, races}) {
  const {t} = useTranslation('rides');
  const toast = useToast();
  const shareText = useShareText();

  const handleShare = () =>
    shareText.mutate(createSeasonReport(year, races), {onError: toast.showError});

  return <IconButton icon={Share} label={t('races.share', {year})} onPress={handleShare} />;
}
