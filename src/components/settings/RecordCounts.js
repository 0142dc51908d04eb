import {useTranslation} from 'react-i18next';
import {formatNumber, MISSING_VALUE_TEXT} from '../../i18n/format';
import {HeroStats} from '../HeroStats';

const COUNTED_COLLECTIONS = ['rides', 'checkIns', 'foodEntries'];

export function RecordCounts({snapshot, isLoaded}) {
  const {t} = useTranslation('settings');
  const stats = COUNTED_COLLECTIONS.map(collection => ({
    label: t(`recordCounts.${collection}`),
    value: isLoaded ? formatNumber(snapshot.listAll(collection).length) : MISSING_VALUE_TEXT,
  }));
  return <HeroStats stats={stats} />;
}
