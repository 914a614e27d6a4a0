import { randomUUID } from "node:crypto";
import { pageLimits } from "@halfmoon/domain/wire/pullQuery";
import { buildAppointment, buildClient, buildStockMovement } from "../../../domain/test/builders";
import { buildCreation } from "../support/actions";
import { applyPage, signUp, times } from "../support/calls";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();

let ana;
beforeEach(async () => void (ana = await signUp(api)));
const storeRecords = (kind, records) =>
	ana.sendBatch([{ writes: records.map((record) => buildCreation(kind, record)) }]);

describe("date filters", () => {
	const BOUNDARY = "2024-05-01T00:00:00.000Z";
	const BEFORE_BOUNDARY = "2024-04-30T23:59:59.999Z";
	const dates = [BEFORE_BOUNDARY, BOUNDARY];

	beforeEach(async () => {
		await storeRecords("clients", [buildClient({ name: "Bea" })]);
		await storeRecords(
			"appointments",
			dates.map((start) => buildAppointment({ start })),
		);
		await storeRecords(
			"stockMovements",
			dates.map((occurredAt) => buildStockMovement({ occurredAt })),
		);
		await ana.delete("services", randomUUID());
	});

	test("datedFrom omits earlier dated records and tombstones", async () => {
		expect(await ana.pull("", { datedFrom: BOUNDARY })).toMatchObject({
			owner: ana.owner,
			clients: [{ name: "Bea" }],
			appointments: [{ start: BOUNDARY }],
			stockMovements: [{ occurredAt: BOUNDARY }],
			deleted: [],
			hasMore: false,
		});
	});

	test("datedFrom allows a page of more than 500 changes", async () => {
		await storeRecords(
			"clients",
			times(500, () => buildClient()),
		);
		const page = await ana.pull("", { datedFrom: BOUNDARY, maxBytes: pageLimits.maxBytes });
		expect(page.clients).toHaveLength(501);
	});

	test("datedBefore returns exactly what datedFrom omits", async () => {
		expect(await ana.pull("", { datedBefore: BOUNDARY })).toMatchObject({
			owner: null,
			clients: [],
			appointments: [{ start: BEFORE_BOUNDARY }],
			stockMovements: [{ occurredAt: BEFORE_BOUNDARY }],
			deleted: [{ collection: "services" }],
			hasMore: false,
		});
	});
});

describe("maxBytes", () => {
	test.each([
		[{}, pageLimits.defaultBytes],
		[{ maxBytes: 20_000 }, 20_000],
	])("with %j, pages hold every record within %d bytes each", async (query, maxBytes) => {
		await storeRecords(
			"clients",
			times(60, () => buildClient({ notes: "ñ".repeat(2000) })),
		);
		const pages = await ana.pullPages("", query);
		const sizes = pages.map((page) => Buffer.byteLength(JSON.stringify(page)));
		expect(Math.max(...sizes)).toBeLessThanOrEqual(maxBytes);
		expect(Object.keys(pages.reduce(applyPage, {}))).toHaveLength(60);
	});

	test("a record larger than the limit gets a page of its own", async () => {
		const { syncedAt } = await ana.pull();
		await storeRecords(
			"clients",
			times(2, () => buildClient({ notes: "💅".repeat(5000) })),
		);
		const pages = await ana.pullPages(syncedAt, { maxBytes: pageLimits.minBytes });
		expect(pages.map(({ clients }) => clients.length)).toEqual([1, 1]);
	});

	test.each([pageLimits.minBytes - 1, pageLimits.maxBytes + 1])("%d is invalid", async (value) => {
		const { body } = await ana.send(`GET /sync?maxBytes=${value}`);
		expect(body.fields).toEqual({ maxBytes: "invalid" });
	});
});
