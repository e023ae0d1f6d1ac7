<!DOCTYPE html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Ripline</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/assets/dev/preview/preview.css" />
        <link rel="stylesheet" href="/assets/dev/preview/workbench.css" />
    </head>
    <body>
        <div id="root"></div>
        <script src="/dev/index.bundle?platform=web"></script>
    </body>
</html>
