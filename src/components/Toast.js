import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getErrorMessage} from '../i18n';
import {createStyleHook, RADII, SPACING, ThemeScope} from '../theme';
import {Button} from './Button';
import {ignoreDoubleTap} from './DoubleTapGuard';
import {BarFontScale} from './fontScale';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const VISIBLE_DURATION_MS = 5000;

const ToastActionsContext = createContext(null);
const CurrentToastContext = createContext(null);

/**
 * Returns `{showMessage(text), showUndo(text, undo), showError(error), hideToast()}`, and
 * `offerUndo(savePromise, text)`, which shows the undo or the error that `savePromise` settles with.
 */
export function useToast() {
  return useContext(ToastActionsContext);
}

export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(() => {
    const showUndo = (message, undo) => setToast({message, undo});
    const showError = error => setToast({message: getErrorMessage(error)});
    return {
      showMessage: message => setToast({message}),
      showUndo,
      showError,
      offerUndo: (savePromise, message) =>
        savePromise.then(undo => showUndo(message, undo), showError),
      hideToast: () => setToast(null),
    };
  }, []);

  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

/** Shows the current toast at the bottom of its parent. A tap on the message dismisses it. */
export function ToastOutlet({bottomInset}) {
  const toast = useContext(CurrentToastContext);
  return toast ? (
    <ThemeScope scheme="dark">
      <BarFontScale>
        <ToastBar {...toast} bottomInset={bottomInset} />
      </BarFontScale>
    </ThemeScope>
  ) : null;
}

function ToastBar({message, undo, bottomInset}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {hideToast, showError} = useToast();

  const handleUndo = () => {
    hideToast();
    undo().catch(showError);
  };

  return (
    <View role="status" style={[styles.bar, {bottom: bottomInset + SPACING.sm}]}>
      <Text
        variant="label"
        numberOfLines={3}
        style={styles.message}
        onPress={ignoreDoubleTap(hideToast)}>
        {message}
      </Text>
      {undo ? <Button variant="link" label={t('actions.undo')} onPress={handleUndo} /> : null}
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
