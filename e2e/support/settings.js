import {openApp, pressButton} from './app';

export async function openAppAtSettings(page, options) {
  await openApp(page, options);
  await pressButton(page, 'Settings');
}

/** Makes the server reject every drink, by corrupting its volume in transit. */
export function corruptSyncedDrinks(page) {
  return page.route('**/sync', route => {
    const postData = route.request().postData().replaceAll('"volumeMl":', '"volumeMl":-');
    return route.continue({postData});
  });
}

/** Counts the entries of every IndexedDB database whose name contains the rider's user id. */
export function countStoredEntries(page, rider) {
  return page.evaluate(async userId => {
    const getResult = request =>
      new Promise(resolve => request.addEventListener('success', () => resolve(request.result)));
    const databases = (await indexedDB.databases()).filter(({name}) => name.includes(userId));
    let entryCount = 0;
    for (const {name} of databases) {
      const database = await getResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        entryCount += await getResult(
          database.transaction(storeName).objectStore(storeName).count(),
        );
      }
      database.close();
    }
    return entryCount;
  }, rider.session.userId);
}
