import {readdirSync, readFileSync, rmSync} from 'node:fs';
import {Dirs} from 'react-native-file-access';
import Share from 'react-native-share';
import {share} from './share';

jest.mock('react-native-share', () => ({open: jest.fn()}));
// As on Android, mkdir rejects an existing path and unlink a missing one.
jest.mock('react-native-file-access', () => {
  const fs = require('node:fs');
  return {
    Dirs: {CacheDir: fs.mkdtempSync(`${require('node:os').tmpdir()}/roost-`)},
    FileSystem: {
      exists: async path => fs.existsSync(path),
      mkdir: fs.promises.mkdir,
      unlink: path => fs.promises.rm(path, {recursive: true}),
      writeFile: fs.promises.writeFile,
    },
  };
});

const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;
const RIDES_FILE = {name: 'rides.csv', mimeType: 'text/csv', text: 'Évian'};

afterAll(() => rmSync(Dirs.CacheDir, {recursive: true}));

test('files are written to the cache and shared by their file URLs', async () => {
  await share.shareFiles([RIDES_FILE]);

  expect(readFileSync(`${EXPORT_DIRECTORY}/rides.csv`, 'utf8')).toBe('Évian');
  expect(Share.open).toHaveBeenLastCalledWith({
    urls: [`file://${EXPORT_DIRECTORY}/rides.csv`],
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('a second export replaces the files of the first', async () => {
  await share.shareFiles([RIDES_FILE]);
  await share.shareFiles([{...RIDES_FILE, name: 'drinks.csv'}]);

  expect(readdirSync(EXPORT_DIRECTORY)).toEqual(['drinks.csv']);
});

test('deleteSharedFiles empties the cache', async () => {
  await share.shareFiles([RIDES_FILE]);
  await share.deleteSharedFiles();

  expect(readdirSync(Dirs.CacheDir)).toEqual([]);
});
