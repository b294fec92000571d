<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#1F4D36" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f7f4ec;
      }
      #root {
        display: flex;
      }
      [data-pressable]:not([aria-disabled]) {
        cursor: pointer;
        touch-action: manipulation;
      }
      [data-pressable]:not([aria-disabled]):active {
        opacity: 0.6;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121611;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      <p lang="en">This app needs JavaScript.</p>
      <p lang="fr">Cette application a besoin de JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
