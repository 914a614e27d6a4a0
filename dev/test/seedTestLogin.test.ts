import { createHttpApi } from "@halfmoon/mobile/src/services/api/httpApi";
import { addWeeks } from "date-fns/addWeeks";
import { buildClient } from "../../domain/test/builders";
import { startTestApi } from "../../test/support/api";
import { seedTestLogin } from "../launcher/seedTestLogin";
import { testLogin } from "../sampleBook/testLogin";

let server, client, session, seededAt;

beforeEach(async () => {
	server = await startTestApi();
	client = createHttpApi(server.url);
	await seedTestLogin(server.database, new Date());
	session = await client.login(testLogin);
	seededAt = new Date(session.owner.createdAt);
});

afterEach(() => server.close());

test("a second launch on the same day keeps the account", async () => {
	await seedTestLogin(server.database, seededAt);

	expect((await client.login(testLogin)).owner.id).toBe(session.owner.id);
});

test("a launch weeks later dates the book around that day", async () => {
	await seedTestLogin(server.database, addWeeks(seededAt, 10));

	const [{ lastVisit }] = await server.postgres.query(
		`SELECT max(start) AS "lastVisit" FROM appointments WHERE status = 'completed'`,
	);
	expect(lastVisit.getTime()).toBeGreaterThan(addWeeks(seededAt, 9).getTime());
});

test("a device that holds the replaced book is told to erase it", async () => {
	await seedTestLogin(server.database, addWeeks(seededAt, 10));

	await expect(client.refresh(session.refreshToken)).rejects.toMatchObject({
		code: "account_deleted",
	});
});

test("a launch weeks later keeps a book that was edited", async () => {
	const record = buildClient({ updatedAt: new Date().toISOString() });
	await fetch(`${server.url}/clients/${record.id}`, {
		method: "PUT",
		headers: { authorization: `Bearer ${session.token}`, "content-type": "application/json" },
		body: JSON.stringify(record),
	});

	await seedTestLogin(server.database, addWeeks(seededAt, 10));

	expect((await client.login(testLogin)).owner.id).toBe(session.owner.id);
});
