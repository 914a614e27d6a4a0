import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import type { DeviceLock } from "../platform";

export const lock: DeviceLock = {
	// `isEnrolledAsync` would leave out phones that have only a passcode.
	isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
	unlock: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
