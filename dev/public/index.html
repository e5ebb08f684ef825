<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Keepline preview</title>
    <link rel="icon" href="/favicon.svg" />
    <style>
      /* The app fills the window: menus and sheets are positioned in window coordinates. */
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        /* View capture misplaces Japanese punctuation whose spacing is trimmed. */
        text-spacing-trim: space-all;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      input,
      textarea {
        outline: none;
      }
      /* A multiline TextInput grows with its content on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its layout on a phone, and so its lists keep their position. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
