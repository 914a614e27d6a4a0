const { getDefaultConfig } = require("expo/metro-config");

// Paper bundles this optional 1.5 MB icon set whenever it resolves. The app uses only Ionicons.
const UNUSED_ICON_SET = /vector-icons[\\/]MaterialCommunityIcons\.js$/;

exports.createMetroConfig = (projectRoot) => {
	const config = getDefaultConfig(projectRoot);
	config.resolver.blockList.push(UNUSED_ICON_SET);
	// Evaluates each module on first use, which keeps unopened screens and their libraries out of start-up.
	config.transformer.getTransformOptions = async () => ({
		transform: { experimentalImportSupport: true, inlineRequires: true },
	});
	return config;
};
