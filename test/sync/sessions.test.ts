import { put } from "@halfmoon/domain/book/changes";
import { buildClient } from "../../domain/test/builders";
import { UnreachableError } from "../../mobile/src/services/api/errors";
import { pause } from "../../mobile/src/services/sync/timing";
import { refusal } from "../standIns/memoryBook";
import {
	ANA,
	BEA,
	dropRequests,
	dropReplies,
	buildList,
	MINUTE,
	createHarness,
	createDevicePair,
} from "./harness";

const client = buildClient({ name: "Only Ana's" });
const isRefresh = ({ name }) => name === "refresh";
const storedText = ({ disk }) => [...disk.values].join();

function expectWiped(phone, endedBy) {
	expect(phone.state()).toMatchObject({ status: "signedOut", endedBy, kept: null, book: null });
	expect([...phone.disk.values.keys()]).toEqual(["halfmoon/1/preferences"]);
	expect(phone.disk.secrets.size).toBe(0);
}

test("a failed sign-in makes no session", async () => {
	const phone = await createHarness().addPhone(null);
	await expect(phone.signIn({ ...ANA, password: "wrong" })).rejects.toMatchObject({ status: 401 });
	phone.api.offline = true;
	await expect(phone.signIn(ANA)).rejects.toThrow(UnreachableError);
	expect([phone.state().status, phone.disk.values.size]).toEqual(["signedOut", 0]);
});

test("a new account has nothing to download, and asks for a first service", async () => {
	const { addPhone, settle } = createHarness();
	const phone = await addPhone(null);
	phone.api.intercept = dropRequests(({ name }) => name === "sync");
	await settle(phone.appStore.account.signUp({ ...ANA, email: "new@halfmoon.test" }));
	await phone.restart();
	expect(phone.state()).toMatchObject({
		status: "signedIn",
		promptFirstService: true,
		download: null,
	});
});

test("tokens are kept in the keychain alone", async () => {
	const { a } = await createDevicePair();
	const { token, refreshToken } = JSON.parse([...a.disk.secrets.values()][0]);
	expect(storedText(a)).not.toMatch(new RegExp(`${token}|${refreshToken}`));
});

describe("an expired token", () => {
	test("is refreshed once for all the writes in flight", async () => {
		const { a, server, clock } = await createDevicePair();
		a.api.delayMs = 100;
		await a.commit(buildList(6, () => put("clients", buildClient())));
		server.expireTokens();
		await clock.pass(1_000);
		expect([a.callsTo("put").length, a.callsTo("refresh").length]).toEqual([12, 1]);
		expect(a.state().waitingCount).toBe(0);
	});

	test("is replaced in the keychain, so a restart reuses no old one", async () => {
		const { a, server } = await createDevicePair();
		for (let round = 0; round < 4; round++) {
			server.expireTokens();
			await (round === 3 ? a.restart() : a.sync());
		}
		expect([a.state().status, a.callsTo("refresh").length]).toEqual(["signedIn", 4]);
	});

	test.each([
		["request", dropRequests(isRefresh)],
		["reply", dropReplies(isRefresh)],
	])("signs nobody out when the refresh's %s is lost", async (_, intercept) => {
		const { a, server } = await createDevicePair();
		server.expireTokens();
		a.api.intercept = intercept;
		await a.add("clients", client);
		expect(a.state()).toMatchObject({ status: "signedIn", offline: true });
		await a.reconnect();
		expect(a.state()).toMatchObject({ status: "signedIn", waitingCount: 0 });
	});

	test("gets one refresh, then a return to sign-in", async () => {
		const { a } = await createDevicePair();
		a.api.intercept = (call, answer) =>
			isRefresh(call) ? answer() : Promise.reject(refusal(401, "unauthorized"));
		await a.sync();
		expect([a.state().endedBy, a.callsTo("refresh").length]).toEqual(["expiry", 1]);
	});

	test("does not stand in the way of a password change, and a wrong password ends nothing", async () => {
		const { a, server, settle } = await createDevicePair();
		const change = (currentPassword) =>
			settle(a.appStore.account.changePassword({ currentPassword, password: BEA.password }));
		server.expireTokens();
		await expect(change("wrong")).rejects.toMatchObject({ code: "wrong_password" });
		await change(ANA.password);
		expect(a.state().status).toBe("signedIn");
	});
});

