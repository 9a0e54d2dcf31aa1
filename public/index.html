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
    <link rel="icon" type="image/svg+xml" href="/icon.svg" />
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
    </style>
  </head>
  <body>
    <noscript style="color: white">Stock Count needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
