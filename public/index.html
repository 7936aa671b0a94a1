<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <!-- Or a link's preview could quote the helplines that the server puts in this page. -->
    <meta name="description" content="Activities and courses" />
    <link rel="icon" href="/icon.svg" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #faf6f1;
      }
      #root {
        display: flex;
        max-width: 640px;
        margin: auto;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
