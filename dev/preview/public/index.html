<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Fieldroom</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html,
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* A multiline input on a phone grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* On a desktop the body is a phone. The transform keeps fixed overlays inside it. */
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          background: #d9d3c7;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 32px;
          box-shadow: 0 12px 48px rgb(0 0 0 / 20%);
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
