import { createPutChange, createRemoveChange } from "@halfmoon/domain/book/changes";
import { collections } from "@halfmoon/domain/records/collections";
import { buildClient, builders } from "../../domain/test/builders";
import { createHttpApi } from "../../mobile/src/services/api/httpApi";
import { systemClock } from "../../mobile/src/services/clock";
import { createPhone } from "../standIns/phone";
import { startTestApi } from "../support/api";
import { ANA, buildList, YEAR } from "./harness";

const client = buildClient();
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
	const getBook = (appStore) => appStore.book.getState().book;
	async function expectConvergence() {
		for (const appStore of [a, b, a]) await appStore.syncNow();
		for (const kind of collections) expect(getBook(b)[kind].all()).toEqual(getBook(a)[kind].all());
		expect(getBook(b).owner).toEqual(getBook(a).owner);
		for (const { sync } of [a, b]) {
			expect(sync.getState()).toMatchObject({ waitingCount: 0, rejected: [] });
		}
	}

	await a.account.signUp(ANA);
	await a.commit(({ owner }) => [
		createPutChange("owner", { ...owner, theme: "dark" }),
		...collections.map((kind) =>
			createPutChange(kind, kind === "clients" ? client : builders[kind]({ clientId: client.id })),
		),
	]);
	const saved = getBook(a);
	await b.account.signIn(ANA);
	await expectConvergence();
	expect(getBook(a)).toBe(saved);

	await server.letTimePass(ANA.email, 16);
	phones[1].clockErrorMs = YEAR;
	await b.commit(({ supplies }) => [createRemoveChange("supplies", supplies.all()[0].id)]);
	await expectConvergence();
	expect(getBook(a).supplies.size).toBe(0);
	expect(getBook(a).conflicts).toBe(saved.conflicts);

	await a.commit(({ clients }) => [
		createPutChange("clients", { ...clients.all()[0], phone: "1" }),
	]);
	await a.syncNow();
	expect(a.sync.getState().rejected).toMatchObject([{ fieldErrors: { phone: "phoneInvalid" } }]);

	const ended = new Promise((resolve) => b.session.subscribe(resolve));
	await a.account.deleteAccount(ANA.password);
	await b.syncNow();
	expect(await ended).toMatchObject({ status: "signedOut", endedBy: "deletion", keptBooks: [] });
});
