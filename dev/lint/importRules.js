const { builtinModules } = require("node:module");

const ban = (regex, message, options) => ({ regex, message, caseSensitive: true, ...options });

const inAllSource = [
	ban(
		"^@halfmoon/(dev|test)(/|$)|^(\\.|@halfmoon/).*/(dev|test)(/|$)",
		"Nothing from dev/ or a test/ folder may ship.",
	),
	ban("^date-fns(/locale)?$", "Import by path, such as date-fns/format.", {
		allowTypeImports: true,
	}),
	ban("^(\\.\\./)+(domain|mobile|api)/src/", "Import another package by its name."),
];

const onThePhone = [
	...inAllSource,
	ban("^zod$", "Use zod/mini, which is a fraction of the size."),
	ban("^@halfmoon/api(/|$)", "The server's code stays on the server."),
];

const inDomain = [
	...onThePhone,
	ban(
		`^(@?react|@?expo|zustand|express|sequelize|@halfmoon/mobile|node:)|^(pg|${builtinModules.join("|")})$`,
		"domain/ is pure: no React, Express or I/O.",
	),
];

const inMobile = [
	...onThePhone,
	ban(
		"^@expo-google-fonts/[^/]+$",
		"The package's root ships every font in it. Import one by path.",
	),
	ban(
		"^@expo/vector-icons(?!/createIconSet$)",
		"This ships a whole icon font. Use the kit's Icon, and `npm run icons` to add a glyph.",
	),
	ban("^react-native$", "Use the kit's dialogs: Alert does nothing in a browser.", {
		importNames: ["Alert"],
	}),
	ban(
		"^react-native(-gesture-handler|-paper)?$",
		"Use the kit's Touchable, which ignores a double tap.",
		{ importNames: ["Pressable", "TouchableOpacity", "TouchableRipple", "Button"] },
	),
];

const inApi = [...inAllSource, ban("^@halfmoon/mobile(/|$)", "Shared rules belong in domain/.")];

const banApiLayers = (folders) =>
	ban(`^(\\.\\./)+(${folders})(/|$)`, "Imports run one way: http → application → infrastructure.");

const NAVIGATORS = "navigation(?!/routes$)";
const INTERFACE = [
	"screens",
	"components",
	"features",
	"navigation",
	"context",
	"theme",
	"localization",
];

/** What each folder of mobile/src may not import. */
const foldersAbove = {
	screens: [NAVIGATORS],
	components: ["screens", NAVIGATORS],
	features: ["screens", NAVIGATORS],
	context: ["screens", NAVIGATORS],
	theme: ["screens", "components", "features", "navigation"],
	localization: ["screens", "components", "features", "navigation"],
	store: INTERFACE,
	services: [...INTERFACE, "store"],
};

const restrict = (files, patterns) => ({
	files,
	rules: { "no-restricted-imports": ["error", { patterns }] },
});

module.exports = [
	restrict(["domain/src/**"], inDomain),
	restrict(["api/src/**"], inApi),
	restrict(["api/src/application/**"], [...inApi, banApiLayers("http")]),
	restrict(["api/src/infrastructure/**"], [...inApi, banApiLayers("http|application")]),
	restrict(["mobile/*.{ts,tsx}", "mobile/{src,plugins}/**"], inMobile),
	...Object.entries(foldersAbove).map(([folder, above]) =>
		restrict(
			[`mobile/src/${folder}/**`],
			[
				...inMobile,
				ban(
					`^(\\.\\./)+(${above.join("|")})(/|$)`,
					"Imports run one way: screens → components and features → store → services → domain.",
				),
			],
		),
	),
];
