import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';

/**
 * Stores read receipts until the server acknowledges them. `state` maps a group's id to the receipt
 * `{groupId, messageId}`, and a ride notice's id to `{noticeId}`.
 */
export async function openReadReceipts(deviceStorage) {
  const state = createStore(
    persist(() => ({}), {
      name: 'readReceipts',
      storage: createJSONStorage(() => deviceStorage),
      skipHydration: true,
    }),
  );
  await state.persist.rehydrate();

  const storeEntries = entries =>
    state.setState(Object.fromEntries(entries), true).catch(console.error);
  const listEntries = () => Object.entries(state.getState());

  return {
    state,
    addReceipt: receipt =>
      storeEntries([...listEntries(), [receipt.groupId ?? receipt.noticeId, receipt]]),
    /** Keeps a receipt that has replaced `receipt`. */
    removeReceipt: receipt => storeEntries(listEntries().filter(([, other]) => other !== receipt)),
  };
}
