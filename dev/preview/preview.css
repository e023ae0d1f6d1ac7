@font-face {
    font-family: 'Barlow-Regular';
    src: url('/assets/src/assets/fonts/Barlow-Regular.ttf');
}
@font-face {
    font-family: 'Barlow-SemiBold';
    src: url('/assets/src/assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
    font-family: 'BarlowSemiCondensed-BoldItalic';
    src: url('/assets/src/assets/fonts/BarlowSemiCondensed-BoldItalic.ttf');
}
@font-face {
    font-family: 'MaterialDesignIcons';
    src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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

/*
 * A page cannot set env(safe-area-inset-*), so these rules override the padding of the element
 * that reads it: a plain status bar on a short screen, a notch and a home indicator on a tall one.
 */
.device-insets > [style*='safe-area-inset-top'] {
    padding: 20px 0 0 !important;
}

@media (min-height: 700px) {
    .device-insets > [style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
    }
}

.date-picker {
    align-self: center;
    margin: 24px 0;
    padding: 12px 16px;
    border: 1px solid #8886;
    border-radius: 14px;
    background: none;
    font: 17px 'Barlow-SemiBold';
}

.date-picker.dark {
    color-scheme: dark;
}

/*
 * A covered screen keeps its layout, as on a phone. Under the navigators' `display: none`, a list
 * measures its rows as 0 high and renders all of them.
 */
#root div[style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}
