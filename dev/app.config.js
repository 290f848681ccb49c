const appConfig = require('../config/expoConfig');

module.exports = {
  ...appConfig,
  platforms: ['ios', 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
  // Plugins edit the native project, which is built from the root configuration.
  plugins: [],
};
