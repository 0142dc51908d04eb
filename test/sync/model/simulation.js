import {createFakeSyncServer} from '../fakeSyncServer';
import {TODAY} from '../testPhone';
import {TEXT_FIELDS, UNIQUE_TEXT} from './actions';
import {createComparedServer} from './comparedServer';
import {startSimulatedPhone} from './simulatedPhone';

const {SYNC_SERVER_URL} = process.env;
// An edit time identifies its edit. Even intervals would give unrelated edits the same one.
const getIntervalMs = timeMs => 60_000 + Math.round(Math.abs(Math.sin(timeMs)) * 1e9);

/** Reduces a request to what release 0.1.0 sends for the same changes. */
function toFirstReleaseRequest({cursor, epoch, mutations}) {
  const toFirstReleaseMutation = ({baseFields, ageMs, isAutomatic, ...mutation}) => mutation;
  return {cursor, epoch, mutations: mutations.map(toFirstReleaseMutation)};
}

/**
 * Runs `sequence` on new phones and a new account, then syncs every phone without faults. Returns
 * the `phones`, the `savedChanges` in the order of their saves, and the `arrivals` at the server.
 */
export async function runSimulation(sequence, {phoneCount, olderPhoneIndex}) {
  let timeMs = Date.parse(TODAY);
  let textCount = 0;
  const getTimeMs = () => timeMs;
  const server = SYNC_SERVER_URL
    ? await createComparedServer(SYNC_SERVER_URL, getTimeMs)
    : createFakeSyncServer({pageSize: 1, getTimeMs});
  let backup = await server.createBackup();
  const savedChanges = [];
  // A Map keeps the position of the first arrival when a mutation is sent again.
  const arrivalsById = new Map();

  async function sendRequest(body, phoneIndex) {
    const isOlder = phoneIndex === olderPhoneIndex;
    const response = await server.handleRequest(isOlder ? toFirstReleaseRequest(body) : body);
    response.mutationResults.forEach((result, index) => {
      const {results = []} = arrivalsById.get(result.mutationId) ?? {};
      const arrival = {...body.mutations[index], phoneIndex, results: [...results, result]};
      arrivalsById.set(result.mutationId, arrival);
    });
    return response;
  }

  const phones = [];
  for (let phoneIndex = 0; phoneIndex < phoneCount; phoneIndex += 1) {
    phones[phoneIndex] = await startSimulatedPhone({
      getTimeMs,
      handleRequest: body => sendRequest(body, phoneIndex),
      onChangeSaved: change => savedChanges.push({...change, phoneIndex}),
    });
  }

  function fillUniqueText(change) {
    const texts = TEXT_FIELDS.filter(name => change.fields[name] === UNIQUE_TEXT).map(name => [
      name,
      `text-${++textCount}`,
    ]);
    return {...change, fields: {...change.fields, ...Object.fromEntries(texts)}};
  }

  const serverActions = {
    createBackup: async () => (backup = await server.createBackup()),
    restoreBackup() {
      // The server is stopped for a restore, which closes the connections of late requests.
      phones.forEach(phone => phone.dropAbandonedRequests());
      return server.restoreBackup(backup, {shouldRotateEpoch: false});
    },
    rotateEpoch: server.rotateEpoch,
  };
  // Three rounds: a phone can start an epoch in the first, after which the others upload.
  const finalSequence = [...phones.keys(), ...phones.keys(), ...phones.keys()].flatMap(phoneIndex =>
    ['completeSync', 'restartApp'].map(type => ({type, phoneIndex})),
  );
  for (const {type, phoneIndex, argument} of [...sequence, ...finalSequence]) {
    timeMs += getIntervalMs(timeMs);
    if (type in serverActions) {
      await serverActions[type]();
    } else {
      const filledArgument = type === 'saveChanges' ? argument.map(fillUniqueText) : argument;
      await phones[phoneIndex].runAction(type, filledArgument);
    }
  }
  return {phones, savedChanges, arrivals: [...arrivalsById.values()]};
}
