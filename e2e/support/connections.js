import {randomInt} from 'node:crypto';
import {expect} from '@playwright/test';
import {pressButton} from './app';

/** Returns a new athlete on the fake Strava server, who has the sample activities. */
export function createAthlete() {
  const id = randomInt(2, 2 ** 40);
  const sendRequest = async (method, path, body) => {
    const headers = {'Content-Type': 'application/json'};
    const response = await fetch(process.env.API_URL + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    expect(response.status).toBe(200);
  };
  const devPath = `/fake-strava/dev/athletes/${id}`;
  return {
    id,
    setActivities: activities => sendRequest('PUT', `${devPath}/activities`, activities),
    revokeAccess: () => sendRequest('DELETE', `${devPath}/tokens`),
    sendEvent: event =>
      sendRequest('POST', '/strava/webhook/fake-verify-token', {owner_id: id, ...event}),
  };
}

export async function openConnections(page) {
  await page.evaluate(() => globalThis.standIns.simulateDeepLink('roost://connections'));
  await page.getByRole('heading', {name: 'Connections', exact: true}).waitFor();
}

export function getConnectionCard(page, name) {
  return page.getByRole('group', {name});
}

/** Clicks through the OAuth flow. `refusedScopes` are labels on the authorization page. */
export async function authorizeStrava(page, athlete, refusedScopes = []) {
  await pressButton(page, /onnect with Strava/);
  const browser = page.getByTitle('Browser').contentFrame();
  await browser.getByLabel('Athlete id').fill(String(athlete.id));
  for (const label of refusedScopes) {
    await browser.getByLabel(label).uncheck();
  }
  await browser.getByRole('button', {name: 'Authorize'}).click();
}

export async function connectStrava(page, athlete = createAthlete()) {
  await authorizeStrava(page, athlete);
  await expect(getConnectionCard(page, 'Strava')).toContainText('Connected');
  return athlete;
}

export async function connectHealth(page) {
  await pressButton(page, 'Connect to Apple Health');
  await expect(getConnectionCard(page, 'Apple Health')).toContainText('Connected');
}

/** Presses Sync now and waits until the Strava import has finished. */
export async function syncStrava(page) {
  const response = page.waitForResponse(/strava\/activities/);
  await pressButton(page, 'Sync now');
  await response;
  await expect(page.getByRole('button', {name: 'Sync now', disabled: true})).toHaveCount(0);
}
