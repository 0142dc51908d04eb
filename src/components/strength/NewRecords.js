import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../i18n/format';
import {CardList} from '../Card';
import {ListRow} from '../ListRow';
import {getExerciseName} from '../training/trainingText';
import {formatSet} from './strengthText';

export function NewRecords({records, units}) {
  const {t} = useTranslation('strength');
  return records.length === 0 ? null : (
    <CardList>
      {records.map(({type, set}) => (
        <ListRow
          key={set.id}
          icon={Trophy}
          color="warning"
          title={joinDetails(getExerciseName(set.exerciseId), formatSet(set, units))}
          subtitle={t(`newRecord.${type}`)}
        />
      ))}
    </CardList>
  );
}
