<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
  <title>Roost</title>
  <link rel="icon" href="data:," />
  <style>
    @font-face {
      font-family: Inter;
      font-weight: 100 900;
      src: url(/inter.woff2);
    }
    * {
      font-family: Inter, sans-serif !important;
      scrollbar-width: none;
    }
    input,
    textarea {
      outline: none;
    }
    /* A multiline input grows with its text, as on a phone. */
    textarea {
      field-sizing: content;
    }
    /* As in Yoga, a text in a row shrinks only with flexShrink, and then below its longest word. */
    :where([dir='auto']:not(input, textarea)) {
      flex-shrink: 0;
      min-width: 0;
      max-width: 100%;
    }
    /* react-native-web ignores thumbColor while a switch is on. */
    :has(+ input[role='switch']) {
      background-color: #fff !important;
    }
    /* A covered screen keeps its layout, as on a phone. At zero height FlashList mounts every row. */
    [aria-hidden='true'][style*='display: none'] {
      display: flex !important;
      visibility: hidden;
    }
    html,
    body,
    #root {
      height: 100%;
      margin: 0;
    }
    body {
      background: #0b0c10;
      overflow: hidden;
    }
    #root {
      display: flex;
    }
    @media (min-width: 600px) {
      html {
        display: grid;
        place-items: center;
        background: #dfe0e6;
        overflow: hidden;
      }
      /* The transform keeps fixed-position elements inside the column. */
      body {
        width: 390px;
        height: min(844px, 100vh);
        border-radius: 24px;
        transform: translateZ(0);
        box-shadow: 0 12px 48px #0003;
      }
    }
  </style>
  <div id="root">
    <p style="margin: auto; color: #a3a8b4">Building Roost. The first build takes a minute.</p>
  </div>
  <script src="/canvaskit.js"></script>
  <script type="module">
    // Skia reads the CanvasKit global when its module is evaluated, so the bundle loads afterwards.
    [globalThis.CanvasKit, globalThis.previewConfig] = await Promise.all([
      CanvasKitInit(),
      fetch('/config.json').then(response => response.json()),
      document.fonts.load('1em Inter'),
    ]);
    const isDev = !new URLSearchParams(location.search).has('optimized');
    const script = document.createElement('script');
    script.src = `/dev/preview/index.bundle?platform=web&dev=${isDev}&minify=false`;
    document.body.append(script);
  </script>
</html>
