import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useSnapshot} from '../../data/hooks/useRecords';
import {isStrengthBlockedByRaces} from '../../domain/season/strengthDays';

export function NoStrengthBanner({today}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  return isStrengthBlockedByRaces(snapshot, today) ? (
    <Banner
      icon={Info}
      color="accentText"
      message={t('plan.noStrength')}
      detail={t('plan.noStrengthDetail')}
      actionLabel={t('actions.edit')}
      onAction={() => navigation.navigate('MyWeek')}
    />
  ) : null;
}
