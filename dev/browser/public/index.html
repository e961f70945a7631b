<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Fjordvei</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/maplibre/maplibre-gl.css" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Development controls"></aside>
    <script type="module">
      import '/environment.js';
      // Metro cannot bundle maplibre-gl, which finds its worker through `import.meta.url`.
      import * as maplibregl from '/maplibre/maplibre-gl.mjs';

      Object.assign(window, { global: window, maplibregl });
    </script>
    <!-- A module, because the browser build of zustand uses import.meta. -->
    <script type="module" src="/dev/browser/main.bundle?platform=web"></script>
  </body>
</html>
