import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

const iosInbox = new Directory(Paths.document, "tmp", "Inbox");

function writeCopy(directory, name, contents) {
	directory.create({ intermediates: true, idempotent: true });
	const file = new File(directory, name);
	file.write(contents);
	return file.uri;
}

/** Makes the mocked document picker return a file, leaving the same copies as its native code. */
export function mockPickedFile(name, contents) {
	getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
		let uri = Platform.OS === "ios" ? writeCopy(iosInbox, name, contents) : `content://${name}`;
		if (copyToCacheDirectory) {
			uri = writeCopy(new Directory(Paths.cache, "DocumentPicker"), "5f0c", contents);
		}
		return { canceled: false, assets: [{ name, uri, size: null }] };
	});
}

function listFileUris(entry) {
	if (!entry.exists) return [];
	return entry instanceof File ? [entry.uri] : entry.list().flatMap(listFileUris);
}

export const listTemporaryFiles = () => [Paths.cache, iosInbox].flatMap(listFileUris);
