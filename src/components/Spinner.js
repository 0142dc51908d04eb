import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../theme';

export function Spinner({color = 'accentText'}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} />;
}
