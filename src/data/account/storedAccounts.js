// The index of the accounts on this phone, each `{databaseName, userId, owner?}`. A database keeps
// its name when a restored server gives its rider another `userId`. Only the server reads `owner`.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {callStorage} from '../records/jsonStorage';

const INDEX_DATABASE_NAME = 'roost-accounts';

const callIndex = operation =>
  callStorage(() => operation(createAsyncStorage(INDEX_DATABASE_NAME)));

export async function listStoredAccounts() {
  const texts = await callIndex(async index => index.getMany(await index.getAllKeys()));
  return Object.entries(texts).map(([databaseName, text]) => ({databaseName, ...JSON.parse(text)}));
}

export function saveStoredAccount({databaseName, ...fields}) {
  return callIndex(index => index.setItem(databaseName, JSON.stringify(fields)));
}

export function removeFromIndex({databaseName}) {
  return callIndex(index => index.removeItem(databaseName));
}

async function eraseStoredAccount(account) {
  await callStorage(() => createAsyncStorage(account.databaseName).clear());
  await removeFromIndex(account);
}

/** Release 0.1.0 had no index, and named each database as this does. */
export async function findOrAddStoredAccount(userId) {
  const existingAccount = (await listStoredAccounts()).find(account => account.userId === userId);
  if (existingAccount) {
    return existingAccount;
  }
  const account = {databaseName: `roost-${userId}`, userId};
  await saveStoredAccount(account);
  return account;
}

/** Erases the deleted accounts, and gives `userId` the database that the same identity used. */
export async function applySignInResponse({userId, owner, storedAccountStatuses}) {
  const accounts = await listStoredAccounts();
  const listWithStatus = status =>
    accounts.filter(account => storedAccountStatuses[account.userId] === status);
  await Promise.all(listWithStatus('deleted').map(eraseStoredAccount));

  const isStored = accounts.some(account => account.userId === userId);
  const [earlierAccount] = isStored ? [] : listWithStatus('owned');
  const account = earlierAccount ?? (await findOrAddStoredAccount(userId));
  await saveStoredAccount({...account, userId, owner});
}
