import { AppRegistry } from 'react-native';

import { App } from 'App/App';
import { registerHeadlessCheck } from 'App/Services/Push/backgroundCheck';
import { listenForTaps } from 'App/Services/Push/notifier';

import { name } from './app.json';

AppRegistry.registerComponent(name, () => App);
registerHeadlessCheck();
listenForTaps();
