<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Live scores, schedules and history for ultimate frisbee tournaments." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F5F7F9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1115" media="(prefers-color-scheme: dark)" />
    <title>Ultimate Tracker</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f5f7f9, #0e1115);
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icon.svg') center / 72px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Ultimate Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
