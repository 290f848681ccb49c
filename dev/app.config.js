const appConfig = require('../config/expoConfig');

module.exports = {
  ...appConfig,
  platforms: ['ios', 'web'],
  web: { output: 'single', favicon: appConfig.icon },
  // Plugins edit the native project, which is built from the root configuration.
  plugins: [],
};
