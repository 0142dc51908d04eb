import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {BackHandler, Keyboard, Platform, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {createStyleHook, ThemeScope, useTheme} from '../theme';
import {useAnnouncement} from './useAnnouncement';

const SetLayersContext = createContext(null);

/**
 * Draws every open SheetLayer over `children`, the latest on top. They are views of the app's own
 * window: iOS presents one Modal at a time, and an Android Modal does not share the keyboard.
 */
export function SheetStack({children}) {
  const styles = useStyles();
  const [layersById, setLayersById] = useState({});
  const layerIds = Object.keys(layersById);

  return (
    <SetLayersContext value={setLayersById}>
      <View aria-hidden={layerIds.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {layerIds.map(id => (
        <View
          key={id}
          aria-hidden={id !== layerIds.at(-1)}
          collapsable={false}
          style={styles.layer}>
          {layersById[id]}
        </View>
      ))}
    </SetLayersContext>
  );
}

/**
 * Shows `children` in the SheetStack while mounted, with the theme and navigation of its parent.
 * They update one commit after the parent, so a text input's value must be state among `children`,
 * as a form field's is. A field can take focus in `onShow`; without `onShow` the keyboard closes.
 */
export function SheetLayer(props) {
  const id = useId();
  const setLayersById = useContext(SetLayersContext);
  const {scheme} = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const keepsKeyboard = Boolean(props.onShow);

  useLayoutEffect(() => {
    const layer = (
      <ThemeScope scheme={scheme}>
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <Dialog {...props} />
          </NavigationRouteContext>
        </NavigationContext>
      </ThemeScope>
    );
    setLayersById(layersById => ({...layersById, [id]: layer}));
  });

  useLayoutEffect(
    () => () => setLayersById(({[id]: _removed, ...layersById}) => layersById),
    [id, setLayersById],
  );

  useLayoutEffect(() => {
    if (!keepsKeyboard) {
      Keyboard.dismiss();
    }
  }, [keepsKeyboard]);

  return null;
}

function Dialog({label, onShow, onClose, children}) {
  const styles = useStyles();
  const handleShow = useEffectEvent(() => onShow?.());
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useAnnouncement(label);

  useEffect(() => {
    // A native input ignores focus() until it is attached to the window, in the next frame.
    const frameId = requestAnimationFrame(() => handleShow());
    return () => cancelAnimationFrame(frameId);
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView role="dialog" aria-label={label} behavior="padding" style={styles.scrim}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  content: {flex: 1},
  layer: {position: 'absolute', inset: 0},
  scrim: {flex: 1, backgroundColor: colors.scrim},
}));
