const { name, slug, scheme, version, userInterfaceStyle, platforms } = require('../app.json').expo;

// The development build is compiled from the root's app.json. This project only serves JavaScript to it and to browsers.
module.exports = { name, slug, scheme, version, userInterfaceStyle, platforms: [...platforms, 'web'] };
