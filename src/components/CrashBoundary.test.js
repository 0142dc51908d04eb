import {screen} from '@testing-library/react-native';
import {fakeNativeServices} from '../../dev/fakeServices';
import {pressButton} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';
import {loadCrashReport, recordFatalErrors} from '../data/crashReport';

describe('after a render error', () => {
  const shareText = jest.fn(async () => {});

  function BrokenDateTimeInput() {
    throw new Error('The picker failed');
  }

  beforeEach(async () => {
    shareText.mockClear();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const share = {...fakeNativeServices.share, shareText};
    await renderApp({services: {share, DateTimeInput: BrokenDateTimeInput}});
    await pressButton(/No ride planned/);
  });

  test('Restart returns to Today', async () => {
    await pressButton('Restart Roost');

    expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
  });

  test('the crash screen shares the error', async () => {
    await pressButton('Share error report');

    expect(shareText).toHaveBeenCalledWith(expect.stringContaining('Error: The picker failed'));
  });

  test('Settings shares the error after a restart', async () => {
    await pressButton('Restart Roost');
    await pressButton('Settings');
    await pressButton(/^Share error report/);

    expect(shareText).toHaveBeenCalledWith(expect.stringContaining('Error: The picker failed'));
  });
});

test('a fatal error is stored before the default handler ends the app', async () => {
  let reportPromise;
  const setGlobalHandler = jest.fn();
  globalThis.ErrorUtils = {
    getGlobalHandler: () => () => (reportPromise = loadCrashReport()),
    setGlobalHandler,
  };
  recordFatalErrors({appVersion: '1.2.3'});

  const [handleError] = setGlobalHandler.mock.lastCall;
  await handleError(new Error('The timer failed'), true);

  expect((await reportPromise).text).toMatch(/^Roost 1\.2\.3, .*\nError: The timer failed/);
});
