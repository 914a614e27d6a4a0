const js = require("@eslint/js");
const reactHooks = require("eslint-plugin-react-hooks");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");
const typescript = require("typescript-eslint");
const hermesLimits = require("./dev/lint/hermesLimits");
const importRules = require("./dev/lint/importRules");

module.exports = defineConfig(
	globalIgnores(["**/{dist,.expo,test-results,playwright-report}/", "{mobile,dev}/{android,ios}/"]),
	js.configs.recommended,
	{ rules: { eqeqeq: ["error", "smart"] } },
	{ files: ["**/*.js"], languageOptions: { sourceType: "commonjs" } },
	{ files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
	{
		files: ["**/*.{ts,tsx}"],
		extends: [typescript.configs.recommended],
		rules: {
			"@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|ttf)$"] }],
			"@typescript-eslint/no-unused-vars": [
				"error",
				{ argsIgnorePattern: "^_", ignoreRestSiblings: true },
			],
		},
	},
	{
		files: ["**/*.{ts,tsx}"],
		ignores: ["**/test/**"],
		rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
	},
	{
		// These put off or prevent a module's evaluation, which an import cannot.
		files: ["dev/index.ts", "mobile/test/**"],
		rules: { "@typescript-eslint/no-require-imports": "off" },
	},
	{
		files: ["mobile/**/*.{ts,tsx}", "dev/**/*.tsx"],
		plugins: { "react-hooks": reactHooks },
		rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
	},
	{
		// Playwright reads a fixture's needs from its first parameter, even when it has none.
		files: ["test/**"],
		rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
	},
	importRules,
	hermesLimits,
);
