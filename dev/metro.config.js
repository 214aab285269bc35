const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const projectDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = ['node_modules', 'src'].map((name) => path.join(projectDirectory, name));

module.exports = withNativeWind(config, {
  input: path.join(projectDirectory, 'src/shared/styles/global.css'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
