import Gauge from 'lucide-react-native/icons/gauge';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {LOAD_STATUS_COLORS} from '../../components/readiness/loadStatusColors';

export function LoadStatusCard({load: {status, pendingDayCount}}) {
  const {t} = useTranslation('today');
  return (
    <Card>
      <ListRow
        accessible
        icon={Gauge}
        color={LOAD_STATUS_COLORS[status]}
        title={t(status ? `load.statusTitles.${status}` : 'load.pendingTitle')}
        subtitle={
          status ? t(`load.statusHints.${status}`) : t('load.pendingHint', {count: pendingDayCount})
        }
      />
    </Card>
  );
}
