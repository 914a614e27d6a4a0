import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import type { ShareSheet } from "../platform";

// The receiving app may read a file after the sheet has closed, so it stays until the next export.
function emptiedExportFolder(): Directory {
	const folder = new Directory(Paths.cache, "exports");
	if (folder.exists) folder.delete();
	folder.create();
	return folder;
}

export const shareSheet: ShareSheet = {
	async shareCsv(fileName, text) {
		const file = new File(emptiedExportFolder(), fileName);
		file.create();
		// As bytes, so that no native string conversion can drop the byte order mark.
		file.write(new TextEncoder().encode(text));
		await shareAsync(file.uri, { mimeType: "text/csv", dialogTitle: fileName });
	},

	async shareText(message) {
		const { action } = await Share.share({ message });
		if (Platform.OS === "android") return "unknown";
		return action === Share.sharedAction ? "sent" : "cancelled";
	},
};
