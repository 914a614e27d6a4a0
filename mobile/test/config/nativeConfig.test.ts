import { spawnExpo } from "@halfmoon/dev/launcher/expo";
import { json } from "node:stream/consumers";
import { STORAGE_SIZE_MB } from "../../plugins/withStorageSize";

let config, android, ios;

// Introspection runs every config plugin as a real build would, without writing native projects.
beforeAll(async () => {
	const { stdout } = spawnExpo(
		"mobile",
		["config", "--type", "introspect", "--json"],
		{ EXPO_PUBLIC_API_URL: "https://api.halfmoon.test/" },
		["ignore", "pipe", "inherit"],
	);
	config = await json(stdout);
	({ android, ios } = config._internal.modResults);
});

test("the app is told the API's address", () => {
	expect(config.extra.apiUrl).toBe("https://api.halfmoon.test");
});

test("Android's storage ceiling is raised", () => {
	expect(
		android.gradleProperties.filter(({ key }) => key === "AsyncStorage_db_size_in_MB"),
	).toEqual([expect.objectContaining({ value: String(STORAGE_SIZE_MB) })]);
});

test("a phone in a right-to-left language does not mirror the layout", () => {
	expect(android.strings.resources.string).toContainEqual({
		$: expect.objectContaining({ name: "ExpoLocalization_supportsRTL" }),
		_: "false",
	});
	expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test("Android is asked only for what the app uses", () => {
	const asked = android.manifest.manifest["uses-permission"]
		.filter(({ $ }) => $["tools:node"] !== "remove")
		.map(({ $ }) => $["android:name"].replace("android.permission.", ""));
	expect(asked.sort()).toEqual(["INTERNET", "READ_CONTACTS", "USE_BIOMETRIC", "USE_FINGERPRINT"]);
});

test("iOS is asked only for contacts and Face ID, in our own words and both languages", () => {
	const asked = Object.keys(ios.infoPlist)
		.filter((key) => key.endsWith("UsageDescription"))
		// The dev launcher has a build phase that takes its own request out of a release.
		.filter((key) => !ios.infoPlist[key].includes("Expo Dev Launcher"));
	expect(asked.sort()).toEqual(["NSContactsUsageDescription", "NSFaceIDUsageDescription"]);
	expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
	expect(Object.keys(config.locales.es.ios)).toEqual(asked);
});
