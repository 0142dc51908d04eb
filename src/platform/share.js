import {Base64} from 'js-base64';
import Share from 'react-native-share';

export const share = {
  shareText: message => Share.open({message, failOnCancel: false}),

  /** Shares `files` ({name, mimeType, text}), which the library writes to the app's cache. */
  shareFiles: files =>
    Share.open({
      urls: files.map(({mimeType, text}) => `data:${mimeType};base64,${Base64.encode(text)}`),
      filenames: files.map(file => file.name),
      // On Android the library's FileProvider serves only the internal cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    }),
};
