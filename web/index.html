<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FBF5EC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1B1019" media="(prefers-color-scheme: dark)" />
    <meta name="description" content="Meet people who care about what you care about." />
    <title>Gift Based Dating</title>
    <link rel="icon" href="./favicon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <noscript>Gift Based Dating needs JavaScript.</noscript>
    <main id="root"></main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
