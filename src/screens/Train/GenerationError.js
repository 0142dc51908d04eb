import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';

/** The daily limit can last for hours, so it offers the template instead of a retry. */
export function GenerationError({error, onRetry, onUseTemplate}) {
  const {t} = useTranslation('training');
  if (error.code !== 'rate_limited' || !onUseTemplate) {
    return <ErrorBanner error={error} onRetry={onRetry} />;
  }
  return (
    <>
      <Banner message={t('plan.limitTitle')} detail={t('plan.limitMessage')} />
      <Button label={t('plan.useTemplate')} onPress={onUseTemplate} />
    </>
  );
}
