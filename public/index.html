<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <title>ことづて</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        /* A pull refreshes the list, not the page. */
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The navigators hide a covered screen with display: none, where a list measures every
         row as 0 high, draws them all and loses its place. This keeps it laid out. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A tab that is not open only lies behind the open one, where the keyboard could reach it. */
      #root [style*='z-index: -1']:has(> [aria-hidden='true']) {
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>ことづてを使うには、JavaScriptを有効にしてください。</noscript>
    <div id="root"></div>
  </body>
</html>
