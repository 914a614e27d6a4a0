// Lets this file import other TypeScript files.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { readApiUrl } from "./config/apiUrl";
import { createAppConfig } from "./config/appConfig";

const app = createAppConfig(".");

const config: ExpoConfig = {
	...app,
	plugins: [...(app.plugins ?? []), "./plugins/withoutDevClient"],
	extra: { apiUrl: readApiUrl(process.env.EXPO_PUBLIC_API_URL) },
};

export default config;
