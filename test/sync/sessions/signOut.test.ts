import { createPutChange } from "@halfmoon/domain/book/changes";
import { buildClient } from "../../../domain/test/builders";
import { waitForDelay } from "../../../mobile/src/services/clock";
import { ANA, BEA, buildList, createDevicePair, createHarness, MINUTE } from "../harness";
import { client, expectWiped, readStoredText } from "./support";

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
		await harness.a.commit(buildList(3, () => createPutChange("clients", buildClient())));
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
			await a.commit(
				buildList(20, () => createPutChange("clients", buildClient({ name: client.name }))),
			);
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
