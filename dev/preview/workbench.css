.workbench {
    display: flex;
    align-items: safe center;
    justify-content: center;
    gap: 40px;
    box-sizing: border-box;
    height: 100vh;
    padding: 16px;
    overflow: auto;
    background: #262d38;
    color: #f2f5f8;
    color-scheme: dark;
    font: 15px/1.4 'Barlow-Regular';
}

.phone {
    position: relative;
    flex: none;
    width: 390px;
    height: clamp(700px, 100vh - 56px, 844px);
    overflow: hidden;
    border: 12px solid #000;
    border-radius: 56px;
    box-shadow: 0 0 0 2px #4a5565, 0 24px 60px #0008;
}

/* The notch and the home indicator. */
.phone::before,
.phone::after {
    content: '';
    position: absolute;
    left: 50%;
    translate: -50%;
    border-radius: 16px;
    pointer-events: none;
}

.phone::before {
    top: 10px;
    width: 120px;
    height: 30px;
    background: #000;
}

.phone::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #8a94a1;
}

/* An iframe inherits its preferred colour scheme; the app must follow the system's. */
.phone iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    color-scheme: light dark;
}

.workbench aside,
.workbench section {
    display: grid;
    gap: 14px;
}

.workbench aside {
    width: 320px;
}

.workbench section {
    padding: 16px;
    border-radius: 16px;
    background: #171c24;
}

.workbench :is(h1, h2, p) {
    margin: 0;
    font-weight: normal;
}

.workbench h1 {
    font: 26px 'BarlowSemiCondensed-BoldItalic';
}

.workbench h2 {
    font: 12px 'Barlow-SemiBold';
    letter-spacing: 1px;
    text-transform: uppercase;
}

.workbench :is(h2, p) {
    color: #9aa7b6;
}

.workbench code {
    color: #f2f5f8;
    font-family: 'Barlow-SemiBold';
    user-select: all;
}

.workbench a {
    color: #ffd83d;
}

.workbench :is(form, label) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
}

.workbench :is(button, select, [type='number']) {
    box-sizing: border-box;
    height: 38px;
    padding: 0 12px;
    border: 1px solid #2e3846;
    border-radius: 10px;
    background: #222a35;
    color: inherit;
    font: inherit;
}

.workbench [type='number'] {
    width: 100%;
}

.workbench [type='checkbox'] {
    width: 18px;
    height: 18px;
    accent-color: #ffd83d;
}

.workbench :focus-visible {
    outline: 2px solid #66b0ff;
}

.workbench button {
    cursor: pointer;
    font-family: 'Barlow-SemiBold';
}

.workbench button:active {
    opacity: 0.7;
}

.workbench .primary {
    background: #ffd83d;
    color: #17130a;
}
