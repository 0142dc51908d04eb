require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's own cleanup yields to the event loop first, where a timer of a component that is
// still mounted would update it outside `act`.
require('@testing-library/react-native/dont-cleanup-after-each');
const {cleanupAsync, configure} = require('@testing-library/react-native');

afterEach(cleanupAsync);
configure({asyncUtilTimeout: 30_000});
