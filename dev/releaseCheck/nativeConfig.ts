import { existsSync } from "node:fs";
import { execFileSync } from "node:child_process";
import path from "node:path";
import { json } from "node:stream/consumers";
import type { ExpoConfig } from "expo/config";
import { AndroidConfig, type AndroidManifest, type InfoPlist } from "expo/config-plugins";
import { spawnExpo } from "../launcher/expo";

/** What a release build of mobile/ would be configured with. */
export interface NativeConfig {
	expoConfig: ExpoConfig;
	infoPlist: InfoPlist;
	androidManifest: AndroidManifest;
	/** After the merge with the libraries' manifests, without the `android.permission.` prefix. */
	androidPermissions: string[];
	gradleProperties: AndroidConfig.Properties.PropertiesItem[];
	/** The npm packages whose native code is linked into either app. */
	linkedPackages: string[];
}

interface ExpoModule {
	packageName: string;
	/** Android only. */
	projects?: { sourceDir: string }[];
}

interface ReactNativeModule {
	name: string;
	platforms: { android?: { sourceDir: string } | null };
}

interface LinkedPackage {
	name: string;
	androidDirectories: string[];
}

function runAutolinking<Result>(command: string, platform: string): Result {
	const args = [require.resolve("expo/bin/autolinking"), command, "--platform", platform, "--json"];
	const cwd = path.join(__dirname, "../../mobile");
	return JSON.parse(execFileSync(process.execPath, args, { cwd, encoding: "utf8" }));
}

function listLinkedPackages(): LinkedPackage[] {
	const expoModules = ["android", "apple"].flatMap(
		(platform) => runAutolinking<{ modules: ExpoModule[] }>("resolve", platform).modules,
	);
	const { dependencies } = runAutolinking<{ dependencies: Record<string, ReactNativeModule> }>(
		"react-native-config",
		"android",
	);
	return [
		...expoModules.map(({ packageName, projects = [] }) => ({
			name: packageName,
			androidDirectories: projects.map(({ sourceDir }) => sourceDir),
		})),
		...Object.values(dependencies).map(({ name, platforms: { android } }) => ({
			name,
			androidDirectories: android ? [android.sourceDir] : [],
		})),
	];
}

function readLibraryManifests(linkedPackages: LinkedPackage[]): Promise<AndroidManifest[]> {
	const filePaths = linkedPackages
		.flatMap(({ androidDirectories }) => androidDirectories)
		.map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
		.filter(existsSync);
	return Promise.all(filePaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** Applies Gradle's merge rule: every declared permission, less those marked `tools:node="remove"`. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
	const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
	const names = new Set(entries.map(({ $ }) => $["android:name"]));
	for (const { $ } of entries) if ($["tools:node"] === "remove") names.delete($["android:name"]);
	return [...names].map((name) => name.replace("android.permission.", ""));
}

/** Runs the config plugins and autolinking as a build would. Needs no SDK and writes no files. */
export async function readNativeConfig(apiUrl: string): Promise<NativeConfig> {
	const { stdout } = spawnExpo(
		"mobile",
		["config", "--type", "introspect", "--json"],
		{ EXPO_PUBLIC_API_URL: apiUrl },
		["ignore", "pipe", "inherit"],
	);
	if (!stdout) throw new Error("`expo config` has no stdout pipe");
	const expoConfig = (await json(stdout)) as ExpoConfig;
	const { android, ios } = expoConfig._internal?.modResults ?? {};
	const linkedPackages = listLinkedPackages();
	const libraryManifests = await readLibraryManifests(linkedPackages);

	return {
		expoConfig,
		infoPlist: ios.infoPlist,
		androidManifest: android.manifest,
		androidPermissions: mergePermissions([android.manifest, ...libraryManifests]),
		gradleProperties: android.gradleProperties,
		linkedPackages: linkedPackages.map(({ name }) => name),
	};
}
