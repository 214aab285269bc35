const path = require('node:path');

const { getConfig } = require('expo/config');

const projectDirectory = path.dirname(__dirname);
const { exp } = getConfig(projectDirectory, { isPublicConfig: true });
const { name, version, orientation, userInterfaceStyle, backgroundColor, experiments, extra } = exp;

// Icons and plugins are left out: they apply to native builds, which use the production entry.
module.exports = {
  name,
  slug: 'quince-dev',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation,
  userInterfaceStyle,
  backgroundColor,
  experiments,
  extra,
};
