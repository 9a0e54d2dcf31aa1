<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#233E55" />
    <meta name="color-scheme" content="only light" />
    <title>Stock Count</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <!-- src/assets/icon.svg, inline because browsers fetch an icon again while offline. -->
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='20 20 68 68'%3E%3Crect x='20' y='20' width='68' height='68' rx='14' fill='%23233E55'/%3E%3Cpath d='M32,44v-5a4,4 0,0 1,4 -4h6M66,35h6a4,4 0,0 1,4 4v5M76,64v5a4,4 0,0 1,-4 4h-6M42,73h-6a4,4 0,0 1,-4 -4v-5' fill='none' stroke='%23FFFFFF' stroke-width='3' stroke-linecap='round'/%3E%3Cpath d='M39,44h3.5v20h-3.5zM44.5,44h1.5v20h-1.5zM48,44h4.5v20h-4.5zM55,44h1.5v20h-1.5zM58.5,44h1.5v20h-1.5zM62,44h3.5v20h-3.5zM67.5,44h1.5v20h-1.5z' fill='%23FFFFFF'/%3E%3C/svg%3E"
    />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #233e55;
      }
      #root {
        display: flex;
      }
      /* Shown while the script downloads. */
      #root:empty::before {
        content: 'Stock Count';
        margin: auto;
        color: white;
        font:
          bold 22px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript style="color: white">Stock Count needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
