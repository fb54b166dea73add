<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Signing in</title>
    <script src="/google-sign-in.js"></script>
  </head>
  <body>
    <p>You can close this window.</p>
  </body>
</html>
