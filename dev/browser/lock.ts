import type { DeviceLock } from "@halfmoon/mobile/src/services/platform";
import { showSystemDialog } from "./systemDialog";

export const lock: DeviceLock = {
	isAvailable: async () => true,
	unlock: (prompt) =>
		showSystemDialog({ title: "Phone lock", body: prompt, accept: "Unlock", decline: "Fail" }),
	setThumbnailHidden: async () => {},
	// The stand-ins for other apps are dialogs in the same page.
	consumeHandOff: () => false,
};
