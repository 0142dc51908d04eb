import path from 'node:path';

import {getPythonPath, runCommand, runPythonModule, SERVER_DIRECTORY} from './lib/processes.mjs';

runPythonModule('ruff', ['check']);
runPythonModule('ruff', ['format', '--check']);
runCommand(path.join(path.dirname(getPythonPath()), 'lint-imports'), [], {cwd: SERVER_DIRECTORY});
runPythonModule('mypy');
