import { digestOf } from "@halfmoon/api/application/accounts/secrets";
import { beginNewEpoch } from "@halfmoon/api/application/restore";
import { defaultThrottleLimits } from "@halfmoon/api/application/throttle";
import { createLog } from "@halfmoon/api/infrastructure/log";
import { startServer } from "@halfmoon/api/server";
import { createTestDatabase } from "./database";

const unthrottled = Object.fromEntries(
	Object.keys(defaultThrottleLimits).map((rule) => [rule, { tries: 1_000_000, minutes: 1 }]),
);

export const codeIn = (text) => text.match(/\d{4} \d{4}/)[0];

/**
 * Starts the real API on loopback, over a temporary database. `initialSql` runs before the
 * migrations, and other options go to `startServer`.
 */
export async function startTestApi({ port = 0, initialSql = "", ...options } = {}) {
	const postgres = await createTestDatabase();
	if (initialSql) await postgres.query(initialSql);
	const mails = [];
	const logLines = [];
	const server = await startServer({
		databaseUrl: postgres.url,
		host: "127.0.0.1",
		port,
		mailer: { send: async (mail) => void mails.push(mail) },
		log: createLog("info", { write: (line) => logLines.push(line) }),
		throttleLimits: unthrottled,
		...options,
	}).catch(async (error) => {
		await postgres.drop();
		throw error;
	});

	return {
		...server,
		postgres,
		mails,
		logLines,
		/** The last reset code mailed to an address, as the mail shows it. */
		codeFor: (email) => codeIn(mails.findLast((mail) => mail.to === email).text),
		/** Makes one account's sign-ins, tokens and reset code older. */
		letTimePass: (email, minutes) =>
			postgres.query(
				`WITH owner AS (SELECT id FROM owners WHERE email = $1),
				codes AS (UPDATE reset_codes SET issued_at = issued_at - $3::interval WHERE email_hash = $2),
				tokens AS (UPDATE grants SET issued_at = issued_at - $3 WHERE owner_id IN (TABLE owner))
				UPDATE sessions SET signed_in_at = signed_in_at - $3, refreshed_at = refreshed_at - $3
				WHERE owner_id IN (TABLE owner)`,
				[email, digestOf(email), `${minutes} minutes`],
			),
		beginNewEpoch: () => beginNewEpoch(server.database),
		async close() {
			await server.close();
			await postgres.drop();
		},
	};
}
