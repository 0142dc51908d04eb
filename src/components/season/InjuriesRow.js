import {useNavigation} from '@react-navigation/native';
import Bandage from 'lucide-react-native/icons/bandage';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../ListRow';
import {formatInjuredAreas} from './seasonText';

export function InjuriesRow({injuredAreas}) {
  const {t} = useTranslation('season');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Bandage}
      color="danger"
      title={t('injuries.title')}
      subtitle={formatInjuredAreas(injuredAreas) || t('injuries.none')}
      onPress={() => navigation.navigate('Injuries')}
    />
  );
}
