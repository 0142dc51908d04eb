import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner} from '../../components/Banner';

/** The progress or failure of an `estimate` that was started in another mode. */
export function BackgroundEstimateBanner({estimate}) {
  const {t} = useTranslation('food');
  if (!estimate.isPending) {
    return (
      <ErrorBanner error={estimate.error} onRetry={() => estimate.mutate(estimate.variables)} />
    );
  }
  return (
    <Banner
      icon={Sparkles}
      color="accentText"
      message={t('estimate.pending')}
      actionLabel={t('actions.cancel')}
      onAction={estimate.cancelRequest}
    />
  );
}
