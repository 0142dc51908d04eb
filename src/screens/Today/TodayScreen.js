import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';

export function TodayScreen() {
  const {t} = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Today')} />} />;
}
