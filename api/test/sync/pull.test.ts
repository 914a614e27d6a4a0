import { collections } from "@halfmoon/domain/records/collections";
import { SCHEMA_VERSION } from "@halfmoon/domain/wire/messages";
import { pageLimits } from "@halfmoon/domain/wire/pullQuery";
import { seedAccount } from "../../../dev/server/seedAccount";
import { buildClient, buildService, builders } from "../../../domain/test/builders";
import {
	applyPage,
	minutesFromNow,
	newEmail,
	PASSWORD,
	sessionOn,
	signIn,
	signUp,
	times,
} from "../support/calls";
import { holdOpen } from "../support/postgres";
import { sharedApi, withSecondServer } from "../support/sharedApi";

const api = sharedApi();
const lists = [...collections, "appointmentServices", "deleted"];
const nothing = { ...Object.fromEntries(lists.map((list) => [list, []])), hasMore: false };

let ana;
beforeEach(async () => void (ana = await signUp(api)));

test("a new account holds only its owner, and then has nothing new", async () => {
	const first = await ana.pull();
	const position = {
		syncedAt: first.syncedAt,
		serverTime: expect.any(String),
		epoch: first.epoch,
		head: first.syncedAt,
		schemaVersion: SCHEMA_VERSION,
		stampGaps: [],
	};
	expect(first).toEqual({
		...nothing,
		...position,
		owner: { ...ana.owner, fieldTimes: null, stamp: first.head },
		total: 1,
	});
	expect(await ana.pull(first.syncedAt)).toEqual({ ...nothing, ...position, owner: null });
});

test("an edit made offline long ago is pulled from when it arrived", async () => {
	await ana.put("clients", buildClient());
	const { syncedAt } = await ana.pull();
	const late = buildClient({ updatedAt: minutesFromNow(-120) });
	await ana.put("clients", late);
	expect(await ana.pull(syncedAt)).toMatchObject({ owner: null, clients: [late] });
});

test("a write still committing during a pull is in the next one", async () => {
	const block = await holdOpen(api.postgres, "LOCK clients IN SHARE MODE");
	const client = buildClient();
	const writing = ana.put("clients", client);
	await block.untilWaiting();
	const during = await ana.pull();
	await block.commit();
	await writing;

	expect(during.clients).toEqual([]);
	expect((await ana.pull(during.syncedAt)).clients).toMatchObject([client]);
});

test("a later write cannot commit ahead of an earlier stamp, while other owners go on", () =>
	withSecondServer(api, async (secondServer) => {
		const bea = await signUp(api);
		const block = await holdOpen(api.postgres, "LOCK clients IN SHARE MODE");
		const slow = ana.put("clients", buildClient());
		await block.untilWaiting(1);
		const quick = sessionOn(secondServer, ana).put("services", buildService());
		await block.untilWaiting(2);
		expect((await bea.put("services", buildService())).applied).toBe(true);
		expect(await ana.pull()).toMatchObject(nothing);
		await block.commit();
		await Promise.all([slow, quick]);
	}));

test("stamps keep rising when the clock has gone back", async () => {
	const head = minutesFromNow(60);
	await api.postgres.query("UPDATE owners SET head = $2 WHERE id = $1", [ana.owner.id, head]);
	await ana.put("clients", buildClient());
	const { clients, syncedAt } = await ana.pull(head);
	expect(clients).toHaveLength(1);
	expect(Date.parse(syncedAt)).toBe(Date.parse(head) + 1);
});

test("a pull from the head reads none of the book's tables", async () => {
	const { syncedAt } = await ana.pull();
	const block = await holdOpen(api.postgres, "LOCK clients, appointments, tombstones");
	expect(await ana.pull(syncedAt)).toMatchObject(nothing);
	await block.commit();
});

test("a cursor beyond the head is answered with the head and the epoch", async () => {
	const { syncedAt, epoch } = await ana.pull();
	expect(await ana.pull(minutesFromNow(600))).toMatchObject({ ...nothing, syncedAt, epoch });
});

test.each(["1970-01-01T00:00:00Z", "2020-01-01T02:00:00+02:00", "2020-01-01T02:00:00%2B02:00"])(
	"reads since=%s",
	async (since) => {
		expect((await ana.pull(since)).owner).toMatchObject(ana.owner);
	},
);

describe("a book of several pages, all with the same updatedAt", () => {
	const records = Object.fromEntries(
		collections.map((name) => [name, times(name === "clients" ? 620 : 90, () => builders[name]())]),
	);
	const ids = Object.values(records).flatMap((list) => list.map(({ id }) => id));
	const idsOn = (page) => collections.flatMap((name) => page[name].map(({ id }) => id));

	beforeEach(async () => {
		const email = newEmail();
		await seedAccount(api, { email, password: PASSWORD, records });
		ana = await signIn(api, email);
	});

	test("lists each record once, on pages that are limited across all tables", async () => {
		const pages = await ana.pullPages("", { maxBytes: pageLimits.maxBytes });
		expect(pages.flatMap(idsOn).sort()).toEqual([...ids].sort());
		const pageCount = Math.ceil((ids.length + 1) / pageLimits.changes);
		expect(pages.map((page) => [idsOn(page).length, page.total])).toEqual(
			times(pageCount, (index) => [
				Math.min(pageLimits.changes, ids.length - index * pageLimits.changes),
				index === 0 ? ids.length + 1 : undefined,
			]),
		);
	});

	test("loses nothing to edits made between two pages", async () => {
		const first = await ana.pull();
		const [seen, seenThenDeleted] = records.clients;
		const unseen = records.clients.at(-1);
		await ana.put("clients", { id: seen.id, name: "Edited" });
		await ana.put("clients", { id: unseen.id, name: "Edited" });
		await ana.delete("clients", seenThenDeleted.id);

		const book = [first, ...(await ana.pullPages(first.syncedAt))].reduce(applyPage, {});
		expect(Object.keys(book)).toHaveLength(ids.length);
		expect(book).toMatchObject({
			[`clients/${seen.id}`]: { name: "Edited" },
			[`clients/${unseen.id}`]: { name: "Edited" },
			[`clients/${seenThenDeleted.id}`]: null,
		});
	});
});
