import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, RADII, SPACING} from '../theme';
import {ignoreDoubleTap} from './DoubleTapGuard';
import {BarFontScale} from './fontScale';
import {FormScrollView} from './form/FormScrollView';
import {IconButton} from './IconButton';
import {SheetLayer} from './SheetStack';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {useIsCompactWindow} from './useIsCompactWindow';

const SLIDE_DISTANCE = 240;
const SLIDE_DURATION_MS = 200;

/** The modal panel that Sheet and ConfirmSheet share. A field can take focus from `onShow` on. */
export function SheetFrame({overline, title, headerAction, footer, onShow, onClose, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactWindow();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));

  useEffect(() => {
    offset.set(withTiming(0, {duration: SLIDE_DURATION_MS}));
  }, [offset]);

  return (
    <SheetLayer label={title} onShow={onShow} onClose={onClose}>
      <Pressable
        accessible={false}
        focusable={false}
        style={[styles.backdrop, {minHeight: insets.top + SPACING.md}]}
        onPress={ignoreDoubleTap(onClose)}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, {paddingBottom: Math.max(insets.bottom, SPACING.lg)}, slideStyle]}>
        <BarFontScale>
          <Row style={styles.header}>
            <Column isFlexible>
              {overline ? (
                <Text variant="overline" color="secondaryText">
                  {overline}
                </Text>
              ) : null}
              <Text
                role="heading"
                variant="heading"
                numberOfLines={3}
                style={!isCompact && styles.largeTitle}>
                {title}
              </Text>
            </Column>
            {headerAction}
            <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
          </Row>
        </BarFontScale>
        <FormScrollView bounces={false} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
        {footer ? (
          <View style={styles.footer}>
            <BarFontScale>{footer}</BarFontScale>
          </View>
        ) : null}
      </Animated.View>
    </SheetLayer>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  backdrop: {flexGrow: 1},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.surface,
  },
  header: {padding: SPACING.xl, paddingBottom: SPACING.md},
  largeTitle: {fontSize: 24, lineHeight: 30},
  content: {gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs},
  footer: {gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg},
}));
