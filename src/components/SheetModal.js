import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {Keyboard, KeyboardAvoidingView, Modal, View} from 'react-native';
import {createStyleHook} from '../theme';

const SetLayersContext = createContext(null);

/**
 * Shows `children` over the screen, clear of the keyboard. One that is nested in another becomes a
 * layer of the outer Modal: when nested Modals unmount together, iOS dismisses only the inner one,
 * and the outer one stays, invisible, and blocks all touches.
 */
export function SheetModal(props) {
  const isNested = useContext(SetLayersContext) !== null;
  return isNested ? <LayerPortal layer={props} /> : <RootModal {...props} />;
}

function RootModal({label, onShow, onClose, children}) {
  const styles = useStyles();
  const [layersById, setLayersById] = useState({});
  const topLayer = Object.values(layersById).at(-1);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={onShow}
      onRequestClose={topLayer?.onClose ?? onClose}>
      <SetLayersContext value={setLayersById}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View style={styles.content}>
            <View aria-hidden={Boolean(topLayer)} collapsable={false} style={styles.content}>
              {children}
            </View>
            {Object.entries(layersById).map(([id, layer]) => (
              <Layer key={id} isCovered={layer !== topLayer} {...layer} />
            ))}
          </View>
        </KeyboardAvoidingView>
      </SetLayersContext>
    </Modal>
  );
}

function LayerPortal({layer}) {
  const id = useId();
  const setLayersById = useContext(SetLayersContext);

  useLayoutEffect(() => {
    setLayersById(layersById => ({...layersById, [id]: layer}));
  }, [id, layer, setLayersById]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayersById(({[id]: _removed, ...layersById}) => layersById);
  }, [id, setLayersById]);

  return null;
}

function Layer({label, isCovered, onShow, children}) {
  const styles = useStyles();
  const handleShow = useEffectEvent(() => onShow?.());

  useEffect(() => {
    handleShow();
  }, []);

  return (
    <View role="dialog" aria-label={label} aria-hidden={isCovered} style={styles.layer}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  content: {flex: 1},
  layer: {position: 'absolute', inset: 0, backgroundColor: colors.scrim},
}));
