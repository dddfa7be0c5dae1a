const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const inRepository = (folder) => path.join(__dirname, '..', folder);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists the libraries to the root. The simulator is left out, so no phone bundle can contain it.
  watchFolders: [inRepository('node_modules'), inRepository('core')],
});
