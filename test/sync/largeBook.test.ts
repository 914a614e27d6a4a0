import { randomUUID } from "node:crypto";
import { createPutChange } from "@halfmoon/domain/book/changes";
import { isSameValue } from "@halfmoon/domain/book/equality";
import { buildClient, buildLine, buildAppointment } from "../../domain/test/builders";
import { STORAGE_SIZE_MB } from "../../mobile/plugins/withStorageSize";
import { createMemoryDisk } from "../standIns/memoryStorage";
import { ANA, buildList, createHarness, YEAR } from "./harness";

const LATEST_VISIT = Date.parse("2027-02-20T10:00Z");
const androidDisk = () => createMemoryDisk({ totalMb: STORAGE_SIZE_MB });
const largestValue = ({ disk }) =>
	Math.max(...Array.from(disk.values.values(), (text) => Buffer.byteLength(text)));

async function phoneWithYears(years) {
	const services = [buildLine(), buildLine()];
	const records = {
		clients: buildList(300 * years, () => buildClient()),
		appointments: buildList(2_000 * years, (index) =>
			buildAppointment({ start: LATEST_VISIT - (index * YEAR) / 2_000, services }),
		),
	};
	const harness = createHarness(records);
	return { ...harness, ...records, phone: await harness.addPhone(ANA, { disk: androidDisk() }) };
}

describe("ten years in the book, on Android's storage", () => {
	let usual, large;
	beforeAll(async () => {
		[usual, large] = [await phoneWithYears(1), await phoneWithYears(10)];
	});

	/** How many times the usual book's bytes the large one takes. */
	async function ratioOf(counter, act) {
		const bytes = [];
		for (const scene of [large, usual]) {
			scene.phone.disk[counter] = 0;
			await act(scene);
			bytes.push(scene.phone.disk[counter]);
		}
		return bytes[0] / bytes[1];
	}

	test.each(["clients", "appointments"])("saving one of the %s writes no more", async (kind) => {
		const save = (scene) => scene.phone.edit(kind, scene[kind][0], { notes: "Almond" });
		expect(await ratioOf("bytesWritten", save)).toBeLessThan(1.25);
	});

	test("the book reopens whole, recent months first, in few updates", async () => {
		const { phone, clock, serverBook } = large;
		phone.api.offline = true;
		phone.disk.bytesRead = 0;
		await clock.until(phone.launch());
		const months = [...phone.state().book.appointments.shards.keys()];
		expect(months.sort()).toEqual(["2026-12", "2027-01", "2027-02"]);
		expect(phone.state().book.clients.size).toBe(3_000);
		expect(phone.disk.bytesRead).toBeLessThan(phone.disk.bytesUsed / 10);

		const updates = [];
		phone.appStore.book.subscribe(({ unreadMonths }) => updates.push(unreadMonths));
		await clock.pass(1_000);
		expect(["2026-11", "2018-01"].map((month) => updates[0].has(month))).toEqual([false, true]);
		expect(updates.length).toBeLessThan(8);
		expect(updates.at(-1).size).toBe(0);
		const isWhole = (row) => isSameValue(phone.get(row.kind, row), row.record);
		expect(serverBook.listRows().filter(isWhole).length).toBe(23_001);
	});
});

test("a month of the longest notes stays in small values", async () => {
	const visit = buildAppointment({ notes: "💅".repeat(5_000) });
	const appointments = buildList(200, () => ({ ...visit, id: randomUUID() }));
	const phone = await createHarness({ appointments }).addPhone();
	phone.api.offline = true;
	for (let tipCents = 0; tipCents < 30; tipCents++) {
		await phone.edit("appointments", appointments[0], { tipCents });
	}
	expect(phone.state().book.appointments.size).toBe(200);
	expect(largestValue(phone)).toBeLessThan(200_000);
});

test("an import of 20,000 clients stays in small values and draws the book once", async () => {
	const { addPhone, serverBook } = createHarness();
	const phone = await addPhone(ANA, { disk: androidDisk() });
	const [onProgress, onBook, onSync, client] = [jest.fn(), jest.fn(), jest.fn(), buildClient()];
	phone.api.offline = true;
	phone.appStore.book.subscribe(onBook);
	const changes = buildList(20_000, () =>
		createPutChange("clients", { ...client, id: randomUUID() }),
	);
	await phone.commit(changes, { bulk: true, onProgress });
	expect(onProgress.mock.calls.length).toBeGreaterThan(5);
	expect(onProgress).toHaveBeenLastCalledWith(1);
	expect(largestValue(phone)).toBeLessThan(40_000);

	await phone.restart();
	phone.appStore.book.subscribe(onBook);
	phone.appStore.sync.subscribe(onSync);
	await phone.reconnect();
	expect(serverBook.listRows()).toHaveLength(20_001);
	expect(onBook).toHaveBeenCalledTimes(1);
	expect(onSync.mock.calls.length).toBeLessThan(500);
});

test("a month that has grown old is rewritten whole in fewer values", async () => {
	const appointments = buildList(170, () => buildAppointment({ start: "2027-01-05T10:00Z" }));
	const { addPhone, clock } = createHarness({ appointments });
	const phone = await addPhone();
	const countValues = () =>
		[...phone.disk.values.keys()].filter((key) => key.includes("/2027-01/")).length;
	expect(countValues()).toBe(5);

	phone.api.offline = true;
	clock.skip(YEAR);
	await phone.restart();
	expect(countValues()).toBe(1);
	await phone.restart();
	expect(new Set(phone.state().book.appointments.all())).toEqual(new Set(appointments));
});
