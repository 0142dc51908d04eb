import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getErrorMessage} from '../i18n';
import {applyAlpha, createStyleHook, MIN_TOUCH_SIZE, RADII, SPACING, useTheme} from '../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';
import {useHideOfflineBanner} from './useHideOfflineBanner';

/** A tinted notice. `color` is a color token name. */
export function Banner({
  message,
  detail,
  icon = CircleAlert,
  color = 'warning',
  actionLabel,
  onAction,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View role="alert" style={styles.surface}>
      <Row style={[styles.content, {backgroundColor: applyAlpha(colors[color], 0.11)}]}>
        <Icon icon={icon} color={color} size={18} />
        <Column isFlexible style={styles.lines}>
          <Text variant="caption" color={color} maxFontSizeMultiplier={1.5} style={styles.message}>
            {message}
          </Text>
          {detail ? (
            <Text variant="caption" maxFontSizeMultiplier={1.5}>
              {detail}
            </Text>
          ) : null}
        </Column>
        {onAction ? <Button variant="link" label={actionLabel} onPress={onAction} /> : null}
      </Row>
    </View>
  );
}

/** Shows a CodedError in the rider's words, and nothing when `error` is absent. */
export function ErrorBanner({error, onRetry}) {
  const {t} = useTranslation();
  const isOfflineError = error?.code === 'offline';
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);
  useHideOfflineBanner(isOfflineError);

  if (!error) {
    return null;
  }
  const appearance = isOfflineError ? {icon: WifiOff} : {color: 'danger'};
  return (
    <Banner
      {...appearance}
      message={message}
      actionLabel={t('actions.retry')}
      onAction={onRetry ? () => onRetry() : undefined}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  surface: {borderRadius: RADII.row, backgroundColor: colors.surface, overflow: 'hidden'},
  content: {paddingHorizontal: SPACING.md},
  lines: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.sm},
  message: {fontWeight: '600'},
}));
