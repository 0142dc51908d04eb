import {useNavigation} from '@react-navigation/native';
import Motorbike from 'lucide-react-native/icons/motorbike';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';

export function NextRideCard() {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  return (
    <Card>
      <Text variant="overline" color="secondaryText">
        {t('nextRide.overline')}
      </Text>
      <ListRow
        icon={Motorbike}
        color="ride"
        title={t('nextRide.emptyTitle')}
        subtitle={t('nextRide.emptyHint')}
        onPress={() => navigation.navigate('Ride')}
      />
    </Card>
  );
}
