<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Map</title>
  </head>
  <body>
    <script type="module" src="../src/components/map/page/main.tsx"></script>
  </body>
</html>
