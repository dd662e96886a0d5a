const { name, slug, version, scheme, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: require.resolve('../assets/icons/icon.png') },
};
