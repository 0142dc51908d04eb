// Extends the phone's Metro configuration with the browser preview.
const fs = require('node:fs');
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const WEB_RENDERER_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
};

const readFile = modulePath => fs.readFileSync(require.resolve(modulePath));

const PREVIEW_RESOURCES = {
  '/': ['text/html', readFile('./preview/index.html')],
  '/config.json': [
    'application/json',
    JSON.stringify({apiUrl: `http://127.0.0.1:${process.env.PORT}`}),
  ],
  '/inter.woff2': [
    'font/woff2',
    readFile('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
  ],
  '/canvaskit.js': ['text/javascript', readFile('canvaskit-wasm/bin/full/canvaskit.js')],
  '/canvaskit.wasm': ['application/wasm', readFile('canvaskit-wasm/bin/full/canvaskit.wasm')],
};

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    blockList: [/\/server\/\.venv\//, /\/build\/(e2e|screenshots)\//],
    platforms: ['ios', 'android', 'web'],
    resolveRequest(context, moduleName, platform) {
      if (platform !== 'web') {
        return context.resolveRequest(context, moduleName, platform);
      }
      const webContext = {
        ...context,
        preferNativePlatform: false,
        mainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser', 'react-native'],
      };
      return context.resolveRequest(
        webContext,
        WEB_RENDERER_MODULES[moduleName] ?? moduleName,
        platform,
      );
    },
  },
  server: {
    enhanceMiddleware: metroMiddleware => (request, response, next) => {
      const resource = PREVIEW_RESOURCES[request.url.split('?')[0]];
      if (!resource) {
        return metroMiddleware(request, response, next);
      }
      const [contentType, content] = resource;
      response.setHeader('Content-Type', contentType);
      return response.end(content);
    },
  },
});
