import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getErrorMessage} from '../i18n';
import {applyAlpha, createStyleHook, RADII, SPACING, useTheme} from '../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

/** A tinted notice. `color` is a color token name. */
export function Banner({message, icon = CircleAlert, color = 'warning', actionLabel, onAction}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View role="alert" style={styles.surface}>
      <Row gap="md" style={[styles.content, {backgroundColor: applyAlpha(colors[color], 0.11)}]}>
        <Icon icon={icon} color={color} size={18} />
        <Text variant="label" color={color} style={styles.message}>
          {message}
        </Text>
        {onAction ? <Button variant="link" label={actionLabel} onPress={onAction} /> : null}
      </Row>
    </View>
  );
}

/** Shows a CodedError in the rider's words, and nothing when `error` is absent. */
export function ErrorBanner({error, onRetry}) {
  const {t} = useTranslation();
  if (!error) {
    return null;
  }
  const appearance = error.code === 'offline' ? {icon: WifiOff} : {color: 'danger'};
  return (
    <Banner
      {...appearance}
      message={getErrorMessage(error)}
      actionLabel={t('actions.retry')}
      onAction={onRetry ? () => onRetry() : undefined}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  surface: {borderRadius: RADII.row, backgroundColor: colors.surface, overflow: 'hidden'},
  content: {paddingHorizontal: SPACING.lg},
  message: {flex: 1, minWidth: 0, paddingVertical: SPACING.md, fontWeight: '600'},
}));
