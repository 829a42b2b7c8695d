const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['app', 'assets', 'node_modules'].map((name) =>
  path.join(__dirname, '..', name),
);

module.exports = config;
