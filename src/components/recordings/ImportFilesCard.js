import {useNavigation} from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';
import {useTranslation} from 'react-i18next';
import {Card} from '../Card';
import {ListRow} from '../ListRow';

export function ImportFilesCard() {
  const {t} = useTranslation('recordings');
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon={Watch}
        title={t('files.title')}
        subtitle={t('files.hint')}
        onPress={() => navigation.navigate('ImportRecordings')}
      />
    </Card>
  );
}
