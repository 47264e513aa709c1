<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
    <title>Shamash preview</title>
  </head>
  <body>
    <iframe title="Shamash" src="./app.html" allow="clipboard-write; microphone"></iframe>
    <aside id="panel"></aside>
  </body>
</html>
