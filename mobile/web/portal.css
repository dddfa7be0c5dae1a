@font-face {
  font-family: Roboto-Regular;
  src: url('../App/Assets/Fonts/Roboto-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Roboto-Bold;
  src: url('../App/Assets/Fonts/Roboto-Bold.ttf');
  font-display: swap;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  color-scheme: light dark;
}

#root {
  display: flex;
  overflow: hidden;
}

/* The header stands before the script has loaded. */
#root:empty {
  background: linear-gradient(#f8b132 54px, transparent 0);
}
