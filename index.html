<!DOCTYPE html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="theme-color" content="#1E6434" />
        <meta name="color-scheme" content="light dark" />
        <link rel="icon" href="icon.svg" type="image/svg+xml" />
        <title>Field CRM</title>
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./src/main.web.ts"></script>
    </body>
</html>
