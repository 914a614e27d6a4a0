import { getDocumentAsync } from "expo-document-picker";
import { filePicker } from "../../src/services/phone/filePicker";
import { listTemporaryFiles, mockPickedFile } from "../setup/nativeFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("backing out picks nothing", async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
	expect(await filePicker.pick()).toBeNull();
});

test("gives the file's own name and bytes, and its size even if the provider has none", async () => {
	const joaoInWindows1252 = [0x4a, 0x6f, 0xe3, 0x6f];
	mockPickedFile("Clients.csv", Uint8Array.from(joaoInWindows1252));

	const picked = await filePicker.pick();
	expect(picked).toMatchObject({ name: "Clients.csv", size: 4 });
	expect([...(await picked.readBytes())]).toEqual(joaoInWindows1252);
});

test("no copy of a file is left once it has been read", async () => {
	mockPickedFile("Clients.csv", "Ana Test");
	await (await filePicker.pick()).readBytes();

	expect(listTemporaryFiles()).toEqual([]);
});
