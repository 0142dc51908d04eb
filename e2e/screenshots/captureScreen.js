import path from 'node:path';
import {getVisibleText} from '../support/app';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const LAYOUT_DELAY_MS = 200;
const SMALL_PHONE = {width: 320, height: 568, insets: {top: 20, bottom: 0}};
const REGULAR_PHONE = {width: 390, height: 844, insets: {top: 47, bottom: 34}};
// Large text follows normal text, because its layout moves the scroll position.
const VARIANTS = [
  {name: '390-dark', device: REGULAR_PHONE, colorScheme: 'dark', fontScale: 1},
  {name: '390-light', device: REGULAR_PHONE, colorScheme: 'light', fontScale: 1},
  {name: '320-light', device: SMALL_PHONE, colorScheme: 'light', fontScale: 1},
  {name: '320-dark', device: SMALL_PHONE, colorScheme: 'dark', fontScale: 1},
  {name: '390-dark-large-text', device: REGULAR_PHONE, colorScheme: 'dark', fontScale: 2},
  {name: '320-light-large-text', device: SMALL_PHONE, colorScheme: 'light', fontScale: 2},
];
const DEFAULT_VARIANT = VARIANTS.find(({name}) => name === '390-light');

// An inset override lasts only as long as the DevTools session that set it.
const devToolsSessions = new WeakMap();

export function scrollToText(page, text) {
  return getVisibleText(page, text)
    .first()
    .evaluate(element => element.scrollIntoView());
}

async function applyVariant(page, {device: {width, height, insets}, colorScheme, fontScale}) {
  if (!devToolsSessions.has(page)) {
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  }
  await page.setViewportSize({width, height});
  await devToolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.emulateMedia({colorScheme});
  // The server's invitation page has no stand-ins.
  await page.evaluate(scale => globalThis.standIns?.simulateFontScale(scale), fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  // Charts redraw in the frames after onLayout.
  await page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve, {timeout: 1000})));
}

/** Saves the current state as build/screenshots/<variant>/<name>.png for each of VARIANTS. */
export async function captureScreen(page, name) {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`),
      style: '[aria-label="Dev menu"] {display: none !important}',
    });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
