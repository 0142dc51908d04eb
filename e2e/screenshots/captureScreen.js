import path from 'node:path';
import {getVisibleText} from '../support/app';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const LAYOUT_DELAY_MS = 250;
const DEVICES = [
  {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {width: 390, height: 844, insets: {top: 47, bottom: 34}},
];

// An inset override lasts only as long as the DevTools session that set it.
const devToolsSessions = new WeakMap();

export function scrollToText(page, text) {
  return getVisibleText(page, text)
    .first()
    .evaluate(element => element.scrollIntoView());
}

/** Saves the current state as build/screenshots/<width>-<scheme>/<name>.png, in all four variants. */
export async function captureScreen(page, name) {
  if (!devToolsSessions.has(page)) {
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  }
  for (const {width, height, insets} of DEVICES) {
    await page.setViewportSize({width, height});
    await devToolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', {insets});
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${width}-${colorScheme}`, `${name}.png`),
        style: '[aria-label="Dev menu"] {display: none !important}',
      });
    }
  }
}
