import concurrently from 'concurrently';
import {getPythonPath, ROOT_DIRECTORY, SERVER_DIRECTORY} from './lib/processes.mjs';

const {PORT = '8000', METRO_PORT = '8081', REDIS_URL} = process.env;
const python = JSON.stringify(getPythonPath());

const commands = [
  {name: 'server', command: `${python} -m dev`, cwd: SERVER_DIRECTORY},
  {name: 'metro', command: 'node dev/startMetro.js', cwd: ROOT_DIRECTORY},
];
if (REDIS_URL) {
  commands.push({name: 'worker', command: `${python} -m dev.worker`, cwd: SERVER_DIRECTORY});
}

console.log(`Roost preview: http://localhost:${METRO_PORT}\nAPI: http://localhost:${PORT}`);
const {result} = concurrently(
  commands.map(command => ({...command, env: {PORT, METRO_PORT}})),
  {killOthersOn: ['failure', 'success']},
);
await result.catch(() => process.exit(1));
