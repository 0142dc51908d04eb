import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {formatSet, formatSuggestedSet} from '../../components/strength/strengthText';
import {useLiftOutlook} from '../../data/hooks/training/useStrength';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {formatSetDay} from './liftText';

export function BestSetCard({trend, onPress}) {
  const {t} = useTranslation('strength');
  const units = useUnits();
  const today = useToday();
  const {records, suggestion} = useLiftOutlook(trend);
  const [{set}] = records;
  return (
    <CardList>
      <ListRow
        icon={Trophy}
        color="warning"
        title={t('record.title', {set: formatSet(set, units), day: formatSetDay(set.date, today)})}
        subtitle={t('record.bestAndNext', {set: formatSuggestedSet(suggestion, units)})}
        onPress={onPress}
      />
    </CardList>
  );
}
