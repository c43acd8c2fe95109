<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vững Lái</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./system/phone.css" />
  </head>
  <body>
    <div id="phone"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
