import { buildLine, buildAppointment, buildSupply } from "../../domain/test/builders";
import {
	fillFields,
	getCheckbox,
	getDialog,
	getGroup,
	openCard,
	openTab,
	pressButton,
} from "../support/browser/actions";
import {
	openServiceEditor,
	openSupplies,
	saveEditor,
	setAppointmentStatus,
} from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { ana, bea, buildAppointmentFor, buildSeed, gelNails } from "../support/browser/seedData";
import { flushSyncQueue, goOffline } from "../support/browser/syncActions";

const topCoat = buildSupply({ name: "Top coat", unit: "ml", quantity: 10, lowStockThreshold: 2 });
const gelWithTopCoat = { ...gelNails, supplyUse: [{ supplyId: topCoat.id, quantity: 4 }] };
const buildUsageSeed = (appointments) =>
	buildSeed({ services: [gelWithTopCoat], supplies: [topCoat], appointments });

async function expectStock(page, expectedStock) {
	await openSupplies(page);
	await expect(getGroup(page, "Top coat").getByText(expectedStock, { exact: true })).toBeVisible();
}

test("plus and minus adjust the stock", async ({ page, openBook }) => {
	await openBook(buildSeed({ supplies: [topCoat] }));
	await openSupplies(page);
	await pressButton(page, "One more of Top coat");
	await pressButton(page, "One more of Top coat");
	await pressButton(page, "One less of Top coat");
	await expectStock(page, "11 ml");
});

test("stock stops at zero", async ({ page, openBook }) => {
	await openBook(buildSeed({ supplies: [{ ...topCoat, quantity: 0.5 }] }));
	await openSupplies(page);
	await pressButton(page, "One less of Top coat");
	await expectStock(page, "0 ml");
});

test("a supply can be deleted", async ({ page, openBook }) => {
	await openBook(buildSeed({ supplies: [topCoat] }));
	await openSupplies(page);
	await openCard(page, "Top coat");
	await pressButton(page, "Delete");
	await pressButton(getDialog(page, "Delete Top coat?"), "Delete");
	await expect(page.getByText("Add your first supply")).toBeVisible();
});

test("completing a visit deducts the supplies that its service uses", async ({
	page,
	openBook,
}) => {
	await openBook(
		buildSeed({ supplies: [topCoat], appointments: [buildAppointmentFor(ana, 0, "10:00")] }),
	);
	await openServiceEditor(page, "Gel nails");
	await getCheckbox(page, "Top coat").click();
	await fillFields(page, { "Top coat (ml) per visit": "1,5" });
	await saveEditor(page);
	await openTab(page, "Agenda");
	await setAppointmentStatus(page, "Ana Test", "Mark completed");
	await expectStock(page, "8.5 ml");
});

test("reopening a visit returns its supplies", async ({ page, openBook }) => {
	await openBook(buildUsageSeed([buildAppointmentFor(ana, 0, "10:00")]));
	await setAppointmentStatus(page, "Ana Test", "Mark completed");
	await expectStock(page, "6 ml");
	await openTab(page, "Agenda");
	await setAppointmentStatus(page, "Ana Test", "Back to scheduled");
	await expectStock(page, "10 ml");
});

for (const [description, secondClientName, expectedStock] of [
	["different visits deduct twice", "Bea Test", "2 ml"],
	["the same visit deduct once", "Ana Test", "6 ml"],
]) {
	test(`two offline devices that complete ${description}`, async ({
		page,
		openBook,
		openDevice,
	}) => {
		const login = await openBook(
			buildUsageSeed([buildAppointmentFor(ana, 0, "10:00"), buildAppointmentFor(bea, 0, "12:00")]),
		);
		const secondDevice = await openDevice(login);
		await goOffline(page);
		await goOffline(secondDevice);
		await setAppointmentStatus(page, "Ana Test", "Mark completed");
		await setAppointmentStatus(secondDevice, secondClientName, "Mark completed");
		await flushSyncQueue(page);
		await flushSyncQueue(secondDevice);
		await expectStock(await openDevice(login), expectedStock);
	});
}

