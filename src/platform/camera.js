import {useImperativeHandle} from 'react';
import {StyleSheet} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import {createPhotoFile} from './photoFile';
import {useBarcodeOutput} from './useBarcodeOutput';

// After a first refusal Android still reports 'not-determined', because it may ask once more.
let wasRequestRefused = false;

function BackCamera({output, isActive, torchMode, onError}) {
  const device = useCameraDevice('back');
  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={device.hasTorch ? torchMode : undefined}
      // Android's default mode does not support views layered over the preview.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onError={onError}
    />
  );
}

/**
 * Calls `onScan({text, format})` for each frame with a product barcode. `torchMode` is 'on', 'off'
 * or undefined, which it must be while the session starts: Android rejects either mode until then.
 */
function BarcodeViewfinder({onScan, ...cameraProps}) {
  const output = useBarcodeOutput({onScan, onError: cameraProps.onError});
  return <BackCamera output={output} {...cameraProps} />;
}

/** `ref` receives `takePhoto()`, which resolves to a FormData file. */
function PhotoViewfinder({ref, ...cameraProps}) {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await output.capturePhotoToFile({}, {});
      return createPhotoFile(`file://${filePath}`);
    },
  }));
  return <BackCamera output={output} {...cameraProps} />;
}

export const camera = {
  getPermission() {
    const status = VisionCamera.cameraPermissionStatus;
    if (status === 'authorized') {
      return 'granted';
    }
    return status === 'not-determined' && !wasRequestRefused ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    wasRequestRefused = !(await VisionCamera.requestCameraPermission());
  },
  /** Deletes the temporary file of a photo that was taken or picked. */
  deletePhoto: photo => FileSystem.unlink(photo.uri),
  BarcodeViewfinder,
  PhotoViewfinder,
};
