import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import {createDeviceStorage} from './createDeviceStorage';
import {migrateStoredProgress} from './workoutStorage';

let deviceStorage;

beforeEach(async () => {
  clearAllMockStorages();
  deviceStorage = createDeviceStorage(createAsyncStorage('account'));
  await deviceStorage.setItem('workoutProgress:2027-06-15', '{"planId":"plan"}');
});

test('a failed migration runs again', async () => {
  const migrateProgress = jest.fn().mockRejectedValueOnce(new Error('Disk is full'));
  await expect(migrateStoredProgress(deviceStorage, migrateProgress)).rejects.toThrow();

  await migrateStoredProgress(deviceStorage, migrateProgress);

  expect(migrateProgress).toHaveBeenNthCalledWith(2, '2027-06-15', {planId: 'plan'});
});

test('a completed migration does not search the storage again', async () => {
  await migrateStoredProgress(deviceStorage, async () => {});
  jest.spyOn(deviceStorage, 'listKeys');

  await migrateStoredProgress(deviceStorage, async () => {});

  expect(deviceStorage.listKeys).not.toHaveBeenCalled();
});
