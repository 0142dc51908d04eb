import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {Camera, useCameraDevice, useObjectOutput, VisionCamera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {camera} from './camera';

jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {FHD_4_3: {width: 1440, height: 1920}},
  isScannedCode: object => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
  usePhotoOutput: () => ({capturePhotoToFile: async () => ({filePath: '/tmp/photo.jpg'})}),
  VisionCamera: {requestCameraPermission: jest.fn()},
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

/** Delivers a frame with one UPC-E code per value, in the shape of the platform's scanner. */
function emitFrame(values) {
  if (Platform.OS === 'ios') {
    const [{onObjectsScanned}] = useObjectOutput.mock.lastCall;
    onObjectsScanned(values.map(value => ({type: 'upc-e', value})));
  } else {
    const [{onBarcodeScanned}] = useBarcodeScannerOutput.mock.lastCall;
    onBarcodeScanned(values.map(rawValue => ({format: 'upc-e', rawValue})));
  }
}

beforeEach(() => {
  Camera.mockClear();
  useCameraDevice.mockReturnValue({hasTorch: true});
});

test('a scan reports the first decoded code with its format', () => {
  const onScan = jest.fn();
  render(<camera.BarcodeViewfinder isActive onScan={onScan} />);
  emitFrame([]);
  emitFrame([undefined, '04252614']);
  expect(onScan.mock.calls).toEqual([[{text: '04252614', format: 'upc-e'}]]);
});

test.each([
  [true, 'on'],
  [false, undefined],
])('a device with hasTorch %s gets the torch mode %s', (hasTorch, expectedMode) => {
  useCameraDevice.mockReturnValue({hasTorch});
  render(<camera.BarcodeViewfinder isActive torchMode="on" />);
  expect(Camera.mock.lastCall[0].torchMode).toBe(expectedMode);
});

test('no session starts without a back camera', () => {
  useCameraDevice.mockReturnValue(undefined);
  render(<camera.BarcodeViewfinder isActive />);
  expect(Camera).not.toHaveBeenCalled();
});

test('the path of a photo becomes a file URL', async () => {
  const ref = createRef();
  render(<camera.PhotoViewfinder ref={ref} isActive />);
  expect((await ref.current.takePhoto()).uri).toBe('file:///tmp/photo.jpg');
});

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the status %s is the permission %s', (status, expectedPermission) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(camera.getPermission()).toBe(expectedPermission);
});

test('a refused request counts as denied while Android reports not-determined', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  await camera.requestPermission();
  expect(camera.getPermission()).toBe('denied');
});
