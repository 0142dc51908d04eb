import {TODAY} from './riders';

/**
 * Opens the app, signed in as `rider` if given. `time` (HH:mm) starts the phone's clock at that time
 * today; `settings` are initial values of dev/devSettings.js. page.reload() restarts the app.
 */
export async function openApp(page, {rider, time, settings} = {}) {
  // An uncaught exception in the app fails the test.
  page.on('pageerror', error => {
    throw error;
  });
  if (time) {
    await page.clock.install({time: new Date(`${TODAY}T${time}`)});
  }
  await page.addInitScript(
    state => {
      // The script also runs in the frame of the fake Strava page, which has no storage access.
      if (window === window.top) {
        localStorage['roost-dev-settings'] ??= JSON.stringify({state, version: 0});
      }
    },
    {...settings, session: rider?.session ?? null},
  );
  await page.goto('/?optimized');
  if (rider) {
    await page.getByRole('tablist').waitFor();
  }
}

/** Changes dev/devSettings.js and returns the app to the foreground, as the dev menu does. */
export function switchStandIns(page, settings) {
  return page.evaluate(values => {
    globalThis.standIns.devSettings.setState(values);
    globalThis.standIns.simulateForeground();
  }, settings);
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

/** A string `name` must match whole; a RegExp may match part of a row's text. */
export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function chooseOption(page, name) {
  return page.getByRole('radio', {name, exact: true}).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

/** Screens under the top one stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export async function signInByName(page, riderName) {
  await pressButton(page, 'Continue with Apple');
  await fillField(page, 'Rider name', riderName);
  await pressButton(page, 'Sign in by name');
}
