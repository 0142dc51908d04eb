import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getErrorMessage} from '../i18n';
import {createStyleHook, RADII, SPACING, ThemeScope} from '../theme';
import {Button} from './Button';
import {Text} from './Text';

const VISIBLE_DURATION_MS = 5000;
// Clears the tab bar together with a screen's footer button.
const BOTTOM_OFFSET = 140;

const ToastContext = createContext(null);

/** Returns `{showMessage(text), showUndo(text, undo), showError(error)}`. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(
    () => ({
      showMessage: message => setToast({message}),
      showUndo: (message, undo) => setToast({message, undo}),
      showError: error => setToast({message: getErrorMessage(error)}),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const handleUndo = () => {
    setToast(null);
    toast.undo().catch(actions.showError);
  };

  return (
    <ToastContext value={actions}>
      {children}
      {toast ? (
        <ThemeScope scheme="dark">
          <ToastBar message={toast.message} onUndo={toast.undo ? handleUndo : undefined} />
        </ThemeScope>
      ) : null}
    </ToastContext>
  );
}

function ToastBar({message, onUndo}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.bar, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
      <Text variant="label" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {onUndo ? <Button variant="link" label={t('actions.undo')} onPress={onUndo} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.row,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 6px 20px -6px ${colors.scrim}`,
  },
  message: {flex: 1, paddingVertical: SPACING.lg},
}));
