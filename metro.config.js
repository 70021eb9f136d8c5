const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Cargo's build output is large and changes often; Metro must not crawl it.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const escapedServerDirectory = serverDirectory.replace(/[^\w]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so a new value must invalidate the cache.
  cacheVersion: process.env.SHILA_API_URL ?? 'default',
  resolver: { blockList: [new RegExp(`^${escapedServerDirectory}`)] },
});
