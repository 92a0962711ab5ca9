<!doctype html>
<html lang="hi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>गाड़ी की जानकारी · Trip</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <link rel="modulepreload" href="words.js" />
    <link rel="modulepreload" href="calls.js" />
    <link rel="modulepreload" href="state.js" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <main></main>
  </body>
</html>
