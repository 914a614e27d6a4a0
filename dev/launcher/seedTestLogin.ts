import { deleteAccount } from "@halfmoon/api/application/accounts/accounts";
import { withAccount } from "@halfmoon/api/application/accounts/lock";
import { authenticate, openSession } from "@halfmoon/api/application/accounts/sessions";
import type { Database } from "@halfmoon/api/infrastructure/database";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { generateSalonBook, salonLogin, testLogin, testLoginBook } from "../sampleBook/testLogin";
import { seedAccount } from "../server/seedAccount";

/** Uses the API's own deletion, which also makes signed-in devices erase their copy of the book. */
async function deleteStaleTestLogin(database: Database, email: string, now: Date): Promise<void> {
	const grant = await withAccount(
		database,
		{ email },
		async ({ id, createdAt, head }, transaction) => {
			const isEdited = head > createdAt;
			if (isEdited || toLocalDate(createdAt) === toLocalDate(now)) return null;
			return openSession(database, id, transaction);
		},
	);
	if (grant) await deleteAccount(database, await authenticate(database, grant.token));
}

/** Gives the test login a book dated around `now`. A book that has been edited is never replaced. */
export async function seedTestLogin(database: Database, now: Date): Promise<void> {
	await deleteStaleTestLogin(database, testLogin.email, now);
	await seedAccount({ database }, { ...testLogin, ...testLoginBook(now) });
}

/** The same for the login that has a team. */
export async function seedSalonLogin(database: Database, now: Date): Promise<void> {
	await deleteStaleTestLogin(database, salonLogin.email, now);
	await seedAccount({ database }, { ...salonLogin, ...generateSalonBook(now) });
}
