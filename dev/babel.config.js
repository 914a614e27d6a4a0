module.exports = require("@halfmoon/mobile/babel.config");
