import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import type { FilePicker } from "../platform";
import { resetCacheDirectory } from "./fileCache";
import { startHandOff } from "./handOff";

export const filePicker: FilePicker = {
	async pick() {
		const directory = resetCacheDirectory("imports");
		// iOS always makes a copy in tmp/. Moving that one, instead of copying it, leaves none behind.
		const copyToCacheDirectory = Platform.OS !== "ios";
		startHandOff();
		// Any type: mail and drive apps label a CSV in many ways, and a filter would grey it out.
		const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory });
		const picked = assets?.[0];
		if (!picked) return null;

		const copy = new File(picked.uri);
		if (!copyToCacheDirectory) await copy.move(directory);
		return {
			name: picked.name,
			size: copy.size,
			readBytes: () => copy.bytes().finally(() => copy.delete()),
		};
	},
};
