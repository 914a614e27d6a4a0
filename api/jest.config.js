module.exports = { ...require("../test/support/nodeProject"), displayName: "api" };
