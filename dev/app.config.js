const { name, slug, version, scheme } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
