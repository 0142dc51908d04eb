import {version} from '../app.json';
import {Button} from '../src/components/Button';
import {connectivity} from '../src/platform/connectivity';
import {createPhotoFile} from '../src/platform/photoFile';
import {createFakeCameraServices} from './camera/fakeCamera';
import {devSettings} from './devSettings';
import {fakeBilling} from './fakeBilling';
import {fakeHealth} from './fakeHealth';
import {fakeIdentity} from './fakeIdentity';
import {fakeLifecycle} from './fakeLifecycle';
import {fakeLinks} from './fakeLinks';
import {addOfflineSwitch, createFakeConnectivity, fetchWithModelMode} from './fakeNetwork';
import {fakeNotifications} from './fakeNotifications';

/** The stand-ins of every dev build, on a phone too. */
export const fakeServices = {
  billing: fakeBilling,
  connectivity: createFakeConnectivity(connectivity),
  fetch: addOfflineSwitch(fetchWithModelMode),
  identity: fakeIdentity,
  lifecycle: fakeLifecycle,
};

/** The stand-ins for native modules, which the browser preview and Jest do not have. */
export const fakeNativeServices = {
  ...createFakeCameraServices(async () => createPhotoFile('file:///meal.jpg')),
  config: {
    apiUrl: 'http://localhost:8000',
    appVersion: version,
    storeUrl: 'https://store.example/roost',
    termsUrl: 'https://roost.example/terms',
    privacyUrl: 'https://roost.example/privacy',
    supportEmail: 'support@roost.example',
    manageSubscriptionUrl: 'https://store.example/subscriptions',
    defaultUnitSystem: 'metric',
  },
  documentPicker: {pickFiles: async () => []},
  haptics: {playSuccess() {}, playTick() {}, playAlert() {}},
  health: fakeHealth,
  keepAwake: {activate() {}, deactivate() {}},
  links: fakeLinks,
  notifications: fakeNotifications,
  share: {async shareText() {}, async shareFiles() {}, async deleteSharedFiles() {}},
  SignInButton: props => <Button variant="inverse" {...props} />,
  tokenStorage: {
    loadSession: async () => devSettings.getState().session,
    saveSession: async session => devSettings.setState({session}),
    clearSession: async () => devSettings.setState({session: null}),
    loadUnrevokedTokens: async () => devSettings.getState().unrevokedTokens,
    saveUnrevokedTokens: async unrevokedTokens => devSettings.setState({unrevokedTokens}),
  },
};
