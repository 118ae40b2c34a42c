<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Circlet preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/index.css" />
  </head>
  <body>
    <!-- The frame confines the app's modals and window dimensions to the phone. -->
    <iframe id="phone" title="Circlet"></iframe>
    <aside id="panel" aria-label="Preview controls">
      <h1>Circlet preview</h1>
      <p>Building the app. The first build takes about a minute.</p>
    </aside>
    <script>
      document.getElementById('phone').src = `/phone${location.search}`;
    </script>
  </body>
</html>
