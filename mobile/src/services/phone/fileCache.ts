import { Directory, Paths } from "expo-file-system";
import type { FileCache } from "../platform";

/** expo-document-picker fixes the name of its directory. */
const DIRECTORY_NAMES = { imports: "DocumentPicker", exports: "exports" };

function deleteIfExists(directory: Directory): void {
	if (directory.exists) directory.delete();
}

/** Returns the cache directory for `purpose`, created and empty. */
export function resetCacheDirectory(purpose: keyof typeof DIRECTORY_NAMES): Directory {
	const directory = new Directory(Paths.cache, DIRECTORY_NAMES[purpose]);
	deleteIfExists(directory);
	directory.create();
	return directory;
}

export const fileCache: FileCache = {
	async deleteFiles() {
		for (const name of Object.values(DIRECTORY_NAMES)) {
			deleteIfExists(new Directory(Paths.cache, name));
		}
	},
};
