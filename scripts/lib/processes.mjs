import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

export function getPythonPath() {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    exitWithMessage(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
    );
  }
  return pythonPath;
}

/** Runs `command` to completion and exits this process with its status if it fails. */
export function runCommand(command, args, options) {
  const {status, error} = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Returns the stdout of `command`, or exits this process with all its output if it fails. */
export function readCommandOutput(command, args) {
  const {status, error, stdout, stderr} = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  if (status !== 0) {
    exitWithMessage(error ?? stdout + stderr);
  }
  return stdout;
}

export function runPythonModule(moduleName, args = []) {
  runCommand(getPythonPath(), ['-m', moduleName, ...args], {cwd: SERVER_DIRECTORY});
}
