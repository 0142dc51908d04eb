import {Buffer} from 'node:buffer';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import {documentPicker} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  FileSystem: {readFileChunk: jest.fn(), stat: jest.fn(), unlink: jest.fn()},
}));

/** As on Android, a chunk always has the requested length. */
function mockFileContent(content) {
  FileSystem.stat.mockResolvedValue({size: content.length});
  FileSystem.readFileChunk.mockImplementation(async (_path, offset, length, encoding) =>
    Buffer.concat([content.subarray(offset)], length).toString(encoding),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([
    {uri: 'content://downloads/17', name: 'results.csv', size: 3},
    {uri: 'content://downloads/18', name: null, size: null},
  ]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/5F1E/document'}]);
  mockFileContent(Buffer.of(1, 2, 3));
});

async function readFirstFile() {
  const [file] = await documentPicker.pickFiles();
  return file.readBytes();
}

test('several files are listed without being copied', async () => {
  expect(await documentPicker.pickFiles({allowsMultiple: true})).toMatchObject([
    {name: 'results.csv', sizeBytes: 3},
    {name: '', sizeBytes: null},
  ]);
  expect(pick).toHaveBeenCalledWith({allowMultiSelection: true});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('the bytes come from a local copy', async () => {
  expect([...(await readFirstFile())]).toEqual([1, 2, 3]);
  expect(FileSystem.readFileChunk).toHaveBeenCalledWith('/cache/5F1E/document', 0, 3, 'base64');
});

test('a file of several chunks is read whole', async () => {
  const content = Buffer.alloc(7_000_001, 'pattern');
  mockFileContent(content);
  expect(content.equals(await readFirstFile())).toBe(true);
  expect(FileSystem.readFileChunk).toHaveBeenCalledTimes(3);
});

test('the local copy is deleted after it is read', async () => {
  await readFirstFile();
  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/5F1E/document');
});

test('a failed copy rejects with file_unreadable', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data was copied'}]);
  await expect(readFirstFile()).rejects.toMatchObject({code: 'file_unreadable'});
});

test('a cancelled picker resolves to no files', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await documentPicker.pickFiles()).toEqual([]);
});

test('an opened file has the name and size of its decoded path', async () => {
  FileSystem.stat.mockResolvedValue({filename: 'Ride #2.fit', size: 3});
  const file = await documentPicker.openFile('file:///Inbox/Ride%20%232.fit');
  expect(FileSystem.stat).toHaveBeenCalledWith('/Inbox/Ride #2.fit');
  expect(file).toMatchObject({name: 'Ride #2.fit', sizeBytes: 3});
});

test('an opened file is readable when its provider gives no metadata', async () => {
  FileSystem.stat.mockRejectedValueOnce(new Error('ENOENT'));
  const file = await documentPicker.openFile('content://mail/17');
  expect([...(await file.readBytes())]).toEqual([1, 2, 3]);
});
