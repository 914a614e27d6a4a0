import { screen } from "@testing-library/react-native";
import { Contact, requestPermissionsAsync } from "expo-contacts";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { buildClient } from "../../../domain/test/builders";
import { mockPickedFile } from "../setup/nativeFiles";
import { launchSignedIn, listServerRecords, setUpPhoneTests } from "../setup/phoneApp";
import { openTab, pressButton, queryButton } from "../setup/userActions";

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
	const bytes = Buffer.from("Name,Phone\nJoão Test,+1 202-555-0100", "latin1");
	mockPickedFile("Clients.csv", Uint8Array.from(bytes));

	await openImportScreen();
	await pressButton("Choose a file");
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

describe("contacts access", () => {
	const ana = { id: "1", fullName: "Ana Test" };
	const bea = { id: "2", fullName: "Bea Test" };

	async function openContacts(accessPrivileges) {
		requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges });
		Contact.getAllDetails.mockResolvedValue([ana]);
		await openImportScreen();
		await pressButton("Choose contacts");
	}

	test("full access offers no more contacts", async () => {
		await openContacts("all");
		expect(queryButton("Share more contacts")).toBeNull();
	});

	test("limited access is stated", async () => {
		await openContacts("limited");
		expect(screen.getByText(/only the contacts you have shared/)).toBeVisible();
	});

	test("newly shared contacts are listed, and the selection is kept", async () => {
		await openContacts("limited");
		await pressButton("Select all");
		Contact.presentAccessPicker.mockImplementation(async () => {
			Contact.getAllDetails.mockResolvedValue([ana, bea]);
		});
		await pressButton("Share more contacts");

		expect(screen.getByText("Bea Test")).toBeVisible();
		expect(screen.getByText("1 of 2 chosen")).toBeVisible();
	});

	test("a failed access picker offers the phone's settings", async () => {
		await openContacts("limited");
		Contact.presentAccessPicker.mockRejectedValue(new Error("Missing view controller"));
		await pressButton("Share more contacts");

		expect(queryButton("Open phone settings")).toBeVisible();
	});
});

test("an export reaches the share sheet as a file", async () => {
	await launchSignedIn({ clients: [buildClient(expectedClient)] });
	await openTab("Settings");
	await pressButton(/^Export my book/);
	await pressButton(/^Clients/);

	expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain("João Test");
});
