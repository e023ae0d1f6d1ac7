<!DOCTYPE html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Ripline</title>
        <link rel="icon" href="data:," />
        <style>
            @font-face {
                font-family: 'Barlow-Regular';
                src: url('/src/assets/fonts/Barlow-Regular.ttf');
            }
            @font-face {
                font-family: 'Barlow-SemiBold';
                src: url('/src/assets/fonts/Barlow-SemiBold.ttf');
            }
            @font-face {
                font-family: 'BarlowSemiCondensed-BoldItalic';
                src: url('/src/assets/fonts/BarlowSemiCondensed-BoldItalic.ttf');
            }
            @font-face {
                font-family: 'MaterialDesignIcons';
                src: url('/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
            }
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            /* Text fields draw their own focus border, as on a phone. */
            input,
            textarea {
                outline: none;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script src="/dev/index.bundle?platform=web"></script>
    </body>
</html>
