import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";
import type { DeviceLock } from "../platform";
import { consumeHandOff } from "./handOff";

export const lock: DeviceLock = {
	// `isEnrolledAsync` would leave out phones that have only a passcode.
	isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
	unlock: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
	consumeHandOff,

	async setThumbnailHidden(isHidden) {
		// iOS takes its snapshot after `AppLock` has covered the book. Android needs FLAG_SECURE.
		if (Platform.OS !== "android") return;
		await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
	},
};
