const { getDefaultConfig } = require('expo/metro-config');

// Without this file Expo would use the release's config, whose project root is the parent directory.
module.exports = getDefaultConfig(__dirname);
