module.exports = { ...require("./support/nodeProject"), displayName: "sync" };
