import { put } from "@halfmoon/domain/book/changes";
import { buildClient } from "../../domain/test/builders";
import { UnreachableError } from "../../mobile/src/services/api/errors";
import { waitForDelay } from "../../mobile/src/services/clock";
import { createApiError } from "../standIns/memoryBook";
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
const readStoredText = ({ disk }) => [...disk.values].join();

function expectWiped(phone, endedBy, expectedSecretKeys = []) {
	expect(phone.state()).toMatchObject({ status: "signedOut", endedBy, keptBooks: [], book: null });
	expect([...phone.disk.values.keys()]).toEqual(["halfmoon/1/preferences"]);
	expect([...phone.disk.secrets.keys()]).toEqual(expectedSecretKeys);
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
	expect(readStoredText(a)).not.toMatch(new RegExp(`${token}|${refreshToken}`));
});

describe("an expired token", () => {
	test("is refreshed once for all the calls in flight", async () => {
		const { a, server, settle } = await createDevicePair();
		a.api.delayMs = 100;
		server.expireTokens();
		await a.add("clients", client);
		await settle(
			a.appStore.account.changePassword({ currentPassword: ANA.password, password: BEA.password }),
		);
		await a.sync();
		expect([a.callsTo("changePassword").length, a.callsTo("refresh").length]).toEqual([2, 1]);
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

	test("signs nobody out when its replacement expires while the app is suspended", async () => {
		const { a, server } = await createDevicePair();
		a.api.intercept = async (call, sendCall) => {
			const reply = await sendCall();
			if (isRefresh(call) && a.callsTo("refresh").length === 1) {
				a.clockErrorMs += 20 * MINUTE;
				server.expireTokens();
			}
			return reply;
		};
		server.expireTokens();
		await a.add("clients", client);
		expect(a.state()).toMatchObject({ status: "signedIn", waitingCount: 0 });
		expect(a.callsTo("refresh")).toHaveLength(2);
	});

	test("gets one refresh, then a return to sign-in", async () => {
		const { a } = await createDevicePair();
		a.api.intercept = (call, sendCall) =>
			isRefresh(call) ? sendCall() : Promise.reject(createApiError(401, "unauthorized"));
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
	async function expireSessions() {
		const harness = await createDevicePair();
		harness.server.endSessions();
		await harness.a.add("clients", client);
		await harness.b.sync();
		return harness;
	}

	test("keeps the book and the queue, unseen, for the same owner", async () => {
		const { a, serverBook } = await expireSessions();
		const keptBooks = [{ email: ANA.email, unsentEditCount: 1 }];
		expect(a.state()).toMatchObject({
			status: "signedOut",
			endedBy: "expiry",
			keptBooks,
			book: null,
		});
		await a.restart();
		expect(a.state()).toMatchObject({ endedBy: "expiry", keptBooks, nextWaiting: [] });
		await a.signIn(ANA);
		expect(serverBook.get("clients", client.id)).toBeDefined();
	});

	test("keeps unsent edits for their owner while another uses the phone", async () => {
		const { a, server, serverBook } = await expireSessions();
		await a.signIn(BEA);
		await a.restart();
		expect([a.state().book.clients.size, server.bookOf(BEA.email).listRows().length]).toEqual([
			0, 1,
		]);
		await a.signOut();
		await a.signIn(ANA);
		expect(serverBook.get("clients", client.id)).toBeDefined();
	});

	test("keeps a fully synced book while another owner uses the phone", async () => {
		const { b } = await expireSessions();
		await b.signIn(BEA);
		await b.signOut();
		expect(b.state().keptBooks).toMatchObject([{ email: ANA.email, unsentEditCount: 0 }]);
	});

	test("leaves nothing on disk once its book is removed", async () => {
		const { a, settle } = await expireSessions();
		await settle(a.appStore.account.removeKeptBook(a.state().keptBooks[0].ownerId));
		expectWiped(a, null);
	});

	test("keeps its book when another owner's is removed", async () => {
		const { a, server, settle } = await expireSessions();
		await a.signIn(BEA);
		server.endSessions();
		await a.sync();
		await settle(a.appStore.account.removeKeptBook(a.state().keptBooks[0].ownerId));
		expect(a.state().keptBooks).toMatchObject([{ email: ANA.email, unsentEditCount: 1 }]);
		expect(readStoredText(a)).not.toContain(BEA.email);
	});

	test("ignores a removal that is confirmed after signing in again", async () => {
		const { a, settle } = await expireSessions();
		const [{ ownerId }] = a.state().keptBooks;
		await a.signIn(ANA);
		await settle(a.appStore.account.removeKeptBook(ownerId));
		await a.restart();
		expect(a.get("clients", client)).toMatchObject({ name: client.name });
	});
});

describe("assessing a sign-out", () => {
	const assessSignOut = ({ a, settle }) => settle(a.appStore.account.assessSignOut());

	test("sends the queued edits first", async () => {
		const harness = await createDevicePair();
		harness.a.api.offline = true;
		await harness.a.add("clients", client);
		harness.a.api.offline = false;
		expect(await assessSignOut(harness)).toEqual({
			unsentEditCount: 0,
			isReconciling: false,
			isServerVerified: true,
		});
	});

	test("does not verify an unreachable server, even with an empty queue", async () => {
		const harness = await createDevicePair();
		harness.a.api.offline = true;
		expect(await assessSignOut(harness)).toMatchObject({ isServerVerified: false });
	});

	test("times out on a hung server", async () => {
		const harness = await createDevicePair();
		const startedAt = harness.clock.now();
		harness.a.api.delayMs = MINUTE;
		expect(await assessSignOut(harness)).toMatchObject({ isServerVerified: false });
		expect(harness.clock.now() - startedAt).toBeLessThan(2_100);
	});

	test("counts every write of a rejected action", async () => {
		const harness = await createDevicePair();
		harness.a.api.validateRecord = () => ({ name: "invalid" });
		await harness.a.commit(buildList(3, () => put("clients", buildClient())));
		expect(await assessSignOut(harness)).toMatchObject({ unsentEditCount: 3 });
	});
});

describe("an offline sign-out", () => {
	async function signOutOffline() {
		const harness = createHarness();
		const phone = await harness.addPhone();
		phone.api.offline = true;
		await phone.signOut();
		await harness.clock.pass(30 * MINUTE);
		expect(harness.server.sessionCount()).toBe(1);
		phone.api.offline = false;
		return { ...harness, phone };
	}

	test.each([
		["a network change", ({ phone }) => phone.appStore.hintOnline(true)],
		["returning to the foreground", ({ phone }) => phone.appStore.setForeground(true)],
		["a restart", ({ phone }) => phone.restart()],
		["the backoff", ({ clock }) => clock.pass(5 * MINUTE)],
	])("revokes the session after %s", async (_, triggerRetry) => {
		const harness = await signOutOffline();
		await triggerRetry(harness);
		await harness.clock.pass(10);
		expect(harness.server.sessionCount()).toBe(0);
		expectWiped(harness.phone, null);
	});

	test("does not revoke the owner's next session", async () => {
		const { phone, server, clock } = await signOutOffline();
		await phone.signIn(ANA);
		await clock.pass(5 * MINUTE);
		expect([phone.state().status, server.sessionCount()]).toEqual(["signedIn", 1]);
	});

	test("discards its token if the server has already ended the session", async () => {
		const { phone, server } = await signOutOffline();
		server.endSessions();
		await phone.restart();
		expectWiped(phone, null);
	});
});

describe("signing out", () => {
	test("wipes the phone, offline too, and keeps only the language", async () => {
		const { a } = await createDevicePair({ clients: [client] });
		await a.appStore.setPreferences({ language: "es", appLock: true, promptFirstService: true });
		a.api.offline = true;
		await a.signOut();
		expectWiped(a, null, ["halfmoon.pendingLogouts"]);
		await a.restart();
		expect(a.state()).toMatchObject({ language: "es", appLock: false, promptFirstService: false });
	});

	test("ends the session on the server", async () => {
		const { a, server } = await createDevicePair();
		await a.signOut();
		expect(server.sessionCount()).toBe(1);
	});

	test.each(["sync", "writeBatch", "refresh"])(
		"with a %s in flight leaves nothing of one owner to the next",
		async (heldCall) => {
			const { a, b, server, clock } = await createDevicePair();
			await b.add("clients", client);
			server.expireTokens();
			a.api.intercept = ({ name }, sendCall) =>
				sendCall().finally(() => name === heldCall && waitForDelay(clock, 5_000));
			await a.commit(buildList(20, () => put("clients", buildClient({ name: client.name }))));
			await a.signOut();
			await a.signIn(BEA);
			await clock.pass(MINUTE);

			const { book } = a.state();
			expect([book.owner.email, book.clients.size]).toEqual([BEA.email, 0]);
			expect(server.bookOf(BEA.email).listRows()).toHaveLength(1);
			expect(readStoredText(a)).not.toContain(b.state().book.owner.id);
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
		expectWiped(a, "deletion");
		expectWiped(b, "deletion");
	});
});

test("an unreadable keychain is logged, and the book is kept", async () => {
	const { a } = await createDevicePair();
	const error = new Error("Decryption failed");
	a.onLoggedError = jest.fn();
	jest.spyOn(a.disk.secrets, "get").mockImplementation(() => {
		throw error;
	});
	await a.restart();
	expect(a.onLoggedError).toHaveBeenCalledWith(expect.stringContaining("halfmoon.session"), error);
	expect(a.state().keptBooks).toMatchObject([{ email: ANA.email }]);
});

test("a keychain that outlived a reinstall signs nobody in", async () => {
	const { a } = await createDevicePair({ clients: [client] });
	a.disk.values.clear();
	await a.restart();
	expect(a.state()).toMatchObject({ status: "signedOut", endedBy: null, keptBooks: [] });
	expect(a.disk.secrets.size).toBe(0);
});

test("a backup restored without its keychain asks for the password and loses nothing", async () => {
	const { a, serverBook } = await createDevicePair();
	a.appStore.stop();
	await a.add("clients", client);
	a.disk.secrets.clear();
	await a.restart();
	expect(a.state()).toMatchObject({
		status: "signedOut",
		keptBooks: [{ unsentEditCount: 1 }],
		book: null,
	});
	await a.signIn(ANA);
	expect(serverBook.get("clients", client.id)).toBeDefined();
});
