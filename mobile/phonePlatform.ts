import { MomentPicker } from "./src/components/phone/MomentPicker";
import { createHttpApi } from "./src/services/api/httpApi";
import { addressBook } from "./src/services/phone/addressBook";
import { dialer } from "./src/services/phone/dialer";
import { fileCache } from "./src/services/phone/fileCache";
import { filePicker } from "./src/services/phone/filePicker";
import { lock } from "./src/services/phone/lock";
import { createNetwork } from "./src/services/phone/network";
import { secrets } from "./src/services/phone/secrets";
import { shareSheet } from "./src/services/phone/shareSheet";
import { sms } from "./src/services/phone/sms";
import { storage } from "./src/services/phone/storage";
import type { Platform } from "./src/services/platform";

export function createPhonePlatform(apiUrl: string): Platform {
	return {
		api: createHttpApi(apiUrl),
		logger: console,
		storage,
		secrets,
		network: createNetwork(apiUrl),
		MomentPicker,
		shareSheet,
		sms,
		dialer,
		addressBook,
		filePicker,
		fileCache,
		lock,
	};
}
