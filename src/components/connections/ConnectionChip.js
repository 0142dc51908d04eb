import {useTranslation} from 'react-i18next';
import {StatusChip} from '../StatusChip';

const STATUS_COLORS = {connected: 'positive', expired: 'warning', denied: 'warning'};

/** Renders nothing while `status` is unknown. */
export function ConnectionChip({status}) {
  const {t} = useTranslation('connections');
  return status ? (
    <StatusChip label={t(`statuses.${status}`)} color={STATUS_COLORS[status]} />
  ) : null;
}
