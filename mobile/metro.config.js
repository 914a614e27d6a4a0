module.exports = require("./config/metroConfig").createMetroConfig(__dirname);
