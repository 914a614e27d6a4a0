/** Jest settings for the tests that run in plain Node. */
module.exports = {
	testEnvironment: require.resolve("./timeZoneEnvironment"),
	setupFiles: [require.resolve("./timeZoneSetup.ts")],
	transform: { "\\.[jt]s$": "@swc/jest" },
	transformIgnorePatterns: ["/node_modules/(?!ensure-string|uuid)"],
	testMatch: ["<rootDir>/**/*.test.ts"],
};
