import NativeFormData from 'react-native/Libraries/Network/FormData';
import {launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

test('an iPhone photo becomes a file part of the native FormData', async () => {
  const asset = {uri: 'file:///tmp/5F1E.jpg', type: 'image/jpg', fileName: '5F1E.jpg'};
  launchImageLibrary.mockResolvedValue({assets: [asset]});

  const body = new NativeFormData();
  body.append('photo', await photoPicker.pickPhoto());

  expect(body.getParts()).toMatchObject([
    {
      uri: 'file:///tmp/5F1E.jpg',
      headers: {
        'content-disposition': 'form-data; name="photo"; filename="meal.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

test('a cancelled picker resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});
  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('a picker error rejects with photo_invalid', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });
  await expect(photoPicker.pickPhoto()).rejects.toMatchObject({code: 'photo_invalid'});
});
