import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../Icon';

export function DoneMark() {
  const {t} = useTranslation('training');
  return (
    <View accessible role="img" aria-label={t('status.done')}>
      <Icon icon={CircleCheck} color="positive" size={22} />
    </View>
  );
}
