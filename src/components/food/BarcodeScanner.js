import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {normalizeBarcode} from '../../domain/food/barcode';
import {createStyleHook, RADII} from '../../theme';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {ViewfinderFrame} from './ViewfinderFrame';

/** `lookup` is the mutation of useBarcodeLookup. The `camera` service runs while it is idle. */
export function BarcodeScanner({camera: {BarcodeViewfinder}, permission, lookup, onTypeCode}) {
  const {t} = useTranslation('food');
  const styles = useStyles();
  const [torchMode, setTorchMode] = useState();
  const [hasCameraError, setHasCameraError] = useState(false);

  const isTorchOn = torchMode === 'on';
  const idleHint = t(hasCameraError ? 'errors.camera_failed' : 'scan.hint');

  const handleScan = ({text, format}) => {
    const barcode = normalizeBarcode(text, format);
    if (barcode && lookup.isIdle) {
      setTorchMode(undefined);
      lookup.mutate(barcode);
    }
  };

  const preview = (
    <>
      <BarcodeViewfinder
        isActive={lookup.isIdle}
        torchMode={torchMode}
        onScan={handleScan}
        onError={() => setHasCameraError(true)}
      />
      <View style={styles.overlay}>
        <View style={styles.guide} />
      </View>
    </>
  );
  return (
    <ViewfinderFrame
      preview={permission === 'granted' ? preview : null}
      hint={lookup.isPending ? t('scan.lookingUp') : idleHint}>
      <Button
        isCompact
        variant="secondary"
        icon={Keyboard}
        label={t('scan.typeCode')}
        isLoading={lookup.isPending}
        onPress={onTypeCode}
      />
      <IconButton
        icon={Flashlight}
        label={t('scan.torch')}
        role="switch"
        aria-checked={isTorchOn}
        isPrimary={isTorchOn}
        onPress={() => setTorchMode(isTorchOn ? 'off' : 'on')}
      />
    </ViewfinderFrame>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  guide: {
    width: 240,
    height: 132,
    borderWidth: 3,
    borderColor: colors.onAccent,
    borderRadius: RADII.card,
  },
}));
