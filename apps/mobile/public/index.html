<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Find out whether a skincare product's actives are dosed to work." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF6F0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#191513" media="(prefers-color-scheme: dark)" />
    <title>SkinGrade</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#faf6f0, #191513);
      }
      #root {
        display: flex;
      }
      /* A field that takes the focus brings its label and its error into view with it. */
      input,
      textarea {
        scroll-margin-block: 40px 96px;
      }
      :focus-visible {
        outline: 2px solid light-dark(#6e2b54, #e9a9ce);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>SkinGrade needs JavaScript: it grades on your device.</noscript>
    <div id="root"></div>
  </body>
</html>
