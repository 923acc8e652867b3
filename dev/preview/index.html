<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Framecall</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Nunito-SemiBold;
        src: url(/fonts/Nunito-SemiBold.ttf);
      }
      @font-face {
        font-family: Nunito-ExtraBold;
        src: url(/fonts/Nunito-ExtraBold.ttf);
      }
      @font-face {
        font-family: Nunito-Black;
        src: url(/fonts/Nunito-Black.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/fonts/MaterialDesignIcons.ttf);
      }
      * {
        scrollbar-width: none;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #000;
        color-scheme: dark;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      /* A covered screen keeps its layout on a phone. Without one, FlashList
         measures its rows as 0 px high and renders all of them. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A multiline TextInput grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
