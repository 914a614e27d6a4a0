import { STORAGE_SIZE_MB, STORAGE_SIZE_PROPERTY } from "@halfmoon/mobile/plugins/withStorageSize";
import { AndroidConfig } from "expo/config-plugins";
import type { NativeConfig } from "./nativeConfig";

/** docs/phone.md explains these two lists. */
const ANDROID_PERMISSIONS = [
	"ACCESS_NETWORK_STATE",
	"DETECT_SCREEN_CAPTURE",
	"INTERNET",
	"READ_CONTACTS",
	"USE_BIOMETRIC",
	"USE_FINGERPRINT",
];
const IOS_PERMISSIONS = ["NSContactsUsageDescription", "NSFaceIDUsageDescription"];

/** Android recreates an activity that does not handle these, which would discard a draft. */
const ROTATION_CONFIG_CHANGES = ["orientation", "screenSize", "screenLayout", "smallestScreenSize"];

/** The dev client's URL scheme, Bonjour service, packages and settings. */
const DEV_CLIENT_PATTERN = /exp\+[\w-]+|_expo\._tcp|dev[-_ ]?(client|launcher|menu)/gi;

function checkSceneManifest({ infoPlist }: NativeConfig): string[] {
	return infoPlist.UIApplicationSceneManifest
		? []
		: ["Info.plist lacks UIApplicationSceneManifest"];
}

function checkIosOrientations({ infoPlist }: NativeConfig): string[] {
	const allowsLandscape = (key: string): boolean => String(infoPlist[key]).includes("Landscape");
	const phoneKey = "UISupportedInterfaceOrientations";
	const tabletKey = `${phoneKey}~ipad`;
	const errors: string[] = [];
	if (allowsLandscape(phoneKey)) errors.push(`${phoneKey} allows landscape on an iPhone`);
	if (!allowsLandscape(tabletKey)) errors.push(`${tabletKey} lacks landscape`);
	return errors;
}

function checkAndroidRotation({ androidManifest }: NativeConfig): string[] {
	const activity = AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest).$;
	const orientation = activity["android:screenOrientation"] ?? "unspecified";
	const handledChanges = activity["android:configChanges"]?.split("|") ?? [];
	const errors = ROTATION_CONFIG_CHANGES.filter((name) => !handledChanges.includes(name)).map(
		(name) => `android:configChanges lacks ${name}`,
	);
	if (orientation !== "unspecified") {
		errors.push(`android:screenOrientation is ${orientation}, expected unspecified`);
	}
	return errors;
}

function diffPermissions(platform: string, actual: string[], expected: string[]): string[] {
	const unexpected = actual.filter((name) => !expected.includes(name));
	const missing = expected.filter((name) => !actual.includes(name));
	return [
		...unexpected.map((name) => `${platform} declares the unexpected permission ${name}`),
		...missing.map((name) => `${platform} lacks the permission ${name}`),
	];
}

function checkPermissions({ androidPermissions, infoPlist }: NativeConfig): string[] {
	const iosPermissions = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
	return [
		...diffPermissions("android", androidPermissions, ANDROID_PERMISSIONS),
		...diffPermissions("ios", iosPermissions, IOS_PERMISSIONS),
	];
}

function checkStorageLimit({ gradleProperties }: NativeConfig): string[] {
	const actual = gradleProperties
		.flatMap((item) =>
			item.type === "property" && item.key === STORAGE_SIZE_PROPERTY ? item.value : [],
		)
		.at(-1);
	return actual === String(STORAGE_SIZE_MB)
		? []
		: [`${STORAGE_SIZE_PROPERTY} is ${actual}, expected ${STORAGE_SIZE_MB}`];
}

function checkDevClient({ infoPlist, androidManifest, linkedPackages }: NativeConfig): string[] {
	const sections = { infoPlist, androidManifest, linkedPackages };
	return Object.entries(sections).flatMap(([name, section]) => {
		const matches = new Set(JSON.stringify(section).match(DEV_CLIENT_PATTERN));
		return [...matches].map((match) => `${name} contains "${match}", from the dev client`);
	});
}

/** Returns one message for each reason that `config` may not be released. */
export function listNativeConfigErrors(config: NativeConfig): string[] {
	return [
		...checkSceneManifest(config),
		...checkIosOrientations(config),
		...checkAndroidRotation(config),
		...checkPermissions(config),
		...checkStorageLimit(config),
		...checkDevClient(config),
	];
}
