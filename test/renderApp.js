import {randomUUID} from 'node:crypto';
import {render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {devSettings} from '../dev/devSettings';
import {addOfflineSwitch} from '../dev/fakeNetwork';
import {fakeNativeServices, fakeServices} from '../dev/fakeServices';
import {createProfileRecord} from '../dev/history/sampleProfile';
import {App} from '../src/App';
import {createFakeApi} from './fakeApi';
import {createFakeSocket} from './fakeSocket';

/**
 * Renders the whole app for a signed-in rider, on stand-in services and an in-memory API, and waits
 * for its first screen. `profile: null` starts at Onboarding and `entitlement: null` at the Paywall.
 * See createFakeApi for `routes`.
 */
export async function renderApp({
  profile,
  records = [],
  entitlement = 'active',
  routes,
  services,
  settings,
} = {}) {
  const api = await createFakeApi({
    records: profile === null ? records : [createProfileRecord(profile), ...records],
    entitlement,
    routes,
  });
  devSettings.setState({
    ...devSettings.getInitialState(),
    session: {userId: randomUUID(), token: 'test-token'},
    ...settings,
  });
  render(
    <App
      services={{
        ...fakeNativeServices,
        ...fakeServices,
        createSocket: () => createFakeSocket(),
        DateTimeInput: FakeDateTimeInput,
        fetch: addOfflineSwitch(request => api.fetch(request)),
        ...services,
      }}
    />,
  );
  await screen.findAllByRole('button');
  return {api};
}

/** Set its value with pickDateTime in interactions.js. */
function FakeDateTimeInput({label, onChange}) {
  return <View accessible aria-label={label} onChange={onChange} />;
}
