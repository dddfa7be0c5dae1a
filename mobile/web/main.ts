import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { AppRegistry } from 'react-native';

import { App } from 'App/App';
import bold from 'App/Assets/Fonts/Roboto-Bold.ttf';
import regular from 'App/Assets/Fonts/Roboto-Regular.ttf';
import { fonts } from 'App/Theme';

const FONT_FILES = { [fonts.regular]: regular, [fonts.bold]: bold, MaterialDesignIcons: icons };

for (const [family, url] of Object.entries(FONT_FILES)) {
  document.fonts.add(new FontFace(family, `url(${url})`));
}

// A page that came from the service worker's store is out of date once a newer worker takes over.
if (navigator.serviceWorker?.controller) {
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
}

AppRegistry.registerComponent('Portal', () => App);
AppRegistry.runApplication('Portal', { rootTag: document.getElementById('root') });
