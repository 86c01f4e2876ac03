<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="format-detection" content="telephone=no" />
    <meta property="og:title" content="A bill you can check" />
    <meta
      property="og:description"
      content="See how every line adds up, and change any number. No app needed."
    />
    <title>Bill Calculator</title>
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <noscript>
      This page works out the bill on your device, which takes JavaScript. Turn
      it on and reload.
    </noscript>
  </body>
</html>
