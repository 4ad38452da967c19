// This project root only serves JavaScript. Native builds use the repository root, with its plugins.
const path = require('node:path');

const { name, slug, scheme, version, orientation, userInterfaceStyle, icon } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  icon: path.resolve(__dirname, '..', icon),
  platforms: ['ios', 'android', 'web'],
};
