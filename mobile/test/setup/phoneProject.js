const UNCOMPILED_PACKAGES = [
	"@?react-native",
	"@?expo",
	"@react-navigation",
	"standard-navigation",
	"@shopify/flash-list",
	"@exodus/bytes",
	"ensure-string",
	"gifted-charts-core",
	"uuid",
];

/** Jest settings for what needs React Native: test/phone/, and any test with JSX. */
module.exports = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: ["<rootDir>/test/phone/**/*.test.ts", "<rootDir>/test/**/*.test.tsx"],
	transformIgnorePatterns: [
		`/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
		"/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/",
	],
	setupFilesAfterEnv: [require.resolve("./nativeMocks.js")],
	clearMocks: true,
});
