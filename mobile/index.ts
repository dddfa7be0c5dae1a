import { AppRegistry } from 'react-native';

import { App } from 'App/App';
import { listenForChecks } from 'App/Services/Push/backgroundCheck';
import { listenForTaps } from 'App/Services/Push/notifier';
// Metro loads a module at its first use, but signing out must also delete the export of an earlier launch.
import 'App/Services/files';

import { name } from './app.json';

AppRegistry.registerComponent(name, () => App);
listenForChecks();
listenForTaps();
