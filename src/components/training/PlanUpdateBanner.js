import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import {useTranslation} from 'react-i18next';
import {Banner} from '../Banner';

/** `reason` is one of getPlanUpdateReason, or 'step_changed'. */
export function PlanUpdateBanner({reason, ...actionProps}) {
  const {t} = useTranslation('training');
  return (
    <Banner
      icon={CalendarSync}
      color="accentText"
      message={t(`update.${reason}`)}
      {...actionProps}
    />
  );
}
