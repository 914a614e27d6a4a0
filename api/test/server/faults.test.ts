import { randomUUID } from "node:crypto";
import { collections } from "@halfmoon/domain/records/collections";
import { seedAccount } from "../../../dev/server/seedAccount";
import {
	buildClient,
	buildLine,
	buildAppointment,
	buildService,
	builders,
} from "../../../domain/test/builders";
import { openDatabase } from "../../src/infrastructure/database";
import { builtApi } from "../support/builtApi";
import {
	applyPage,
	call,
	eventually,
	newEmail,
	PASSWORD,
	sessionOn,
	signIn,
	signUp,
	times,
} from "../support/calls";
import { holdOpen } from "../support/postgres";

const site = builtApi();
const twoServers = () => Promise.all([site.serve(), site.serve()]);

/** Its notes and all of its lines name one edition, so that a mix of two shows. */
function editionOf(id, edition) {
	const name = `Edition ${edition}`;
	const services = times(1 + (edition % 4), () => buildLine(buildService({ name })));
	return buildAppointment({ id, services, notes: `${services.length} × ${name}` });
}

/** Writes through all the servers until stopped, and keeps the latest acknowledged versions. */
function startWriting(servers, grant, ids = times(40, () => randomUUID())) {
	const latest = new Map();
	const load = { acknowledged: 0, failed: 0 };
	let [turn, isStopped] = [0, false];

	async function writeOnce(session) {
		const edition = turn++;
		const isContested = edition % 2 === 0;
		const collection = isContested
			? "appointments"
			: collections[(edition >> 1) % collections.length];
		const record = isContested
			? editionOf(ids[(edition >> 1) % ids.length], edition >> 1)
			: builders[collection]();
		const result = await (edition % 14 === 0
			? session.delete(collection, record.id)
			: session.put(collection, { ...record, updatedAt: undefined }));

		const key = `${collection}/${record.id}`;
		if (!(latest.get(key)?.updatedAt > result.updatedAt)) latest.set(key, result);
		load.acknowledged++;
	}
	const writers = times(8, async (index) => {
		const session = sessionOn(servers[index % servers.length], grant);
		while (!isStopped) await writeOnce(session).catch(() => load.failed++);
	});

	return Object.assign(load, {
		more(count) {
			const goal = load.acknowledged + count;
			return eventually(() => load.acknowledged >= goal);
		},
		async stop() {
			isStopped = true;
			await Promise.all(writers);
			return latest;
		},
	});
}

let load;
afterEach(() => load?.stop());

/** A write whose reply was lost may have landed on top of an acknowledged one. */
async function expectNoneLost(session, acknowledged) {
	const pages = await session.pullPages();
	const book = pages.reduce(applyPage, {});
	for (const { collection, id, updatedAt } of pages.flatMap((page) => page.deleted)) {
		book[`${collection}/${id}`] = { updatedAt };
	}
	const lost = [...acknowledged].filter(
		([key, { updatedAt }]) => !(book[key]?.updatedAt >= updatedAt),
	);
	expect(lost).toEqual([]);
}

test("paged pulls during racing writes miss no row and never mix an appointment's services", async () => {
	const servers = await twoServers();
	const email = newEmail();
	const appointments = times(1600, (index) => editionOf(randomUUID(), index));
	const database = await openDatabase(site.postgres.url);
	await seedAccount({ database }, { email, password: PASSWORD, records: { appointments } });
	await database.sequelize.close();
	const ana = await signIn(servers[0], email);

	const contested = appointments.filter((_, index) => index % 31 === 0).map(({ id }) => id);
	load = startWriting(servers, ana, contested.slice(1));
	let isWriting = true;
	const mixed = [];

	async function follow(reader) {
		await load.more(1 + reader * 150);
		const book = {};
		for (let since, isLast = false, turn = reader; !isLast; turn++) {
			const wasQuiet = !isWriting;
			const page = await sessionOn(servers[turn % 2], ana).pull(since);
			applyPage(book, page);
			for (const { id, notes } of page.appointments.filter((each) => each.notes)) {
				const { services } = book[`appointments/${id}`];
				const told = new Set(services.map((line) => `${services.length} × ${line.nameSnapshot}`));
				if ([...told].join() !== notes) mixed.push(id);
			}
			[since, isLast] = [page.syncedAt, wasQuiet && !page.hasMore];
		}
		return book;
	}
	const readers = times(4, follow);
	await load.more(800);
	const acknowledged = await load.stop();
	isWriting = false;

	const expected = Object.fromEntries([
		...appointments.map((each) => [`appointments/${each.id}`, { ...each, ownerId: ana.owner.id }]),
		...[...acknowledged].map(([key, { record }]) => [key, record]),
	]);
	for (const book of await Promise.all(readers)) expect(book).toEqual(expected);
	expect([mixed, load.failed]).toEqual([[], 0]);
});

test("kill -9 of one process under load loses no acknowledged write", async () => {
	const [survivor, victim] = await twoServers();
	const ana = await signUp(survivor);
	load = startWriting([survivor, victim], ana);
	await load.more(150);
	await victim.stop("SIGKILL");
	await load.more(50);

	await expectNoneLost(ana, await load.stop());
	expect(load.failed).toBeGreaterThan(0);
});

test("dropped database connections lose no acknowledged write, and both processes carry on", async () => {
	const servers = await twoServers();
	const ana = await signUp(servers[0]);
	load = startWriting(servers, ana);
	for (let round = 0; round < 8; round++) {
		await load.more(30);
		await site.postgres.dropConnections();
	}
	await load.more(50);

	const acknowledged = await load.stop();
	for (const server of servers) await expectNoneLost(sessionOn(server, ana), acknowledged);
	expect(load.failed).toBeGreaterThan(0);
});

test("SIGTERM takes no new requests and finishes those in flight", async () => {
	const [leaving, staying] = await twoServers();
	const owners = await Promise.all(times(3, () => signUp(leaving)));
	const lock = await holdOpen(site.postgres, "SELECT FROM owners FOR UPDATE");
	const writes = owners.map((owner) => owner.put("clients", buildClient()));
	await lock.untilWaiting(3);

	const exitCode = leaving.stop("SIGTERM");
	await eventually(() => leaving.output.includes("Stopping"));
	await expect(call(leaving, "GET /health")).rejects.toThrow("fetch failed");
	await lock.commit();

	expect(await Promise.all(writes)).toMatchObject(times(3, () => ({ applied: true })));
	expect(await exitCode).toBe(0);
	for (const owner of owners) {
		expect((await sessionOn(staying, owner).pull()).clients).toHaveLength(1);
	}
});
