import { readFileSync } from "node:fs";
import path from "node:path";
import { buildClient } from "../../domain/test/builders";
import { buildXlsxFile } from "../../domain/test/xlsx/workbooks";
import {
	fillFields,
	getButton,
	getCheckbox,
	getDialog,
	getGroup,
	getHeading,
	getRadio,
	goBack,
	openCard,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { expect, test } from "../support/browser/fixtures";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../domain/test/import/fixtures");
const readFixture = (fileName) => readFileSync(path.join(FIXTURE_DIRECTORY, fileName));

const generateFile = (rowCount) =>
	["Name", ...Array.from({ length: rowCount }, (_, index) => `Ana ${index}`)].join("\n");

async function openImport(page) {
	await openTab(page, "Clients");
	await pressButton(page, "Import clients");
}

async function openFile(page, contents) {
	await openImport(page);
	const fileChooser = page.waitForEvent("filechooser");
	await pressButton(page, "Choose a file");
	const file = { name: "clients.csv", mimeType: "text/csv", buffer: Buffer.from(contents) };
	await (await fileChooser).setFiles(file);
}

async function openContacts(page, permissionAnswer) {
	await openImport(page);
	await pressButton(page, "Choose contacts");
	await pressButton(getDialog(page, "Contacts permission"), permissionAnswer);
}

async function finishImport(page, addButtonName) {
	await pressButton(page, addButtonName);
	await pressButton(page, "Done");
}

test.describe("a CSV file", () => {
	test("that has accents and is not Unicode asks the owner to check them", async ({
		page,
		openBook,
	}) => {
		await openBook();
		await openFile(page, Buffer.from("Name\nMar\x92a Ruiz", "latin1"));
		await expect(page.getByText("This file isn't UTF-8")).toBeVisible();
	});

	for (const fileName of ["google.csv", "outlook.csv", "square.csv", "excel-es.csv"]) {
		test(`${fileName} imports as expected.json`, async ({ page, openBook }) => {
			await openBook();
			await openFile(page, readFixture(fileName));
			await finishImport(page, "Add 3 clients");

			for (const { name, phone, notes } of JSON.parse(readFixture("expected.json").toString())) {
				await openCard(page, name);
				await expect(getHeading(page, "Client")).toBeVisible();
				for (const text of [name, phone, notes].filter(Boolean)) {
					await expect(page.getByRole("main")).toContainText(text);
				}
				await goBack(page);
			}
		});
	}

	test("is not saved if the owner leaves the preview", async ({ page, openBook }) => {
		await openBook();
		await openFile(page, generateFile(2));
		await expect(getButton(page, "Add 2 clients")).toBeVisible();
		await goBack(page);
		await expect(getButton(page, "Choose a file")).toBeVisible();
		await goBack(page);
		await expect(getHeading(page, "0 clients")).toBeVisible();
	});

	test("adds no client when imported twice", async ({ page, openBook }) => {
		await openBook();
		await openFile(page, readFixture("google.csv"));
		await finishImport(page, "Add 3 clients");
		await openFile(page, readFixture("google.csv"));
		await expect(getRadio(page, "In your book · 3")).toBeChecked();
		await expect(getButton(page, /^Add /)).toBeHidden();
		await pressButton(page, "Done");
		await expect(getHeading(page, "3 clients")).toBeVisible();
	});

	test("lists each problem with its row number and reason", async ({ page, openBook }) => {
		await openBook();
		await openFile(page, "Name,Phone\nAna,ask her sister\n,202 555 0199");
		await getRadio(page, "Problems · 2").click();
		await expect(getGroup(page, "Ana")).toContainText(
			"Row 2 · “ask her sister” is not a usable phone number",
		);
		await expect(getGroup(page, "No name")).toContainText("Row 3 · Not added: there is no name.");
	});

	test("adds only the selected rows", async ({ page, openBook }) => {
		await openBook({ records: { clients: [buildClient({ name: "Maria" })] } });
		await openFile(page, "Name,Phone\nAna,\nMaria,202 555 0199");
		await getCheckbox(page, /^Ana, /).uncheck();
		await getRadio(page, "In your book · 1").click();
		await getCheckbox(page, /^Maria, /).check();
		await finishImport(page, "Add 1 client");
		await expect(getGroup(page, "Maria")).toHaveCount(2);
		await expect(getGroup(page, "Ana")).toBeHidden();
	});

	test("uses the owner's correction of a column", async ({ page, openBook }) => {
		await openBook();
		await openFile(page, "Name,Shape\nAna,Almond");
		await openCard(page, "Shape");
		await getRadio(page, "Notes").click();
		await pressButton(page, "Show preview");
		await expect(getGroup(page, "Ana")).toContainText("Shape: Almond");
	});

	test("sets an ambiguous birthday only after the owner picks the date order", async ({
		page,
		openBook,
	}) => {
		await openBook();
		await openFile(page, "Name,Birthday\nAna,03/04/1990");
		await expect(getGroup(page, "Ana")).toContainText("could be two different days");
		await getRadio(page, "April 3, 1990").click();
		await expect(getCheckbox(page, "Ana, No phone, Birthday: April 3, 1990")).toBeChecked();
	});

	test("names the filled columns that are left out", async ({ page, openBook }) => {
		await openBook();
		await openFile(
			page,
			"Name,Phone,Email,Town,Tags\nAna Ruiz,2025550101,ana@halfmoon.test,Leeds,",
		);
		await expect(page.getByText("Columns left out: Email, Town", { exact: true })).toBeVisible();
	});

	test("keeps the selection and the date order after Columns", async ({ page, openBook }) => {
		await openBook();
		await openFile(page, "Name,Birthday\nAna,03/04/1990\nBea,");
		await getCheckbox(page, /^Bea, /).uncheck();
		await getRadio(page, "April 3, 1990").click();
		await pressButton(page, /Columns/);
		await pressButton(page, "Show preview");
		await expect(getCheckbox(page, "Ana, No phone, Birthday: April 3, 1990")).toBeChecked();
		await expect(getCheckbox(page, /^Bea, /)).not.toBeChecked();
	});

	test("shows progress while a long import is saved", async ({ page, openBook }) => {
		await openBook();
		await openFile(page, generateFile(3000));
		await getButton(page, "Add 3,000 clients").waitFor();
		// The bar can disappear between two polls of a locator, so this checks every frame.
		const progressLabel = page.waitForFunction(
			() => document.querySelector("[role=progressbar]")?.ariaLabel,
		);
		await finishImport(page, "Add 3,000 clients");
		expect(await (await progressLabel).jsonValue()).toBe("Saving clients…");
	});

	test("imported offline reaches a second device", async ({
		page,
		context,
		openBook,
		openDevice,
	}) => {
		const login = await openBook();
		await openFile(page, generateFile(40));
		await context.setOffline(true);
		await finishImport(page, "Add 40 clients");
		await expect(page.getByText("Offline – changes will sync")).toBeVisible();
		await expect(getHeading(page, "40 clients")).toBeVisible();

		const secondDevice = await openDevice(login);
		await openTab(secondDevice, "Clients");
		await expect(secondDevice.getByText("Add your first client")).toBeVisible();
		await context.setOffline(false);
		await expect(getHeading(secondDevice, "40 clients")).toBeVisible({ timeout: 30_000 });
	});

	for (const [description, createContents, expectedMessage] of [
		["it exceeds 10 MB", () => Buffer.alloc(10 * 1024 * 1024 + 1, "a"), "larger than 10 MB"],
		["it exceeds 20,000 rows", () => generateFile(20_001), "more than 20,000 rows"],
		["it is a renamed PDF", () => "%PDF-1.7\n1 0 obj", "not an Excel or CSV file"],
		["a quote is not closed", () => 'Name,Notes\nAna,"short\nBea,long', "quotation mark in row 2"],
	]) {
		test(`is rejected with the reason if ${description}`, async ({ page, openBook }) => {
			await openBook();
			await openFile(page, createContents());
			await expect(getDialog(page, "Nothing was imported")).toContainText(expectedMessage);
			await pressButton(page, "OK");
			await goBack(page);
			await expect(getHeading(page, "0 clients")).toBeVisible();
		});
	}
});

test("an .xlsx file is imported", async ({ page, openBook }) => {
	await openBook();
	await openFile(
		page,
		buildXlsxFile([
			["Nome", "Celular"],
			["João Lima", 11987654321],
		]),
	);
	await finishImport(page, "Add 1 client");
	await expect(getGroup(page, "João Lima")).toContainText("11987654321");
});

test.describe("phone contacts", () => {
	test("are imported only if selected", async ({ page, openBook }) => {
		await openBook();
		await openContacts(page, "Allow");
		await getCheckbox(page, /^Bea Lindqvist/).check();
		await fillFields(page, { "Search contacts": "ibanez" });
		await pressButton(page, "Select all");
		await pressButton(page, "Show preview");
		await finishImport(page, "Add 2 clients");
		await expect(getGroup(page, "Bea Lindqvist")).toContainText("+1 415 555 0117");
		await expect(getGroup(page, "Dolores Ibáñez")).toContainText("+14155550143");
	});

	test("match a client whose number is in another format", async ({ page, openBook }) => {
		await openBook({
			records: { clients: [buildClient({ name: "Celine Aubert", phone: "+14155550102" })] },
		});
		await openContacts(page, "Allow");
		await pressButton(page, "Select all");
		await pressButton(page, "Show preview");
		await getRadio(page, "In your book · 1").click();
		await expect(getGroup(page, "Céline Aubert")).toContainText("Already in your book.");
	});

	test("explain a denied permission and offer the phone's settings", async ({ page, openBook }) => {
		await openBook();
		await openContacts(page, "Don't allow");
		await pressButton(getDialog(page, "Halfmoon can't see your contacts"), "Open phone settings");
		await expect(getDialog(page, "Phone settings")).toBeVisible();
	});
});
