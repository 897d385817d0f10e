<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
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
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        -webkit-tap-highlight-color: transparent;
      }
      /* Drawn inside the control, where no scroller or card can clip it. The pale line shows on blue fills. */
      :focus-visible {
        outline: 2px solid var(--focus-ring);
        outline-offset: -2px;
      }
      :is([role='button'], [role='radio'], [role='checkbox']):focus-visible {
        box-shadow: inset 0 0 0 4px Canvas;
      }
      /* A field's box shows its focus, and a dialog's panel is not a control. */
      input:focus-visible,
      textarea:focus-visible,
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Barcode Store needs JavaScript. / Barcode Store için JavaScript gerekir.</noscript>
    <div id="root"></div>
  </body>
</html>
