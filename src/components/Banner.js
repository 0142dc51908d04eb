import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getErrorMessage} from '../i18n';
import {applyAlpha, createStyleHook, MIN_TOUCH_SIZE, RADII, SPACING, useTheme} from '../theme';
import {Button} from './Button';
import {MAX_CONTROL_FONT_SCALE, useFontScale} from './fontScale';
import {Icon} from './Icon';
import {IsOfflineBannerVisibleContext} from './IsOfflineBannerVisibleContext';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const MIN_TEXT_WIDTH = 120;

/** A tinted notice. `color` is a color token name. An action that does not fit wraps below. */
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
  const fontScale = Math.min(useFontScale(), MAX_CONTROL_FONT_SCALE);
  return (
    <View role="alert" style={styles.surface}>
      <Row style={[styles.content, {backgroundColor: applyAlpha(colors[color], 0.11)}]}>
        <Icon icon={icon} color={color} size={18} />
        <Row isFlexible isWrapping style={styles.body}>
          <Column style={[styles.lines, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
            <Text
              variant="caption"
              color={color}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.message}>
              {message}
            </Text>
            {detail ? (
              <Text variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {detail}
              </Text>
            ) : null}
          </Column>
          {onAction ? (
            <Button variant="link" label={actionLabel} onPress={onAction} style={styles.action} />
          ) : null}
        </Row>
      </Row>
    </View>
  );
}

/**
 * Shows the message of a CodedError, and nothing when `error` is absent. Under the offline banner,
 * an offline error has a shorter text, so that the message is not shown twice.
 */
export function ErrorBanner({error, onRetry}) {
  const {t} = useTranslation();
  const isOfflineBannerVisible = useContext(IsOfflineBannerVisibleContext);
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);

  if (!error) {
    return null;
  }
  const isOfflineError = error.code === 'offline';
  const appearance = isOfflineError ? {icon: WifiOff} : {color: 'danger'};
  return (
    <Banner
      {...appearance}
      message={isOfflineError && isOfflineBannerVisible ? t('needsConnection') : message}
      actionLabel={t('actions.retry')}
      onAction={onRetry ? () => onRetry() : undefined}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  surface: {borderRadius: RADII.row, backgroundColor: colors.surface, overflow: 'hidden'},
  content: {paddingHorizontal: SPACING.md},
  body: {rowGap: 0},
  // Aligns the label with the message when the action wraps.
  action: {marginLeft: -SPACING.xs},
  lines: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  message: {fontWeight: '600'},
}));
