const { readdirSync } = require("node:fs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Paper bundles this optional 1.5 MB icon set whenever it resolves. The app uses only Ionicons.
const UNUSED_ICON_SET = /vector-icons[\\/]MaterialCommunityIcons\.js$/;

/** `@exodus/bytes` reads the global `TextDecoder` on load, so it must load before replacing it. */
function getEagerModules() {
	const directory = path.dirname(require.resolve("@exodus/bytes/encoding-lite.js"));
	const filePaths = readdirSync(directory, { recursive: true });
	return Object.fromEntries(filePaths.map((filePath) => [path.join(directory, filePath), true]));
}

exports.createMetroConfig = (projectRoot) => {
	const config = getDefaultConfig(projectRoot);
	config.resolver.blockList.push(UNUSED_ICON_SET);
	// Evaluates each module on first use, which keeps unopened screens and their libraries out of start-up.
	config.transformer.getTransformOptions = async () => ({
		transform: {
			experimentalImportSupport: true,
			inlineRequires: { blockList: getEagerModules() },
		},
	});
	return config;
};
