module.exports = require("./test/setup/phoneProject")("ios");
