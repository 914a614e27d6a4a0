import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { FilePicker } from "../platform";

export const filePicker: FilePicker = {
	async pick() {
		// Any type: mail and drive apps label a CSV in many ways, and a filter would grey it out.
		const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
		const picked = assets?.[0];
		if (!picked) return null;

		const copy = new File(picked.uri);
		return { name: picked.name, size: copy.size, readBytes: () => copy.bytes() };
	},
};
