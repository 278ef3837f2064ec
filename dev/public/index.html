<!doctype html>
<!-- The optional body tags are omitted: Expo inserts the phone entry before a closing body tag. -->
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Calço</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/systemDialog.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script src="/dev/index.bundle?platform=web&dev=true&hot=false" defer></script>
  </head>
  <div id="root"></div>
</html>
