import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import path from 'node:path';
import {expect} from '@playwright/test';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** A second dev server that one test may kill and start again. `env` overrides its settings. */
export async function createApiProcess({config}, env) {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  let child;
  let exitPromise;
  return {
    url,
    async start() {
      child = spawn('.venv/bin/python', ['-m', 'dev'], {
        cwd: SERVER_DIRECTORY,
        env: {...process.env, ...config.webServer?.env, ...env, PORT: port},
        stdio: 'ignore',
      });
      exitPromise = once(child, 'exit');
      await expect(() => fetch(`${url}/health`)).toPass();
    },
    async kill() {
      child.kill('SIGKILL');
      await exitPromise;
    },
  };
}
