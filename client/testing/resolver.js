// Gives the phone presets the same emptied library files as the app's bundles.
const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');

const { isUnused } = require('../../scripts/unused-modules');

module.exports = (name, options) => {
  const path = reactNativeResolver(name, options);
  return isUnused(path, { platform: 'native', dev: true })
    ? require.resolve('metro-runtime/src/modules/empty-module')
    : path;
};
