import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import type { ShareSheet } from "../platform";
import { resetCacheDirectory } from "./fileCache";
import { startHandOff } from "./handOff";

export const shareSheet: ShareSheet = {
	async shareCsv(fileName, text) {
		// The receiving app may read the file after the sheet has closed, so it is not deleted here.
		const file = new File(resetCacheDirectory("exports"), fileName);
		file.create();
		// As bytes, so that no native string conversion can drop the byte order mark.
		file.write(new TextEncoder().encode(text));
		startHandOff();
		await shareAsync(file.uri, { mimeType: "text/csv", dialogTitle: fileName });
	},

	async shareText(message) {
		startHandOff();
		const { action } = await Share.share({ message });
		if (Platform.OS === "android") return "unknown";
		return action === Share.sharedAction ? "sent" : "cancelled";
	},
};
