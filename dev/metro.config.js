module.exports = require("@halfmoon/mobile/config/metroConfig").createMetroConfig(__dirname);
