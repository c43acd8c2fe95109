<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vững Lái preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/page.css" />
  </head>
  <body>
    <main>
      <iframe src="./phone.html" title="Vững Lái" allow="autoplay"></iframe>
    </main>
    <aside id="simulator" aria-label="Simulator"></aside>
  </body>
</html>
