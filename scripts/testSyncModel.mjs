// Runs the model-based sync test against the real server, on a temporary database.
import {spawnSync} from 'node:child_process';
import {runWithDevServer} from '../benchmarks/harness/servers.mjs';
import {ROOT_DIRECTORY} from './lib/processes.mjs';

function runModelTest(apiUrl) {
  const {status} = spawnSync('npx', ['jest', 'test/sync/model', '--selectProjects', 'logic'], {
    cwd: ROOT_DIRECTORY,
    env: {SYNC_SEQUENCE_COUNT: '30', ...process.env, SYNC_SERVER_URL: apiUrl},
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}

await runWithDevServer(runModelTest, {moduleName: 'dev.sync_model'});
