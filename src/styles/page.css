@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
    font-display: block;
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
    position: relative;
}

/* The build rewrites light-dark() into variables, which it defines only where it sees this. */
:root {
    color-scheme: light dark;
}

:focus-visible:not(input, textarea, main) {
    outline: 2px solid light-dark(#1e6434, #8fd79b);
    outline-offset: -2px;
}

/* A new screen takes the focus, but it is not a control. */
main:focus {
    outline: none;
}

/* What BareText starts from. It has no weight of its own, so every style wins over it. */
:where(.text) {
    position: relative;
    box-sizing: border-box;
    margin: 0;
    border: 0 solid;
    font-size: 14px;
    white-space: pre-wrap;
    overflow-wrap: break-word;
}
