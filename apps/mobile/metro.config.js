const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ids that match a crash to its source map, and leaves out the browser's replay.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