describe("an expired session", () => {
	async function expired() {
		const harness = await createDevicePair();
		harness.server.endSessions();
		await harness.a.add("clients", client);
		await harness.b.sync();
		return harness;
	}

	test("keeps the book and the queue, unseen, for the same owner", async () => {
		const { a, serverBook } = await expired();
		const kept = { email: ANA.email, unsentEdits: 1 };
		expect(a.state()).toMatchObject({ status: "signedOut", endedBy: "expiry", kept, book: null });
		await a.restart();
		expect(a.state()).toMatchObject({ endedBy: "expiry", kept, nextWaiting: [] });
		await a.signIn(ANA);
		expect(serverBook.get("clients", client.id)).toBeDefined();
	});

	test("keeps unsent edits for their owner while another uses the phone", async () => {
		const { a, server, serverBook } = await expired();
		await a.signIn(BEA);
		await a.restart();
		expect([a.state().book.clients.size, server.bookOf(BEA.email).rows().length]).toEqual([0, 1]);
		await a.signOut();
		await a.signIn(ANA);
		expect(serverBook.get("clients", client.id)).toBeDefined();
	});

	test("leaves no book behind for another owner once all of it was sent", async () => {
		const { b } = await expired();
		await b.signIn(BEA);
		expect(storedText(b)).not.toContain(ANA.email);
	});
});

describe("signing out", () => {
	test("wipes the phone, offline too, and keeps only the language", async () => {
		const { a } = await createDevicePair({ clients: [client] });
		await a.appStore.setPreferences({ language: "es", appLock: true, promptFirstService: true });
		a.api.offline = true;
		await a.signOut();
		expectWiped(a, null);
		await a.restart();
		expect(a.state()).toMatchObject({ language: "es", appLock: false, promptFirstService: false });
	});

	test("ends the session on the server", async () => {
		const { a, server } = await createDevicePair();
		await a.signOut();
		expect(server.sessionCount()).toBe(1);
	});

	test.each(["sync", "put", "refresh"])(
		"with a %s in flight leaves nothing of one owner to the next",
		async (heldCall) => {
			const { a, b, server, clock } = await createDevicePair();
			await b.add("clients", client);
			server.expireTokens();
			a.api.intercept = async ({ name }, answer) => {
				const reply = answer();
				if (name === heldCall) await pause(clock, 5_000);
				return reply;
			};
			await a.commit(buildList(20, () => put("clients", buildClient({ name: client.name }))));
			await a.signOut();
			await a.signIn(BEA);
			await clock.pass(MINUTE);

			const { book } = a.state();
			expect([book.owner.email, book.clients.size]).toEqual([BEA.email, 0]);
			expect(server.bookOf(BEA.email).rows()).toHaveLength(1);
			expect(storedText(a)).not.toContain(b.state().book.owner.id);
			expect([...a.disk.secrets.values()].join()).toContain(book.owner.id);
		},
	);
});

describe("deleting the account", () => {
	test("needs the password", async () => {
		const { a, settle } = await createDevicePair({ clients: [client] });
		await expect(settle(a.appStore.account.deleteAccount("wrong"))).rejects.toMatchObject({
			code: "wrong_credentials",
		});
		await a.sync();
		expect(a.get("clients", client)).toEqual(client);
	});

	test("wipes this phone at once and the others when they next sync", async () => {
		const { a, b, settle, server } = await createDevicePair({ clients: [client] });
		await settle(a.appStore.account.deleteAccount(ANA.password));
		await b.sync();
		expect(server.bookOf(ANA.email)).toBeUndefined();
		expectWiped(a, null);
		expectWiped(b, "deletion");
	});
});

test("a keychain that outlived a reinstall signs nobody in", async () => {
	const { a } = await createDevicePair({ clients: [client] });
	a.disk.values.clear();
	await a.restart();
	expect(a.state()).toMatchObject({ status: "signedOut", endedBy: null, kept: null });
	expect(a.disk.secrets.size).toBe(0);
});

test("a backup restored without its keychain asks for the password and loses nothing", async () => {
	const { a, serverBook } = await createDevicePair();
	a.appStore.stop();
	await a.add("clients", client);
	a.disk.secrets.clear();
	await a.restart();
	expect(a.state()).toMatchObject({ status: "signedOut", kept: { unsentEdits: 1 }, book: null });
	await a.signIn(ANA);
	expect(serverBook.get("clients", client.id)).toBeDefined();
});
