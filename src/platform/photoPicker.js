import {launchImageLibrary} from 'react-native-image-picker';
import {CodedError} from '../domain/CodedError';
import {createPhotoFile} from './photoFile';

// Resizing keeps the upload small, and makes iOS encode a HEIC photo as JPEG.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
};

export const photoPicker = {
  /** Resolves to a FormData file, or to null when the rider cancels. */
  async pickPhoto() {
    const {didCancel, errorMessage, assets} = await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (!assets?.[0]?.uri) {
      const message = errorMessage ?? 'launchImageLibrary returned no asset';
      throw new CodedError({code: 'photo_invalid', message});
    }
    return createPhotoFile(assets[0].uri);
  },
};
