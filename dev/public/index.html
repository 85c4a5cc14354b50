<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Knurl simulator</title>
    <!-- Inline, because Chromium requests an icon file again after each navigation, even offline. -->
    <link
      rel="icon"
      href="data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'><rect width='32' height='32' rx='9' fill='%23B93D0B'/><path d='M11 10v12m5-12v12m5-12v12' stroke='%23fff' stroke-width='2.5' stroke-linecap='round'/></svg>"
    />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
