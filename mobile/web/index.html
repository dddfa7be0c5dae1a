<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#F8B132" />
    <title>Beehive Scale</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./portal.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
