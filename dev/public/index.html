<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A desktop window shows the app at a phone's width. */
      @media (min-width: 600px) {
        #root {
          width: 390px;
          margin: auto;
          overflow: hidden;
          box-shadow: 0 0 48px rgb(17 24 39 / 25%);
        }
      }
      /* A phone draws no focus outline, and its switches are larger than react-native-web's. */
      input,
      textarea {
        outline: none;
      }
      div:has(+ input[role='switch']) {
        background-color: white !important;
        box-shadow: 0 0 0 2px white !important;
      }
      div:has(> input[role='switch']) {
        margin: 5px;
      }
      div:has(+ div + input[role='switch']) {
        inset: -5px !important;
        width: 50px !important;
        height: 30px !important;
        border-radius: 15px !important;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }

      /* As on a phone, a row can squeeze a text to less than the width of its longest word. */
      :where([dir='auto']) {
        min-width: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // react-native-web takes the window's width from here.
      Object.defineProperty(visualViewport, 'width', {
        get: () => document.getElementById('root').clientWidth / visualViewport.scale,
      });
    </script>
  </body>
</html>
