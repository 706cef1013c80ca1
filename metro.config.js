module.exports = require('./plugins/metro/configFor')(__dirname);
