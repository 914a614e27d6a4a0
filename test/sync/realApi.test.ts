import { put, remove } from "@halfmoon/domain/book/changes";
import { collections } from "@halfmoon/domain/records/collections";
import { builders } from "../../domain/test/builders";
import { createHttpApi } from "../../mobile/src/services/api/httpApi";
import { systemClock } from "../../mobile/src/services/sync/timing";
import { createPhone } from "../standIns/phone";
import { startTestApi } from "../support/api";
import { ANA, buildList, YEAR } from "./harness";

let server;
const phones = buildList(2, () =>
	createPhone({ clock: systemClock, connect: () => createHttpApi(server.url) }),
);

beforeAll(async () => {
	server = await startTestApi();
	await Promise.all(phones.map((phone) => phone.launch()));
});
afterAll(async () => {
	for (const { appStore } of phones) appStore?.stop();
	await server.close();
});

test("two phones share a book through the real API, from sign-up to deletion", async () => {
	const [a, b] = phones.map(({ appStore }) => appStore);
	const bookOf = (appStore) => appStore.book.getState().book;
	async function expectInStep() {
		for (const appStore of [a, b, a]) await appStore.syncNow();
		for (const kind of collections) expect(bookOf(b)[kind].all()).toEqual(bookOf(a)[kind].all());
		expect(bookOf(b).owner).toEqual(bookOf(a).owner);
		for (const { sync } of [a, b]) {
			expect(sync.getState()).toMatchObject({ waitingCount: 0, refused: [], lost: [] });
		}
	}

	await a.account.signUp(ANA);
	await a.commit(({ owner }) => [
		put("owner", { ...owner, theme: "dark" }),
		...collections.map((kind) => put(kind, builders[kind]())),
	]);
	const saved = bookOf(a);
	await b.account.signIn(ANA);
	await expectInStep();
	expect(bookOf(a)).toBe(saved);

	await server.letTimePass(ANA.email, 16);
	phones[1].clockErrorMs = YEAR;
	await b.commit(({ supplies }) => [remove("supplies", supplies.all()[0].id)]);
	await expectInStep();
	expect(bookOf(a).supplies.size).toBe(0);

	await a.commit(({ clients }) => [put("clients", { ...clients.all()[0], phone: "1" })]);
	await a.syncNow();
	expect(a.sync.getState().refused).toMatchObject([{ problems: { phone: "phoneInvalid" } }]);

	await a.account.deleteAccount(ANA.password);
	const ended = new Promise((resolve) => b.session.subscribe(resolve));
	await b.syncNow();
	expect(await ended).toEqual({ status: "signedOut", endedBy: "deletion", kept: null });
});
