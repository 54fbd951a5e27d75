<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        background: #202537;
        color: #fbfbfb;
        color-scheme: dark;
        scrollbar-color: #5d6990 transparent;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root > svg {
        margin: auto;
      }
      :focus-visible {
        outline: 2px solid #a99ef8;
      }
      :where(:focus-visible) {
        outline-offset: 2px;
      }
      [role='dialog'] :focus-visible {
        outline-color: #5b46ec;
      }
      /* A field shows focus by its underline, and a heading takes it only to be read out. */
      input:focus-visible,
      h1:focus-visible {
        outline: none;
      }
      @media (hover: hover) {
        :is(button, [aria-checked]):hover {
          filter: brightness(1.15);
        }
      }
      input:autofill {
        background-clip: text;
        -webkit-text-fill-color: #fbfbfb;
      }
    </style>
  </head>
  <body>
    <noscript>Saakh needs JavaScript.</noscript>
    <div id="root">
      <svg role="img" aria-label="Saakh" width="96" height="96" viewBox="0 0 32 32" fill="none" stroke-width="4" stroke-linecap="round">
        <path d="M26 6H12a5 5 0 0 0 0 10h4" stroke="#fbfbfb" />
        <path d="M16 16h4a5 5 0 0 1 0 10H6" stroke="#ff9900" />
      </svg>
    </div>
  </body>
</html>
