const createRootConfig = require('../app.config');

// Plugins and icons apply to native builds, which the root config describes.
module.exports = () => {
  const {name, slug, scheme, version, backgroundColor, extra} =
    createRootConfig();
  return {
    name,
    slug,
    scheme,
    version,
    backgroundColor,
    extra,
    platforms: ['ios', 'android', 'web'],
    web: {bundler: 'metro'},
  };
};
