const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.watchFolders = ['app', 'assets', 'node_modules'].map((name) =>
  path.join(__dirname, '..', name),
);

module.exports = config;
