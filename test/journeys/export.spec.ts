import { readFile } from "node:fs/promises";
import { buildClient, buildAppointment, builders } from "../../domain/test/builders";
import { openTab, pressButton } from "../support/browser/actions";
import { expect, test } from "../support/browser/fixtures";

/** Chromium drops a page's downloads after the tenth in one second. */
const DOWNLOAD_INTERVAL_MS = 110;

async function openExport(page) {
	await openTab(page, "Settings");
	await pressButton(page, /Export my book/);
}

async function downloadSheet(page, sheetName) {
	const pendingDownload = page.waitForEvent("download");
	await pressButton(page, new RegExp(`^${sheetName} `));
	const download = await pendingDownload;
	const filePath = await download.path();
	return {
		fileName: download.suggestedFilename(),
		filePath,
		text: await readFile(filePath, "utf8"),
	};
}

test("every collection exports while offline", async ({ page, context, openBook }) => {
	const records = Object.fromEntries(
		Object.entries(builders).map(([kind, buildRecord]) => [kind, [buildRecord()]]),
	);
	records.appointments = [
		buildAppointment({ status: "completed", paymentMethod: "card", tipCents: 550 }),
	];
	const expectedTextBySheet = {
		Clients: "Ana Test",
		Appointments: "Completed,40,5.5,USD,Card",
		Services: "Gel nails,60,,40,USD",
		Supplies: "Top coat,10,bottles",
		"Deposits, credit and debts": "Prepayment,20,USD,Cash",
		"Product sales": "Cuticle oil,1,8,USD,Cash",
		Refunds: "2027-01-07,,10,USD,Cash",
		Expenses: "2027-01-01,Supplies,25,USD",
		"Salon share": "2027-01,30",
		Team: "Bea,,,,,,,,,No",
		"Commission rates": "2020-01-01,Team member,40",
		Payouts: "2027-01-04,2027-01-10,16,5,USD",
		"Earlier working hours": "2026-12-31,,10:00–16:00",
		Waitlist: "2027-01-07,2027-01-31,00:00,24:00,Every day",
		"Time off": "Lunch,,2020-01-01,,12:00,13:00",
		"Handled follow-ups": "Overdue client messaged or snoozed",
		"How clients are messaged": "Text message",
		Settings: "USD,09:00–18:00",
	};
	await openBook({ records });
	await openExport(page);
	const sheetButtons = page.getByRole("group", { name: "CSV files" }).getByRole("button");
	await expect(sheetButtons).toHaveCount(Object.keys(expectedTextBySheet).length);
	await context.setOffline(true);

	for (const [sheetName, expectedText] of Object.entries(expectedTextBySheet)) {
		expect((await downloadSheet(page, sheetName)).text).toContain(expectedText);
		await page.waitForTimeout(DOWNLOAD_INTERVAL_MS);
	}
});

test("the file name contains the collection and the date", async ({ page, openBook }) => {
	await openBook();
	await openExport(page);
	const { fileName } = await downloadSheet(page, "Time off");
	expect(fileName).toMatch(/^halfmoon-time-off-\d{4}-\d\d-\d\d\.csv$/);
});

test("a name that looks like a formula stays text", async ({ page, openBook }) => {
	await openBook({ records: { clients: [buildClient({ name: "=1+1" })] } });
	await openExport(page);
	expect((await downloadSheet(page, "Clients")).text).toContain("\r\n'=1+1,");
});

test("exported clients import into another account unchanged", async ({
	page,
	openBook,
	createAccount,
	openDevice,
}) => {
	const clients = [
		buildClient({ name: "=1+1", phone: "07700 900123", birthday: "--02-29" }),
		buildClient({ name: "João", phone: "+1 202-555-0100", birthday: "1990-03-04" }),
		buildClient({ name: "Ruiz, Ana", notes: '- "short"; square\nColour 214' }),
	];
	// The file has the day on which each client was added, which is today after an import.
	const createdAt = new Date().toISOString();
	await openBook({ records: { clients: clients.map((client) => ({ ...client, createdAt })) } });
	await openExport(page);
	const original = await downloadSheet(page, "Clients");

	const secondDevice = await openDevice(await createAccount());
	await openTab(secondDevice, "Clients");
	await pressButton(secondDevice, "Import clients");
	secondDevice.once("filechooser", (fileChooser) => fileChooser.setFiles(original.filePath));
	await pressButton(secondDevice, "Choose a file");
	await pressButton(secondDevice, "Add 3 clients");
	await pressButton(secondDevice, "Done");
	await openExport(secondDevice);
	const reexported = await downloadSheet(secondDevice, "Clients");
	expect(reexported.text).toBe(original.text);
});
