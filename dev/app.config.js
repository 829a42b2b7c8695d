// dev/index.js finds the API from Metro's address; this only satisfies the production config.
process.env.SERVER_URL ??= 'http://localhost:8000';

const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  icon: '../assets/icon.png',
  platforms: ['android', 'ios', 'web'],
  web: { lang: 'es' },
};
