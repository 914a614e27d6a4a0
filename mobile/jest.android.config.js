module.exports = require("./test/setup/phoneProject")("android");
