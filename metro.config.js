const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Cargo's build output is large and changes often; Metro must not crawl it.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const escapedServerDirectory = serverDirectory.replace(/[^\w]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [new RegExp(`^${escapedServerDirectory}`)] },
});
