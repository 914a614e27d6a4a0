import { openURL } from "expo-linking";
import type { Dialer } from "../platform";

export const dialer: Dialer = {
	async open(url) {
		await openURL(url);
	},
};
