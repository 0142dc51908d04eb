import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {CrashBoundary} from './components/CrashBoundary';
import {DeviceContext} from './components/DeviceContext';
import {DoubleTapOverlay} from './components/DoubleTapGuard';
import {SheetStack} from './components/SheetStack';
import {ToastProvider} from './components/Toast';
import {SessionProvider} from './data/account/SessionProvider';
import {createCrashReport, storeCrashReport} from './data/crashReport';
import {useIsOffline} from './data/hooks/useIsOffline';
import {useServices} from './data/hooks/useServices';
import {initializeI18n} from './i18n';
import {RootNavigator} from './navigation/RootNavigator';
import {ThemeScope, useSystemScheme} from './theme';
import {DARK_COLORS, LIGHT_COLORS} from './theme/colors';

initializeI18n();

/**
 * `services` holds every device capability; platform/services.js lists them. `children` are drawn
 * over the screens.
 */
export function App({services, children}) {
  const scheme = useSystemScheme();

  const recordCrash = (error, componentStack) => {
    const report = createCrashReport(error, {
      appVersion: services.config.appVersion,
      componentStack,
    });
    storeCrashReport(report);
    return report;
  };
  const shareReport = report => services.share.shareText(report.text).catch(console.error);

  return (
    <GestureHandlerRootView style={styles[scheme]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeScope scheme={scheme}>
            <CrashBoundary onError={recordCrash} onShare={shareReport}>
              <SessionProvider services={services}>
                <DeviceProvider>
                  <ToastProvider>
                    <SheetStack>
                      <RootNavigator />
                      {children}
                    </SheetStack>
                  </ToastProvider>
                </DeviceProvider>
              </SessionProvider>
            </CrashBoundary>
          </ThemeScope>
        </KeyboardProvider>
      </SafeAreaProvider>
      <DoubleTapOverlay />
    </GestureHandlerRootView>
  );
}

function DeviceProvider({children}) {
  const {DateTimeInput} = useServices();
  const isOffline = useIsOffline();
  const device = useMemo(() => ({isOffline, DateTimeInput}), [isOffline, DateTimeInput]);
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

// The root is opaque because the native launch screen stays behind it.
const styles = StyleSheet.create({
  light: {flex: 1, backgroundColor: LIGHT_COLORS.background},
  dark: {flex: 1, backgroundColor: DARK_COLORS.background},
});
