// Starts Metro with the middleware of `react-native start`. That command cannot serve the preview:
// it answers "/" itself, and bound to 127.0.0.1 it rejects requests from a localhost origin.
const {createDevMiddleware} = require('@react-native/dev-middleware');
const {createDevServerMiddleware} = require('@react-native-community/cli-server-api');
const Metro = require('metro');
const {servePreview} = require('./preview/servePreview');

async function startMetro() {
  // Not "localhost", which can resolve to ::1; the Android emulator reaches the IPv4 loopback only.
  const host = process.env.DEV_HOST || '127.0.0.1';
  const port = Number(process.env.METRO_PORT);
  const config = await Metro.loadConfig({config: require.resolve('./metro.config'), port});
  // /status, which a debug build probes before it requests a bundle, and /reload.
  const cliServer = createDevServerMiddleware({host: 'localhost', port, watchFolders: []});
  const devTools = createDevMiddleware({
    serverBaseUrl: `http://localhost:${port}`,
    logger: console,
    // Opens DevTools in Chrome. The default downloads a desktop app when Metro starts, in CI too.
    unstable_experiments: {enableStandaloneFuseboxShell: false},
  });

  await Metro.runServer(config, {
    host,
    unstable_extraMiddleware: [servePreview, cliServer.middleware, devTools.middleware],
    websocketEndpoints: {...cliServer.websocketEndpoints, ...devTools.websocketEndpoints},
  });
}

startMetro();
