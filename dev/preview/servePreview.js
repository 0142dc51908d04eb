const fs = require('node:fs');

const readFile = modulePath => fs.readFileSync(require.resolve(modulePath));

const PREVIEW_RESOURCES = {
  '/': ['text/html', readFile('./index.html')],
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

/** Connect middleware for the preview's page and the files that it loads before the bundle. */
function servePreview(request, response, next) {
  const resource = PREVIEW_RESOURCES[request.url.split('?')[0]];
  if (!resource) {
    return next();
  }
  const [contentType, content] = resource;
  response.setHeader('Content-Type', contentType);
  return response.end(content);
}

module.exports = {servePreview};
