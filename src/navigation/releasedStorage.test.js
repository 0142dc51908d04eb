import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {createFakeSocket} from '../../test/fakeSocket';
import firstStorage from '../../test/fixtures/phoneStorage-0.1.0.json';
import secondStorage from '../../test/fixtures/phoneStorage-0.2.0.json';
import {buildGroup, buildMember} from '../../test/groupResponses';
import {openTab, pressButton} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

const RECALCULATED_COLLECTIONS = ['scores', 'targets'];
// Both fixtures belong to this rider.
const {session} = firstStorage;

const FIRST_RELEASE = {
  version: '0.1.0',
  databases: firstStorage.databases,
  now: '2027-01-09T21:30',
  recordCount: 45,
  queuedMessage: {
    groupId: 'a1b1f4bb-83e5-41dc-9e87-7a3c91e06300',
    clientId: '6b3b14c8-b230-4783-b450-a5253d72d1c4',
  },
};
const SECOND_RELEASE = {
  version: '0.2.0',
  databases: secondStorage.databases,
  now: '2027-01-10T09:10',
  recordCount: 39,
  queuedMessage: {
    groupId: '5672fd45-6e9b-4ff5-a5d6-d23077ee2e7f',
    clientId: '04ab07d0-c90e-45da-a1d0-b9691c70b1d5',
  },
};

async function installStorage({databases, now}) {
  jest.useFakeTimers({now: new Date(now), advanceTimers: true});
  clearAllMockStorages();
  for (const [name, values] of Object.entries(databases)) {
    await createAsyncStorage(name).setMany(values);
  }
}

const renderOffline = services => renderApp({services, settings: {session, isOffline: true}});

async function openChat() {
  await renderOffline();
  await openTab(/^Groups/);
  await pressButton(/Mud Hounds/);
}

async function exportRecords() {
  const shareFiles = jest.fn();
  await renderOffline({share: {shareFiles}});
  await pressButton(/^Settings/);
  await pressButton(/^Export data/);
  await pressButton('Export as JSON');
  await pressButton('Export without messages');
  await waitFor(() => expect(shareFiles).toHaveBeenCalled());
  await screen.findByRole('button', {name: 'Export as JSON', disabled: false});
  const [[file]] = shareFiles.mock.lastCall;
  return JSON.parse(file.text).records;
}

/** Omits the food entry Apple of release 0.1.0, which an unsent change deletes. */
function listConfirmedRecords({databases}) {
  return Object.entries(databases[`roost-${session.userId}`])
    .filter(([key]) => /^(shard|onDemand):/.test(key))
    .flatMap(([, text]) => JSON.parse(text).data)
    .filter(({isDeleted, fields}) => !isDeleted && !(fields.meal && fields.name === 'Apple'));
}

describe.each([FIRST_RELEASE, SECOND_RELEASE])('the storage of release $version', release => {
  beforeEach(() => installStorage(release));

  test('the export has every confirmed record', async () => {
    const records = await exportRecords();

    const confirmedRecords = listConfirmedRecords(release);
    expect(confirmedRecords).toHaveLength(release.recordCount);
    confirmedRecords.forEach(({collection, id, fields}) => {
      const expected = RECALCULATED_COLLECTIONS.includes(collection) ? {id} : {id, ...fields};
      expect(records[collection]).toContainEqual(expect.objectContaining(expected));
    });
  });

  test('the workout in progress resumes at its second set', async () => {
    await renderOffline();

    await pressButton('Resume');

    expect(await screen.findByRole('button', {name: /^Correct set 1/})).toBeOnTheScreen();
  });

  test('an old race is in the race history', async () => {
    await renderOffline();
    await openTab('Ride');

    await pressButton('Race history');

    expect(await screen.findByRole('button', {name: /Granite Scramble/})).toBeOnTheScreen();
  });

  test('the unsaved change is still reported', async () => {
    await renderOffline();

    await pressButton(/^Settings/);

    expect(await screen.findAllByText(/^1 change was not saved/)).not.toEqual([]);
  });

  test('the chat has its cached messages, the queued message and the draft', async () => {
    await openChat();

    expect(await screen.findByText('River crossing is washed out.')).toBeOnTheScreen();
    expect(await screen.findByText('North trail instead?')).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('I’ll bring the tow')).toBeOnTheScreen();
  });

  test('the queued message is sent under its stored clientId', async () => {
    const socket = createFakeSocket();
    const group = buildGroup({
      id: release.queuedMessage.groupId,
      members: [buildMember(session.userId)],
    });

    await renderApp({
      settings: {session},
      services: {createSocket: () => socket},
      routes: {'GET /groups': () => [group]},
    });

    const payload = {...release.queuedMessage, text: 'North trail instead?'};
    await waitFor(() => expect(socket.sentEvents).toContainEqual({event: 'chat:send', payload}));
  });
});

