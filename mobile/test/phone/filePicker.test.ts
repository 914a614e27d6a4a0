import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { filePicker } from "../../src/services/phone/filePicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("backing out picks nothing", async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
	expect(await filePicker.pick()).toBeNull();
});

test("gives the file's own name and bytes, and its size even if the provider has none", async () => {
	const joaoInWindows1252 = [0x4a, 0x6f, 0xe3, 0x6f];
	const copy = new File(Paths.cache, "5f0c.csv");
	copy.write(Uint8Array.from(joaoInWindows1252));
	getDocumentAsync.mockResolvedValue({
		canceled: false,
		assets: [{ name: "Clients.csv", uri: copy.uri, size: null }],
	});

	const picked = await filePicker.pick();
	expect(picked).toMatchObject({ name: "Clients.csv", size: 4 });
	expect([...(await picked.readBytes())]).toEqual(joaoInWindows1252);
});
