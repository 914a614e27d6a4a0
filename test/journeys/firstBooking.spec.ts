import { signUp } from "../support/browser/accounts";
import {
	fillFields,
	getAgendaCard,
	getField,
	getGroup,
	openTab,
	pressButton,
} from "../support/browser/actions";
import {
	addClient,
	expectSaveBlockedBy,
	fillNewAppointment,
	saveEditor,
	toggleService,
} from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { flushSyncQueue, goOffline } from "../support/browser/syncActions";
import { tapSlot } from "../support/browser/touch";

test("a booking made on a new account survives a reload and reaches a second device", async ({
	page,
	openDevice,
}) => {
	const login = await signUp(page);

	await test.step("add the first service", async () => {
		await pressButton(page, "Add service");
		await fillFields(page, { Name: "Gel nails", "Duration (minutes)": "60", Price: "40.00" });
		await saveEditor(page);
	});

	await test.step("book a new client at 10:00", async () => {
		await tapSlot(page, "10:00");
		await getField(page, "Search or add a client").fill("Ana Test");
		await pressButton(page, "Add “Ana Test” as a new client");
		await toggleService(page, "Gel nails");
		await saveEditor(page);
	});

	await test.step("fail to book 10:30", async () => {
		await fillNewAppointment(page, "Ana Test", "10:30");
		await expectSaveBlockedBy(page, "Ana Test");
	});

	await test.step("reload", async () => {
		await page.reload();
		await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/10:00–11:00 AM/);
	});

	await test.step("add a client offline", async () => {
		await goOffline(page);
		await addClient(page, { Name: "Bea Test" });
		await flushSyncQueue(page);
	});

	const secondDevice = await openDevice(login);
	await expect(getAgendaCard(secondDevice, "Ana Test")).toBeVisible();
	await openTab(secondDevice, "Clients");
	await expect(getGroup(secondDevice, "Bea Test")).toBeVisible();
});
