import { readNativeConfig } from "@halfmoon/dev/releaseCheck/nativeConfig";
import { listNativeConfigErrors } from "@halfmoon/dev/releaseCheck/nativeConfigErrors";

let nativeConfig, config, android, ios;

beforeAll(async () => {
	nativeConfig = await readNativeConfig("https://api.halfmoon.test/");
	config = nativeConfig.expoConfig;
	({ android, ios } = config._internal.modResults);
});

test("the app is told the API's address", () => {
	expect(config.extra.apiUrl).toBe("https://api.halfmoon.test");
});

test("the scene manifest, permissions and storage limit are set, with nothing from the dev client", () => {
	expect(listNativeConfigErrors(nativeConfig)).toEqual([]);
});

test("a phone in a right-to-left language does not mirror the layout", () => {
	expect(android.strings.resources.string).toContainEqual({
		$: expect.objectContaining({ name: "ExpoLocalization_supportsRTL" }),
		_: "false",
	});
	expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test("iOS explains each permission in our own words, in every language", () => {
	const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
	expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
	for (const locale of Object.values(config.locales)) {
		expect(Object.keys(locale.ios)).toEqual(keys.sort());
	}
});

describe("the release check reports", () => {
	test.each([
		["UIApplicationSceneManifest", { UIApplicationSceneManifest: undefined }],
		[
			"landscape on an iPhone",
			{ UISupportedInterfaceOrientations: ["UIInterfaceOrientationLandscapeLeft"] },
		],
		["~ipad lacks landscape", { "UISupportedInterfaceOrientations~ipad": undefined }],
		["NSCameraUsageDescription", { NSCameraUsageDescription: "Takes photos." }],
		["exp+halfmoon", { CFBundleURLTypes: [{ CFBundleURLSchemes: ["exp+halfmoon"] }] }],
		["_expo._tcp", { NSBonjourServices: ["_expo._tcp"] }],
	])("%s in Info.plist", (expected, overrides) => {
		const infoPlist = { ...nativeConfig.infoPlist, ...overrides };
		const errors = listNativeConfigErrors({ ...nativeConfig, infoPlist });
		expect(errors).toEqual([expect.stringContaining(expected)]);
	});

	test.each([
		["screenOrientation is portrait", { "android:screenOrientation": "portrait" }],
		["configChanges lacks screenSize", { "android:configChanges": "orientation" }],
	])("%s in the Android manifest", (expected, overrides) => {
		const androidManifest = structuredClone(nativeConfig.androidManifest);
		Object.assign(androidManifest.manifest.application[0].activity[0].$, overrides);
		const errors = listNativeConfigErrors({ ...nativeConfig, androidManifest });
		expect(errors).toContainEqual(expect.stringContaining(expected));
	});

	test.each([
		["unexpected permission READ_MEDIA_IMAGES", { androidPermissions: ["READ_MEDIA_IMAGES"] }],
		["lacks the permission DETECT_SCREEN_CAPTURE", { androidPermissions: [] }],
		["AsyncStorage_db_size_in_MB is undefined", { gradleProperties: [] }],
		["dev-menu", { linkedPackages: ["expo-dev-menu"] }],
	])("%s", (expected, overrides) => {
		const errors = listNativeConfigErrors({ ...nativeConfig, ...overrides });
		expect(errors).toContainEqual(expect.stringContaining(expected));
	});
});
