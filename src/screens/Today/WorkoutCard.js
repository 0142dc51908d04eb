import {useNavigation} from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';

export function WorkoutCard() {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  return (
    <Card>
      <Text variant="overline" color="secondaryText">
        {t('workout.overline')}
      </Text>
      <ListRow
        icon={Dumbbell}
        title={t('workout.emptyTitle')}
        subtitle={t('workout.emptyHint')}
        onPress={() => navigation.navigate('Train')}
      />
    </Card>
  );
}
