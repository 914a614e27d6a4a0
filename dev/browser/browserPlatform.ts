import { createHttpApi } from "@halfmoon/mobile/src/services/api/httpApi";
import type { Platform } from "@halfmoon/mobile/src/services/platform";
import { addressBook } from "./addressBook";
import { filePicker } from "./filePicker";
import { lock } from "./lock";
import { MomentPicker } from "./MomentPicker";
import { fetchWhileOnline, network } from "./network";
import { dialer, shareSheet, sms } from "./sharing";
import { secrets, storage } from "./storage";

export function createBrowserPlatform(apiUrl: string): Platform {
	return {
		api: createHttpApi(apiUrl, fetchWhileOnline),
		logger: console,
		storage,
		secrets,
		network,
		MomentPicker,
		shareSheet,
		sms,
		dialer,
		addressBook,
		filePicker,
		// The browser's file picker and downloads leave no copy with the app.
		fileCache: { deleteFiles: async () => {} },
		lock,
	};
}
