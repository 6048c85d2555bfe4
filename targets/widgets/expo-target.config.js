const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'CoffeeWidgets',
  displayName: config.name,
  // `Snapshot.swift` finds the app group by taking this last part off again.
  bundleIdentifier: '.widgets',
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
