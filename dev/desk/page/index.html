<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Desk · Vehicle Owner Service</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/desk/page.css" />
  </head>
  <body>
    <iframe title="Phone" src="/app" allow="geolocation; camera"></iframe>
    <main id="desk"></main>
    <script src="/desk/page.js"></script>
  </body>
</html>
