import { buildClient } from "../../../domain/test/builders";
import { codeIn } from "../../../test/support/api";
import { createTestDatabase } from "../../../test/support/database";
import { builtApi } from "../support/builtApi";
import { outcomeOf, PASSWORD, post, sessionOn, signIn, signUp } from "../support/calls";

const site = builtApi();

let backup;
beforeEach(async () => void (backup = await createTestDatabase()));
afterEach(() => backup.drop());

test("after a restore, a phone signs in, sees a new epoch and can send what was lost", async () => {
	const [saved, lost] = [buildClient(), buildClient()];
	let server = await site.serve();
	const ana = await signUp(server);
	await ana.put("clients", saved);
	await post(server, "reset", { email: ana.email });
	await server.stop();
	await backup.copyFrom(site.postgres);

	server = await site.serve();
	const reset = {
		email: ana.email,
		code: codeIn(site.smtp.received[0].source),
		password: PASSWORD,
	};
	await sessionOn(server, ana).put("clients", lost);
	const before = await sessionOn(server, ana).pull();
	expect(await outcomeOf(post(server, "reset/confirm", reset))).toBe("204");
	await server.stop();

	await site.postgres.copyFrom(backup);
	const command = site.run("afterRestore.js", { SMTP_URL: undefined });
	expect(await command.exitCode).toBe(0);
	expect(command.output).toContain("Accounts restored: 1.");

	server = await site.serve();
	expect(await sessionOn(server, ana).isLive()).toBe(false);
	expect(await sessionOn(server, ana).tryRefresh()).toBe("401 unauthorized");
	expect(await outcomeOf(post(server, "reset/confirm", reset))).toBe("403 wrong_code");

	const phone = await signIn(server, ana.email);
	const after = await phone.pull(before.syncedAt);
	expect(after.epoch).not.toBe(before.epoch);
	expect((await phone.pull()).clients).toMatchObject([saved]);
	await phone.put("clients", lost);
	expect(await phone.pull(after.syncedAt)).toMatchObject({ clients: [lost], epoch: after.epoch });
});
