import Wrench from 'lucide-react-native/icons/wrench';
import {useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {Icon} from '../../src/components/Icon';
import {Touchable} from '../../src/components/Touchable';
import {createStyleHook} from '../../src/theme';
import {signInRequest} from '../fakeIdentity';
import {simulateForeground} from '../fakeLifecycle';
import {DevMenu} from './DevMenu';
import {RiderChooser} from './RiderChooser';

export function DevOverlay({apiUrl}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {resolve} = useStore(signInRequest);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const closeMenu = () => {
    setIsMenuOpen(false);
    simulateForeground();
  };

  return (
    <>
      <Touchable
        aria-label="Dev menu"
        hitSlop={12}
        style={[styles.handle, {top: insets.top}]}
        onPress={() => setIsMenuOpen(true)}>
        <Icon icon={Wrench} color="onAccent" size={11} />
      </Touchable>
      {isMenuOpen ? <DevMenu onClose={closeMenu} /> : null}
      {resolve ? <RiderChooser apiUrl={apiUrl} onChoose={resolve} /> : null}
    </>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  handle: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
    backgroundColor: colors.secondaryText,
  },
}));
