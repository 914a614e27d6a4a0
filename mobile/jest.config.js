module.exports = {
	...require("../test/support/nodeProject"),
	displayName: "mobile",
	testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/phone/"],
};
