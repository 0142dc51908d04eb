import {useNavigation} from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {Card} from '../Card';
import {ListRow} from '../ListRow';

export function NewRecordingsCard({count}) {
  const {t} = useTranslation('recordings');
  const navigation = useNavigation();
  const handlePress = () => navigation.navigate('NewRecordings');
  return (
    <Card>
      <ListRow
        icon={Watch}
        title={t('offers.count', {count})}
        subtitle={t('offers.question', {count})}
        trailing={
          <Button isCompact variant="secondary" label={t('offers.review')} onPress={handlePress} />
        }
      />
    </Card>
  );
}
