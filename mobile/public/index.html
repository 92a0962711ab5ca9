<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- resizes-content keeps a pinned button above a phone's keyboard. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#696A8F" />
    <title>Freight Bidding</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Shown until the script has arrived, which takes a while on a weak signal. */
      #root:empty::before {
        content: 'भाड़ा बोली\A Freight Bidding';
        flex: 1;
        align-content: center;
        text-align: center;
        white-space: pre;
        font: bold 24px/1.6 sans-serif;
        color: #fff;
        background: #696a8f;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. इस ऐप के लिए JavaScript चालू करें।</noscript>
    <div id="root"></div>
  </body>
</html>
