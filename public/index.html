<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- Metro's development server needs eval. The build narrows it to WebAssembly. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data:; script-src 'self' 'unsafe-eval'; worker-src 'self' blob:; style-src 'self' 'unsafe-inline'; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F4F3EF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121619" media="(prefers-color-scheme: dark)" />
    <meta
      name="description"
      content="Pin defects on a floor plan, add photos and send a PDF report. No account, no network."
    />
    <title>Property Defect Checklist</title>
    <link rel="manifest" href="manifest.json" />
    <link rel="icon" href="icons/icon-192.png" />
    <link rel="apple-touch-icon" href="icons/apple-touch.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html,
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f4f3ef;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        html,
        body {
          background: #121619;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Property Defect Checklist.</noscript>
    <div id="root"></div>
  </body>
</html>
