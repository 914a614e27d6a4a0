import { ANA, BEA, createDevicePair } from "../harness";
import { client, expectWiped, readStoredText } from "./support";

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
