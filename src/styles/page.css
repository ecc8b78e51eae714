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

/* Paper switches the outline off. */
:focus-visible:not(input, textarea, main) {
    outline: 2px solid light-dark(#1e6434, #8fd79b) !important;
    outline-offset: -2px;
}
