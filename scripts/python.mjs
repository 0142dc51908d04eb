// Usage: node scripts/python.mjs <module> [arguments]. Runs in server/ with its virtual environment.
import {runPythonModule} from './lib/processes.mjs';

const [moduleName, ...args] = process.argv.slice(2);
runPythonModule(moduleName, args);
