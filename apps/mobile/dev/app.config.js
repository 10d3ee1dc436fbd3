const appConfig = require('../app.config');

module.exports = (context) => {
  const config = appConfig(context);
  return {
    ...config,
    platforms: [...config.platforms, 'web'],
    // The app's own project generates the route types.
    experiments: {},
    // A development build loads its code from Metro over the network.
    android: { ...config.android, blockedPermissions: [] },
  };
};
