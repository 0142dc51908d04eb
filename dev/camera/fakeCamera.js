import {useImperativeHandle} from 'react';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {Button} from '../../src/components/Button';
import {Row} from '../../src/components/Stack';
import {devSettings} from '../devSettings';
import {MEAL_SCENE, PRODUCT_SCENE} from './scenes';

const BARCODES = {'Known product': '5012345678900', Unknown: '4006381333931'};

function Scene({xml, isDimmed}) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}>
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
}

/** Each button simulates a barcode scan. */
function BarcodeViewfinder({isActive, torchMode, onScan}) {
  return (
    <>
      <Scene xml={PRODUCT_SCENE} isDimmed={torchMode !== 'on'} />
      <Row style={styles.products}>
        {Object.entries(BARCODES).map(([label, text]) => (
          <Button
            key={label}
            isCompact
            variant="secondary"
            label={label}
            isDisabled={!isActive}
            onPress={() => onScan({text, format: 'ean-13'})}
          />
        ))}
      </Row>
    </>
  );
}

/** Returns the `camera` and `photoPicker` services. `createPhoto` resolves to a FormData file. */
export function createFakeCameraServices(createPhoto) {
  function PhotoViewfinder({ref}) {
    useImperativeHandle(ref, () => ({takePhoto: createPhoto}));
    return <Scene xml={MEAL_SCENE} />;
  }
  return {
    camera: {
      getPermission: () => devSettings.getState().cameraPermission,
      requestPermission: async () => devSettings.setState({cameraPermission: 'granted'}),
      async deletePhoto() {},
      BarcodeViewfinder,
      PhotoViewfinder,
    },
    photoPicker: {pickPhoto: createPhoto},
  };
}

const styles = StyleSheet.create({
  dimmed: {opacity: 0.7},
  products: {position: 'absolute', top: 58, left: 0, right: 0, justifyContent: 'center'},
});
