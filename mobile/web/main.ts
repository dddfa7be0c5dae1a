import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { AppRegistry } from 'react-native';

import { App } from 'App/App';
import bold from 'App/Assets/Fonts/Roboto-Bold.ttf';
import regular from 'App/Assets/Fonts/Roboto-Regular.ttf';
import { fonts } from 'App/Theme';

const FONT_FILES = { [fonts.regular]: regular, [fonts.bold]: bold, MaterialDesignIcons: icons };

// A style sheet rather than the FontFace API, whose fonts do not reach the copy of the page that Share image draws.
const fontFaces = Object.entries(FONT_FILES).map(
  ([family, url]) => `@font-face { font-family: ${family}; src: url(${url}); }`,
);
document.head.append(Object.assign(document.createElement('style'), { textContent: fontFaces.join('') }));

// A page that came from the service worker's store is out of date once a newer worker takes over.
if (navigator.serviceWorker?.controller) {
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
}

AppRegistry.registerComponent('Portal', () => App);
AppRegistry.runApplication('Portal', { rootTag: document.getElementById('root') });
