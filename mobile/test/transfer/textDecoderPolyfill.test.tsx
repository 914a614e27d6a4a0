// The .tsx extension selects the jest-expo projects, which start with Expo's UTF-8-only TextDecoder.
import "../../src/features/transfer/textDecoderPolyfill";
import { readNewClients } from "../../../domain/test/import/helpers";

const name = "Inés O’Neil";

test.each([
	["UTF-8", Buffer.from(`Name\n${name}`)],
	["Windows-1252", Buffer.from("Name\nIn\xe9s O\x92Neil", "latin1")],
	["UTF-16LE", Buffer.from(`\ufeffName\n${name}`, "utf16le")],
	["UTF-16BE", Buffer.from(`\ufeffName\n${name}`, "utf16le").swap16()],
])("decodes a %s file in the Expo runtime", (_, file) => {
	expect(readNewClients(file)).toMatchObject([{ name }]);
});
