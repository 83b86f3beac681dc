// Metro calls Promise.withResolvers, which Node 20 lacks.
require('core-js/stable/promise/with-resolvers');

const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
