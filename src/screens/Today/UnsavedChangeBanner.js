import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {describeLostValues, formatChangeTitle} from '../../components/sync/unsavedChangeText';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {useUnsavedChanges} from '../../data/hooks/useUnsavedChanges';
import {joinDetails} from '../../i18n/format';

export function UnsavedChangeBanner() {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const units = useUnits();
  const [change, ...otherChanges] = useUnsavedChanges();
  if (!change) {
    return null;
  }

  const labels = describeLostValues(change, units).map(({label}) => label.toLowerCase());
  const detail = change.record
    ? t('questionDetail', {values: labels.join(', ')})
    : t(`reasons.${change.reason}.message`);
  return (
    <Banner
      icon={CloudAlert}
      message={t('question', {title: formatChangeTitle(change)})}
      detail={joinDetails(
        detail,
        otherChanges.length > 0 && t('otherChanges', {count: otherChanges.length}),
      )}
      actionLabel={t('review')}
      onAction={() => navigation.navigate('SyncStatus')}
    />
  );
}
