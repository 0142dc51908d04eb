import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';

export function ImportStep(screenProps) {
  const {t} = useTranslation('recordings');
  const navigation = useNavigation();
  return (
    <Screen
      header={<StackHeader title={t('files.title')} onClose={navigation.goBack} />}
      {...screenProps}
    />
  );
}
