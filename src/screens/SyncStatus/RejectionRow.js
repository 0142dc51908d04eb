import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useRecords} from '../../data/hooks/useRecords';
import {getRecordDate} from '../../domain/records/collections';
import {formatDate, joinDetails} from '../../i18n/format';

/** The rejection of a corrupt outbox entry has no `collection`, `operation` or `fields`. */
export function RejectionRow({rejection, onDismiss}) {
  const {t} = useTranslation('settings');
  const {collection, id, operation = 'unreadable'} = rejection;
  const record = useRecords(snapshot => snapshot.getRecord(collection, id));

  const fields = {...rejection.fields, ...record};
  const date = getRecordDate(collection, fields);
  const title = joinDetails(
    fields.name || t([`sync.collections.${collection}`, 'sync.collections.unknown']),
    date && formatDate(date, 'short'),
  );
  return (
    <ListRow
      title={title}
      subtitle={t(`sync.rejections.${operation}`)}
      trailing={<IconButton icon={X} label={t('sync.dismiss', {title})} onPress={onDismiss} />}
    />
  );
}
