import {config} from './config';

jest.mock('react-native-config', () =>
  require('node:util').parseEnv(require('node:fs').readFileSync('dev/debug.env', 'utf8')),
);
jest.mock('react-native-localize', () => ({usesMetricSystem: () => false}));

test('a debug build has a value for every setting', () => {
  expect(Object.keys(config).filter(name => !config[name])).toEqual([]);
});

test('a debug build calls the dev server', () => {
  expect(config.apiUrl).toBe('http://localhost:8000');
});

test('a region without the metric system defaults to imperial units', () => {
  expect(config.defaultUnitSystem).toBe('imperial');
});
