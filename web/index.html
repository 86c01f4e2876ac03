<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="referrer" content="no-referrer" />
    <title>Bill Calculator</title>
    <link rel="icon" href="./icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* A phone shrinks nothing to fit, but it does wrap text at its parent's edge. */
      #root [dir] {
        max-width: 100%;
      }
      button {
        touch-action: manipulation;
        -webkit-user-select: none;
        user-select: none;
      }
      #announcer {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="announcer" role="status"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
