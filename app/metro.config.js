const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const repoRoot = path.resolve(__dirname, '..');
const defaults = getDefaultConfig(__dirname);

const everythingUnder = folder => {
  const prefix = path.join(repoRoot, folder, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
};

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // core and the hoisted node_modules lie outside this workspace.
  watchFolders: [repoRoot],
  resolver: {
    // A running server's database and build output change often and hold no source.
    blockList: [
      defaults.resolver.blockList,
      ['data', 'dist', 'app/build'].map(everythingUnder),
    ].flat(),
  },
};

module.exports = mergeConfig(defaults, config);
