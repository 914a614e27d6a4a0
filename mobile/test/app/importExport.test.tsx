import { Contact, requestPermissionsAsync } from "expo-contacts";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { buildClient } from "../../../domain/test/builders";
import { launchSignedIn, listServerRecords, setUpPhoneTests } from "../setup/phoneApp";
import { openTab, pressButton } from "../setup/userActions";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

setUpPhoneTests();

const expectedClient = { name: "João Test", phone: "+1 202-555-0100" };

async function openImportScreen() {
	await launchSignedIn();
	await openTab("Clients");
	await pressButton("Bring in my list");
}

test("a Windows-1252 file from the document picker is imported", async () => {
	const file = new File(Paths.cache, "picked.csv");
	file.write(Uint8Array.from(Buffer.from("Name,Phone\nJoão Test,+1 202-555-0100", "latin1")));
	getDocumentAsync.mockResolvedValue({ assets: [{ name: "Clients.csv", uri: file.uri }] });

	await openImportScreen();
	await pressButton("Choose a CSV file");
	await pressButton("Add 1 client");

	expect(listServerRecords("clients")).toMatchObject([expectedClient]);
});

test("a contact from the phone's address book is imported", async () => {
	requestPermissionsAsync.mockResolvedValue({ granted: true });
	Contact.getAllDetails.mockResolvedValue([
		{ id: "1", fullName: "João Test", phones: [{ label: "mobile", number: "+1 202-555-0100" }] },
	]);

	await openImportScreen();
	await pressButton("Choose contacts");
	await pressButton("Select all");
	await pressButton("Show preview");
	await pressButton("Add 1 client");

	expect(listServerRecords("clients")).toMatchObject([expectedClient]);
});

test("an export reaches the share sheet as a file", async () => {
	await launchSignedIn({ clients: [buildClient(expectedClient)] });
	await openTab("Settings");
	await pressButton(/^Export my book/);
	await pressButton(/^Clients/);

	expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain("João Test");
});
