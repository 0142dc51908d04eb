import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useContext, useLayoutEffect} from 'react';
import {RefreshControl, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, SPACING, useTheme} from '../theme';
import {DeviceContext} from './DeviceContext';
import {BarFontScale} from './fontScale';
import {FormScrollView} from './form/FormScrollView';
import {IsOfflineBannerVisibleContext} from './IsOfflineBannerVisibleContext';
import {OfflineBanner} from './OfflineBanner';
import {ToastOutlet} from './Toast';
import {usePullToRefresh} from './usePullToRefresh';

/** The `contentContainerStyle` of a list inside a Screen with `isScrollable={false}`. */
export const SCREEN_PADDING = {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl};

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed `header`, scrolling content and
 * a fixed `footer` for the primary action. Tabs and screens with `requiresConnection` show the
 * offline banner; the others work the same without a connection.
 */
export function Screen({
  header,
  footer,
  backdrop,
  onRefresh,
  requiresConnection,
  isScrollable = true,
  children,
}) {
  const styles = useStyles();
  const {scheme} = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshProps = usePullToRefresh(onRefresh);
  const {isOffline} = useContext(DeviceContext);

  useLayoutEffect(() => {
    const stackNavigation = hasTabBar ? navigation.getParent() : navigation;
    stackNavigation.setOptions({statusBarStyle: scheme === 'dark' ? 'light' : 'dark'});
  }, [hasTabBar, navigation, scheme]);

  const isOfflineBannerVisible = isOffline && isFocused && (requiresConnection || hasTabBar);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // Content with nothing below it scrolls under the home indicator and ends clear of it.
  const scrollInset = isScrollable && !footer ? bottomInset : 0;

  return (
    <View
      style={[styles.screen, {paddingTop: insets.top, paddingBottom: bottomInset - scrollInset}]}>
      {backdrop}
      <IsOfflineBannerVisibleContext value={isOfflineBannerVisible}>
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <View style={styles.header}>
            <BarFontScale>
              {header}
              {isOfflineBannerVisible ? <OfflineBanner savesLocally={!requiresConnection} /> : null}
            </BarFontScale>
          </View>
          <View style={styles.body}>
            {isScrollable ? (
              <FormScrollView
                contentContainerStyle={[
                  styles.content,
                  {paddingBottom: SCREEN_PADDING.paddingBottom + scrollInset},
                ]}
                refreshControl={onRefresh ? <RefreshControl {...refreshProps} /> : undefined}>
                {children}
              </FormScrollView>
            ) : (
              children
            )}
            {isFocused ? <ToastOutlet bottomInset={scrollInset} /> : null}
          </View>
          {footer ? (
            <View style={styles.footer}>
              <BarFontScale>{footer}</BarFontScale>
            </View>
          ) : null}
        </KeyboardAvoidingView>
      </IsOfflineBannerVisibleContext>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  header: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  content: {...SCREEN_PADDING, flexGrow: 1, gap: SPACING.md},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
