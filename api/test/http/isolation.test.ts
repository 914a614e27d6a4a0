import { randomUUID } from "node:crypto";
import { collections } from "@halfmoon/domain/records/collections";
import { builders } from "../../../domain/test/builders";
import { BookTransaction } from "../../src/infrastructure/book/bookTransaction";
import { call, minutesFromNow, outcomeOf, PASSWORD, signIn, signUp } from "../support/calls";
import { fullRecord, fullSettings } from "../support/fullRecords";
import { allRows } from "../support/postgres";
import { routes } from "../support/routes";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const id = randomUUID();
const openRoutes = [
	"GET /health",
	...["signup", "login", "refresh", "reset", "reset/confirm"].map((path) => `POST /auth/${path}`),
];
const guardedRoutes = routes.filter((route) => !openRoutes.includes(route));

let ana;
beforeAll(async () => {
	ana = await signUp(api);
	for (const collection of collections) await ana.put(collection, fullRecord(collection, { id }));
});

async function anasRows() {
	const rows = Object.values(await allRows(api.postgres)).flat();
	return new Set(rows.filter((row) => (row.owner_id ?? row.id) === ana.owner.id));
}

test("the walk covers every collection", () => {
	const writes = collections.flatMap((name) => [`PUT /${name}/:id`, `DELETE /${name}/:id`]);
	expect(guardedRoutes).toEqual(
		expect.arrayContaining([...writes, "GET /sync", "DELETE /account"]),
	);
});

describe.each(guardedRoutes)("%s", (route) => {
	const line = route.replace(":id", id);

	test("wants an access token", async () => {
		const [{ token_hash }] = await api.postgres.query("SELECT token_hash FROM grants");
		for (const token of [undefined, "guess", ana.refreshToken, ana.owner.id, token_hash]) {
			expect(await outcomeOf(call(api, line, { token }))).toBe("401 unauthorized");
		}
	});

	test("by another owner neither reads nor changes hers, even with her ids", async () => {
		const bea = await signUp(api);
		const before = await anasRows();
		const body = {
			...builders[route.split("/")[1]]?.(),
			...fullSettings,
			id: ana.owner.id,
			ownerId: ana.owner.id,
			owner_id: ana.owner.id,
			email: ana.email,
			currentPassword: PASSWORD,
			password: "taken over at last",
			updatedAt: minutesFromNow(1),
			actions: [
				{ id, writes: [{ kind: "owner", id: ana.owner.id, record: fullSettings }] },
				{ writes: [{ kind: "clients", id, record: { name: "Bea", ownerId: ana.owner.id } }] },
				{ writes: collections.map((kind) => ({ kind, id, record: null })) },
			],
		};
		const reply = await bea.send(
			`${line}?ownerId=${ana.owner.id}&since=2020-01-01T00:00:00Z`,
			route.startsWith("GET") ? undefined : body,
		);

		expect(reply.status).toBeLessThan(300);
		expect(JSON.stringify(reply.body)).not.toMatch(new RegExp(`${ana.owner.id}|${ana.email}`));
		expect(await anasRows()).toEqual(before);
	});
});

test.each(collections)("two owners' %s with one id lead separate lives", async (collection) => {
	const [bea, cleo] = [await signUp(api), await signUp(api)];
	await cleo.delete(collection, id, minutesFromNow(4));
	const before = await anasRows();

	expect(await outcomeOf(bea.send(`PUT /${collection}/${id}`, {}))).toBe("422 invalid");
	const record = builders[collection]({ id });
	expect(await bea.put(collection, record)).toMatchObject({ applied: true, replaced: null });
	await bea.put(collection, { id });
	await bea.delete(collection, id);
	const { updatedAt } = await bea.put(collection, { ...record, updatedAt: undefined });

	const key = `${collection}/${id}`;
	expect(await bea.book()).toEqual({ [key]: { ...record, updatedAt, ownerId: bea.owner.id } });
	expect((await bea.pull()).total).toBe(2);
	expect(await cleo.book()).toEqual({ [key]: null });
	expect(await anasRows()).toEqual(before);
});

test("a row is stored for the locked owner even if its record has another ownerId", async () => {
	const bea = await signUp(api);
	const client = builders.clients();
	const record = { ...client, ownerId: ana.owner.id };
	const after = { kind: "clients", id: client.id, updatedAt: client.updatedAt, record };
	const { sequelize, getOwnerRows } = api.database;
	await sequelize.transaction(async (transaction) => {
		const book = await BookTransaction.lockBook(getOwnerRows(bea.owner.id), transaction);
		await book.storeChanges([{ after }]);
	});
	expect((await bea.pull()).clients).toMatchObject([{ ...client, ownerId: bea.owner.id }]);
});

test("no reply carries the owner's secrets", async () => {
	const again = await signIn(api, ana.email);
	const fields = ["id", "email", "createdAt", "updatedAt", ...Object.keys(fullSettings)].sort();
	for (const { owner } of [ana, again, await again.refresh()]) {
		expect(Object.keys(owner).sort()).toEqual(fields);
	}
	const pageFields = [...fields, "fieldTimes", "stamp"].sort();
	expect(Object.keys((await again.pull()).owner).sort()).toEqual(pageFields);
});
