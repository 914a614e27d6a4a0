import { openURL } from "expo-linking";
import type { Dialer } from "../platform";
import { startHandOff } from "./handOff";

export const dialer: Dialer = {
	async open(url) {
		startHandOff();
		await openURL(url);
	},
};
