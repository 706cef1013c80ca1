const path = require('node:path');

module.exports = {
  name: 'Commaback',
  slug: 'commaback-dev',
  platforms: ['web'],
  web: { favicon: path.join(__dirname, '../src/assets/favicon.png') },
};
