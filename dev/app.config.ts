import "tsx/cjs";
import { createAppConfig } from "@halfmoon/mobile/config/appConfig";
import type { ExpoConfig } from "expo/config";

const app = createAppConfig("../mobile");

// Ids of its own let a development build sit beside the real app on one phone.
const config: ExpoConfig = {
	...app,
	slug: `${app.slug}-dev`,
	platforms: ["android", "ios", "web"],
	ios: { ...app.ios, bundleIdentifier: `${app.ios?.bundleIdentifier}.dev` },
	android: { ...app.android, package: `${app.android?.package}.dev` },
};

export default config;
