import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useTimerAlertAccess} from '../../data/hooks/training/useTimerAlertAccess';

/** Says so when a locked phone would signal the end of a timer late or not at all. */
export function TimerAlertBanner() {
  const {t} = useTranslation('training');
  const {permission, requestAccess} = useTimerAlertAccess();
  return requestAccess ? (
    <Banner
      icon={BellOff}
      color="secondaryText"
      message={t(permission === 'inexact' ? 'alerts.inexact' : 'alerts.off')}
      actionLabel={t('alerts.allow')}
      onAction={requestAccess}
    />
  ) : null;
}
