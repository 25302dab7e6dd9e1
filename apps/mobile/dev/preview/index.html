<!doctype html>
<html lang="pt-BR">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Trato preview</title>
  <link rel="icon" href="data:," />
  <style>
    @font-face {
      font-family: Lucide;
      src: url("/node_modules/@react-native-vector-icons/lucide/fonts/Lucide.ttf");
    }
    @font-face {
      font-family: MaterialDesignIcons;
      src: url("/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
    }
    body {
      margin: 0;
      background: #54656f;
    }
    #root {
      display: flex;
      overflow: clip;
      max-width: 430px;
      height: 100dvh;
      margin: 0 auto;
    }
    /* A phone's layout defaults for Text, which react-native-web renders with a dir attribute. */
    :where([dir]) {
      flex-shrink: 0;
      min-width: 0;
      max-width: 100%;
    }
    /* A phone's inputs have no focus ring, and a multiline one grows with its text. */
    input,
    textarea {
      outline: none;
    }
    textarea {
      field-sizing: content;
    }
  </style>
  <div id="root"></div>
  <script>
    const API_URL = "%API_URL%";
  </script>
  <script src="/node_modules/sql.js/dist/sql-wasm.js"></script>
  <script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"></script>
</html>
