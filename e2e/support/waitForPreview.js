import {expect} from '@playwright/test';

const STARTUP_TIMEOUT_MS = 120_000;

/** Waits for the server and the first bundle, and passes the API address to the tests. */
export default async function waitForPreview({projects}) {
  const {baseURL} = projects[0].use;
  const {apiUrl} = await (await fetch(`${baseURL}/config.json`)).json();
  process.env.API_URL = apiUrl;

  await expect(async () => expect((await fetch(`${apiUrl}/health`)).ok).toBe(true)).toPass({
    timeout: STARTUP_TIMEOUT_MS,
  });
  const response = await fetch(
    `${baseURL}/dev/preview/index.bundle?platform=web&dev=false&minify=false`,
  );
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`Metro could not build the preview: ${text}`);
  }
}
