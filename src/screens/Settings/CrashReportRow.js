import Bug from 'lucide-react-native/icons/bug';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useToast} from '../../components/Toast';
import {useShareText} from '../../data/hooks/useShareText';
import {formatDate, formatLocalTime, joinDetails} from '../../i18n/format';

export function CrashReportRow({report: {occurredAt, text}}) {
  const {t} = useTranslation();
  const toast = useToast();
  const shareText = useShareText();
  return (
    <ListRow
      icon={Bug}
      color="warning"
      title={t('crash.share')}
      subtitle={joinDetails(formatDate(occurredAt, 'medium'), formatLocalTime(occurredAt))}
      onPress={() => shareText.mutate(text, {onError: toast.showError})}
    />
  );
}
