// Needs the pgbouncer program, so it runs with `npm run test:pgbouncer -w api` and not in `npm test`.

import { collections } from "@halfmoon/domain/records/collections";
import { buildAction, buildCreation } from "../support/actions";
import { builtApi } from "../support/builtApi";
import { outcomeOf, signIn, signUp, times } from "../support/calls";
import { startDatabaseProxy } from "../support/databaseProxy";
import { fullRecord } from "../support/fullRecords";
import { startPgBouncer } from "./startPgBouncer";

const site = builtApi();

let proxy, pgBouncer;
beforeEach(async () => {
	// The proxy connects as this process's user, which peer authentication requires.
	proxy = await startDatabaseProxy(site.postgres.url);
	pgBouncer = await startPgBouncer(proxy.url);
});
afterEach(async () => {
	await pgBouncer?.stop();
	proxy.close();
});

async function checkAccountLifecycle([firstServer, secondServer]) {
	const phone = await signUp(firstServer);
	const writes = collections.map((kind) => buildCreation(kind, fullRecord(kind)));
	await phone.sendBatch([buildAction(...writes)]);

	const tablet = await (await signIn(secondServer, phone.email)).refresh();
	expect(await tablet.book()).toMatchObject(
		Object.fromEntries(writes.map(({ kind, id, record }) => [`${kind}/${id}`, record])),
	);
	expect(await outcomeOf(tablet.send("DELETE /account"))).toBe("204");
}

test("two processes migrate and serve concurrent owners through PgBouncer", async () => {
	const servers = await Promise.all(times(2, () => site.serve({ DATABASE_URL: pgBouncer.url })));
	await Promise.all(times(8, () => checkAccountLifecycle(servers)));
});

test("the restore command runs through PgBouncer", async () => {
	await signUp(await site.serve({ DATABASE_URL: pgBouncer.url }));
	const command = site.run("afterRestore.js", { DATABASE_URL: pgBouncer.url });
	expect(await command.exitCode).toBe(0);
	expect(command.output).toContain("Accounts restored: 1.");
});
