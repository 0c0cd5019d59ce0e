<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Worthrobe preview</title>
    <link rel="icon" href="../../assets/icon.svg" />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      /* A phone draws no focus ring of its own around a text field. */
      input,
      select,
      textarea {
        outline: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