describe('what only the storage of release 0.1.0 holds', () => {
  beforeEach(() => installStorage(FIRST_RELEASE));

  test('the export applies the unsent changes and omits deleted records', async () => {
    const {foodEntries, rides} = await exportRecords();

    expect(foodEntries.map(({name}) => name).sort()).toEqual([
      'Oats, dry',
      'Paddock burger',
      'Pasta, cooked',
      'Salmon, cooked',
    ]);
    expect(rides.map(({name, notes}) => [name, notes])).toEqual([
      ['Granite Scramble', 'Two clicks less rebound felt good.'],
      ['Wolf Creek', 'Arm pump on the last climb.'],
      ['Quarry loop', undefined],
      ['Mud Hounds', undefined],
      ['Black Ridge Extreme', undefined],
    ]);
  });

  test('the unsent changes reach the server', async () => {
    const {api} = await renderApp({profile: null, settings: {session}});

    await waitFor(async () =>
      expect(await api.listRecords('rides')).toContainEqual(
        expect.objectContaining({position: 12, notes: 'Two clicks less rebound felt good.'}),
      ),
    );
  });

  test('the water total is the typed 1,500 ml and the later 250 ml drink', async () => {
    await renderOffline();

    expect(await screen.findByText('1,750')).toBeOnTheScreen();
  });

  test('an old done workout is in the training history', async () => {
    await renderOffline();
    await openTab('Train');

    await pressButton(/^Training history/);

    expect(await screen.findByRole('button', {name: /Legs and grip/})).toBeOnTheScreen();
  });

  test('a workout left in progress two months ago keeps its set', async () => {
    jest.setSystemTime(new Date('2027-03-09T21:30'));

    const {api} = await renderApp({profile: null, settings: {session}});

    await waitFor(async () =>
      expect(await api.listRecords('workoutSets')).toMatchObject([{date: '2027-01-09', number: 1}]),
    );
  });
});

describe('what only the storage of release 0.2.0 holds', () => {
  beforeEach(() => installStorage(SECOND_RELEASE));

  test('the track of the unsent recording reaches the server', async () => {
    const {api} = await renderApp({profile: null, settings: {session}});

    await waitFor(async () =>
      expect(await api.listRecords('tracks')).toContainEqual(
        expect.objectContaining({id: 'file:1799316240'}),
      ),
    );
  });

  test('the water total is the synced 500 ml and the unsent 250 ml', async () => {
    await renderOffline();

    expect(await screen.findByText('750')).toBeOnTheScreen();
  });

  test('the notes that lost to another phone can be reviewed', async () => {
    await renderOffline();

    const [reviewButton] = await screen.findAllByRole('button', {name: 'Review'});
    await fireEventAsync.press(reviewButton);

    expect(await screen.findByText(/Lost the rear brake on lap two/)).toBeOnTheScreen();
  });

  test('an old moto day is in the race history', async () => {
    await renderOffline();
    await openTab('Ride');

    await pressButton('Race history');

    expect(await screen.findByRole('button', {name: /Sandhill MX/})).toBeOnTheScreen();
  });
});
