const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The browser tests then run the same module transform as the Android bundle.
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
