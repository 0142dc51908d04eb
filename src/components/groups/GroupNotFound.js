import {useNavigation} from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {Screen} from '../Screen';
import {StackHeader} from '../ScreenHeader';

/** Replaces the screens of a group that the rider stopped being a member of while they were open. */
export function GroupNotFound() {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const returnToTabs = () => navigation.popToTop();
  return (
    <Screen header={<StackHeader onBack={returnToTabs} />}>
      <EmptyState icon={UserX} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={returnToTabs} />
      </EmptyState>
    </Screen>
  );
}
