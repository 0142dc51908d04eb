import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';

// On Android, react-native-share's FileProvider serves the cache directory.
const SHARED_DIRECTORY = `${Dirs.CacheDir}/exports`;

async function deleteSharedFiles() {
  if (await FileSystem.exists(SHARED_DIRECTORY)) {
    await FileSystem.unlink(SHARED_DIRECTORY);
  }
}

async function writeSharedFile({name, text}) {
  const path = `${SHARED_DIRECTORY}/${name}`;
  await FileSystem.writeFile(path, text);
  return `file://${path}`;
}

export const share = {
  shareText: message => Share.open({message, failOnCancel: false}),

  /**
   * Shares `files` ({name, mimeType, text}), which have one MIME type. They stay until the next call
   * or `deleteSharedFiles()`, because an Android app reads them after the share sheet has closed.
   */
  async shareFiles(files) {
    await deleteSharedFiles();
    await FileSystem.mkdir(SHARED_DIRECTORY);
    const urls = await Promise.all(files.map(writeSharedFile));
    await Share.open({urls, type: files[0].mimeType, failOnCancel: false});
  },

  deleteSharedFiles,
};