test("stock changes on two offline devices add up, and a typed quantity replaces them", async ({
	page,
	openBook,
	openDevice,
}) => {
	const names = ["Files", "Top coat", "Wax"];
	const login = await openBook(
		buildSeed({ supplies: names.map((name) => buildSupply({ name, unit: "" })) }),
	);
	const secondDevice = await openDevice(login);
	const restockFive = async (device, name) => {
		await pressButton(getGroup(device, name), "Restock");
		await fillFields(device, { "Quantity bought": "5" });
		await saveEditor(device);
	};
	for (const device of [page, secondDevice]) {
		await openSupplies(device);
		await expect(getGroup(device, "Wax")).toBeVisible();
		await goOffline(device);
	}
	await restockFive(page, "Files");
	await restockFive(page, "Top coat");
	await pressButton(page, "One less of Wax");
	await pressButton(secondDevice, "One less of Files");
	await restockFive(secondDevice, "Top coat");
	await openCard(secondDevice, "Wax");
	await fillFields(secondDevice, { Quantity: "7" });
	await saveEditor(secondDevice);

	for (const device of [page, secondDevice]) await flushSyncQueue(device);
	for (const device of [page, secondDevice]) {
		await openSupplies(device);
		for (const [name, stock] of Object.entries({ Files: "14", "Top coat": "20", Wax: "7" })) {
			await expect(getGroup(device, name).getByText(stock, { exact: true })).toBeVisible();
		}
	}
	await openCard(page, "Files");
	await expect(getGroup(page, "Stock changes")).toContainText(
		/Taken out.*−1.*Restocked.*\+5.*Counted.*10/,
	);
});

test("a supply shows the day that booked visits use it up", async ({ page, openBook }) => {
	const days = ["2030-05-13", "2030-05-14", "2030-05-15", "2030-05-16"];
	await openBook(
		buildUsageSeed(
			days.map((day) =>
				buildAppointment({
					clientId: ana.id,
					start: `${day}T10:00`,
					services: [buildLine(gelWithTopCoat)],
				}),
			),
		),
	);
	await openSupplies(page);
	await expect(getGroup(page, "Top coat")).toContainText(
		"Booked visits use it up on Wed, May 15, 2030",
	);
});

test("the shopping list shares low and soon-low supplies", async ({ page, openBook }) => {
	await openBook(
		buildSeed({
			services: [gelWithTopCoat],
			supplies: [
				topCoat,
				buildSupply({ name: "Files", unit: "packs", quantity: 1, lowStockThreshold: 1 }),
				buildSupply({ name: "Wax" }),
			],
			appointments: [buildAppointmentFor(ana, 1, "10:00"), buildAppointmentFor(bea, 2, "10:00")],
		}),
	);
	await openSupplies(page);
	await pressButton(page, "Share shopping list (2)");
	await expect(getDialog(page, "Share sheet")).toContainText(
		"• Files (1 packs left) • Top coat (10 ml left)",
	);
});

test("restocking adds to the stock and records the cost as an expense", async ({
	page,
	openBook,
}) => {
	await openBook(buildSeed({ supplies: [topCoat] }));
	await goOffline(page);
	await openSupplies(page);
	await pressButton(page, "Restock");
	await fillFields(page, { "Quantity bought": "15", "Cost (optional)": "12,50" });
	await saveEditor(page);
	await expectStock(page, "25 ml");
	await openTab(page, "Finance");
	await expect(getGroup(page, "Expenses: −$12.50")).toBeVisible();
});

test("deleting a supply names the services that use it", async ({ page, openBook }) => {
	await openBook(buildUsageSeed([]));
	await openSupplies(page);
	await openCard(page, "Top coat");
	await pressButton(page, "Delete");
	await expect(page.getByRole("dialog")).toContainText("Gel nails uses this supply");
});

test("a second supply of the same name shows a warning", async ({ page, openBook }) => {
	await openBook(buildSeed({ supplies: [topCoat] }));
	await openSupplies(page);
	await pressButton(page, "Add supply");
	await fillFields(page, { Name: "top coat" });
	await expect(page.getByText("You already have a supply named Top coat")).toBeVisible();
});
