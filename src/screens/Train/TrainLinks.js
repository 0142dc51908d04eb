import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';

export function TrainLinks({isTemplate}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();

  return (
    <CardList>
      {isTemplate ? (
        <ListRow
          icon={ClipboardList}
          color="secondaryText"
          title={t('plan.template')}
          subtitle={t('plan.templateHint')}
        />
      ) : null}
      <ListRow
        icon={Trophy}
        color="warning"
        title={t('strength:title')}
        subtitle={t('strength:hint')}
        onPress={() => navigation.navigate('Strength')}
      />
      <ListRow
        icon={CalendarDays}
        color="positive"
        title={t('history.title')}
        subtitle={t('history.hint')}
        onPress={() => navigation.navigate('TrainingHistory')}
      />
      <ListRow
        icon={BookOpen}
        title={t('library.title')}
        subtitle={t('library.hint')}
        onPress={() => navigation.navigate('ExerciseLibrary')}
      />
    </CardList>
  );
}
