import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import type { SmsComposer } from "../platform";
import { startHandOff } from "./handOff";

export const sms: SmsComposer = {
	async compose(phone, text) {
		if (!(await isAvailableAsync())) return "unavailable";
		startHandOff();
		try {
			return (await sendSMSAsync(phone, text)).result;
		} catch {
			// Android calls SMS available even when no messaging app is installed.
			return "unavailable";
		}
	},
};
