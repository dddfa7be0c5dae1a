import { AppRegistry } from 'react-native';

import { App } from 'App/App';

AppRegistry.registerComponent('Portal', () => App);
AppRegistry.runApplication('Portal', { rootTag: document.getElementById('root') });
