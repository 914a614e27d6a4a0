import { collections } from "@halfmoon/domain/records/collections";
import { defaultOwnerSettings } from "@halfmoon/domain/records/defaultSettings";
import {
	newEmail,
	outcomeOf,
	PASSWORD,
	post,
	sessionOn,
	signIn,
	signUp,
	times,
} from "../support/calls";
import { fullRecord } from "../support/fullRecords";
import { allRows, holdOpen, lockOwner } from "../support/postgres";
import { sharedApi, withSecondServer } from "../support/sharedApi";

const NEW_PASSWORD = "coral top coat";

describe("signing up and in", () => {
	const api = sharedApi();
	const trySignIn = (email, password) => outcomeOf(post(api, "login", { email, password }));

	test("a new account has the default settings and the choices given", async () => {
		const form = { email: newEmail(), password: PASSWORD, businessName: " Uñas ", currency: "eur" };
		expect(await post(api, "signup", form)).toMatchObject({
			status: 201,
			body: { owner: { ...defaultOwnerSettings, businessName: "Uñas", currency: "EUR" } },
		});
	});

	test("an email is one account whatever its case, also when sign-ups race", async () => {
		const spellings = ["ana$1@halfmoon.test", " Ana$1@Halfmoon.TEST ", "ANA$1@halfmoon.test"];
		const outcomes = await Promise.all(
			spellings.map((email) => outcomeOf(post(api, "signup", { email, password: PASSWORD }))),
		);
		expect(outcomes.sort()).toEqual(["201", "409 email_taken", "409 email_taken"]);
		expect((await signIn(api, spellings[1])).email).toBe(spellings[0]);
	});

	test.each([
		["short", "passwordLength"],
		["password", "passwordCommon"],
		["Password1", "passwordCommon"],
		["12345678", "passwordCommon"],
		["123456789", "passwordCommon"],
		["qwertyuiop", "passwordCommon"],
		["11111111", "passwordCommon"],
	])("refuses the password %s", async (password, problem) => {
		const { status, body } = await post(api, "signup", { email: newEmail(), password });
		expect([status, body.fields]).toEqual([422, { password: problem }]);
	});

	test("all 128 characters of a password count", async () => {
		const password = PASSWORD.padEnd(128, "z");
		const { email } = await signUp(api, { password });
		expect(await trySignIn(email, password.slice(0, -1))).toBe("401 wrong_credentials");
		expect(await trySignIn(email, password)).toBe("200");
	});

	test("a wrong password and an unknown email are answered alike", async () => {
		const { email } = await signUp(api);
		const wrong = await post(api, "login", { email, password: "short" });
		const unknown = await post(api, "login", { email: newEmail(), password: PASSWORD });
		expect([wrong.status, wrong.body.message]).toEqual([401, "Wrong email or password."]);
		expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
	});

	test("the database holds no password or token, only their hashes", async () => {
		const ana = await signUp(api);
		const next = await ana.refresh();
		const rows = await allRows(api.postgres);
		expect(rows.owners.at(-1).password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
		for (const secret of [PASSWORD, ana.token, ana.refreshToken, next.token, next.refreshToken]) {
			expect(JSON.stringify(rows)).not.toContain(secret);
		}
	});

	test("changing the password ends the other sessions and keeps this one", async () => {
		const phone = await signUp(api);
		const tablet = await signIn(api, phone.email);
		const change = { currentPassword: PASSWORD, password: NEW_PASSWORD };
		expect(await outcomeOf(phone.send("POST /auth/password", change))).toBe("204");

		expect([await phone.isLive(), await tablet.isLive()]).toEqual([true, false]);
		expect(await tablet.tryRefresh()).toBe("401 unauthorized");
		expect(await trySignIn(phone.email, PASSWORD)).toBe("401 wrong_credentials");
		expect(await trySignIn(phone.email, NEW_PASSWORD)).toBe("200");
	});

	test.each([
		["a guess", NEW_PASSWORD, "403 wrong_password"],
		[PASSWORD, "iloveyou", "422 invalid"],
	])("a change from %j to %j is refused", async (currentPassword, password, outcome) => {
		const ana = await signUp(api);
		const change = ana.send("POST /auth/password", { currentPassword, password });
		expect(await outcomeOf(change)).toBe(outcome);
		expect(await trySignIn(ana.email, PASSWORD)).toBe("200");
	});

	test("a sign-in with the old password does not slip past a change under way", async () => {
		const { email } = await signUp(api);
		const sql = "UPDATE owners SET password_hash = 'changed' WHERE email = $1";
		const change = await holdOpen(api.postgres, sql, [email]);
		const signingIn = trySignIn(email, PASSWORD);
		await change.untilWaiting();
		await change.commit();
		expect(await signingIn).toBe("401 wrong_credentials");
	});
});

describe("deleting an account", () => {
	const api = sharedApi();

	test("leaves only bare hashes, by which its other devices learn of it", async () => {
		const phone = await signUp(api);
		const tablet = await signIn(api, phone.email);
		for (const collection of collections) await phone.put(collection, fullRecord(collection));
		await phone.delete("clients", phone.owner.id);
		await post(api, "reset", { email: phone.email });

		expect(await outcomeOf(phone.send("DELETE /account"))).toBe("204");

		const rows = await allRows(api.postgres);
		const tablesInUse = Object.keys(rows).filter((table) => rows[table].length > 0);
		expect(tablesInUse.sort()).toEqual(["deleted_grants", "migrations", "throttles"]);
		expect(rows.deleted_grants).toEqual(times(2, () => ({ refresh_hash: expect.any(String) })));
		expect(JSON.stringify(rows)).not.toContain(phone.email);

		expect(await outcomeOf(tablet.send("GET /sync"))).toBe("401 unauthorized");
		expect(await tablet.tryRefresh()).toBe("401 account_deleted");
		expect(await (await signUp(api, { email: phone.email })).book()).toEqual({});
		expect(await tablet.tryRefresh()).toBe("401 account_deleted");
	});

	test("needs a sign-in of the last ten minutes, which a refresh is not", async () => {
		const ana = await signUp(api);
		await api.letTimePass(ana.email, 10.1);
		const refreshed = await ana.refresh();
		expect(await outcomeOf(refreshed.send("DELETE /account"))).toBe("403 sign_in_again");

		const recent = await signIn(api, ana.email);
		await api.letTimePass(ana.email, 9);
		expect(await outcomeOf(refreshed.send("DELETE /account"))).toBe("403 sign_in_again");
		expect(await outcomeOf(recent.send("DELETE /account"))).toBe("204");
	});

	test("refuses the write and the refresh that were waiting behind it", () =>
		withSecondServer(api, async (secondServer) => {
			const ana = await signUp(api);
			const lock = await lockOwner(api.postgres, ana);
			const deleting = outcomeOf(ana.send("DELETE /account"));
			await lock.untilWaiting(1);
			const writing = outcomeOf(ana.send(`PUT /clients/${ana.owner.id}`, { name: "Late" }));
			const refreshing = sessionOn(secondServer, ana).tryRefresh();
			await lock.untilWaiting(3);
			await lock.commit();
			expect(await Promise.all([deleting, writing, refreshing])).toEqual([
				"204",
				"401 unauthorized",
				"401 account_deleted",
			]);
		}));
});
