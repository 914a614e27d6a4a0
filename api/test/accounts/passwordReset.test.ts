import {
	eventually,
	newEmail,
	outcomeOf,
	PASSWORD,
	post,
	signIn,
	signUp,
	times,
} from "../support/calls";
import { allRows } from "../support/postgres";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const NEW_PASSWORD = "coral top coat";
const WRONG = "403 wrong_code";

let ana;
beforeEach(async () => void (ana = await signUp(api)));

async function askForCode(fields = {}) {
	const sent = api.mails.length;
	await post(api, "reset", { email: ana.email, ...fields });
	await eventually(() => api.mails.length > sent);
	return api.codeFor(ana.email);
}
const confirm = (code, fields = {}) =>
	outcomeOf(
		post(api, "reset/confirm", { email: ana.email, code, password: NEW_PASSWORD, ...fields }),
	);
const otherThan = (code) => code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10);

test("a code sets the password once, and ends every session", async () => {
	const code = await askForCode({ email: ` ${ana.email.toUpperCase()}` });
	expect(await ana.isLive()).toBe(true);
	const outcomes = await Promise.all(times(3, () => confirm(code)));
	expect(outcomes.sort()).toEqual(["204", WRONG, WRONG]);

	expect(await ana.isLive()).toBe(false);
	expect(await ana.tryRefresh()).toBe("401 unauthorized");
	await expect(signIn(api, ana.email, PASSWORD)).rejects.toThrow("401");
	expect(await (await signIn(api, ana.email, NEW_PASSWORD)).isLive()).toBe(true);
});

test.each([
	[9, "204"],
	[10.1, WRONG],
])("after %d minutes the code is answered %s", async (minutes, outcome) => {
	const code = await askForCode();
	await api.letTimePass(ana.email, minutes);
	expect(await confirm(code)).toBe(outcome);
});

test.each([
	[4, "204"],
	[5, WRONG],
])("after %d wrong guesses at once the right code is answered %s", async (guesses, outcome) => {
	const code = await askForCode();
	const outcomes = await Promise.all(times(guesses, () => confirm(otherThan(code))));
	expect(outcomes).toEqual(times(guesses, () => WRONG));
	expect(await confirm(code)).toBe(outcome);
});

test("a refused password does not use up the code", async () => {
	const code = await askForCode();
	const outcomes = await Promise.all(times(6, () => confirm(code, { password: "password" })));
	expect(outcomes).toEqual(times(6, () => "422 invalid"));
	expect(await confirm(code)).toBe("204");
});

test("a code is void after a newer one or a password change, and for another account", async () => {
	const [older, newer] = [await askForCode(), await askForCode()];
	expect(await confirm(older)).toBe(WRONG);
	expect(await confirm(newer, { email: (await signUp(api)).email })).toBe(WRONG);
	await ana.send("POST /auth/password", { currentPassword: PASSWORD, password: "chrome powder" });
	expect(await confirm(newer)).toBe(WRONG);
});

test("a code is stored under a slow hash", async () => {
	const code = await askForCode();
	const rows = await allRows(api.postgres);
	expect(JSON.stringify(rows.reset_codes)).not.toContain(code.replace(" ", ""));
	expect(rows.reset_codes.at(-1).code_hash).toMatch(/^\$argon2id\$/);
});

test.each([
	["es", "Tu código de Halfmoon"],
	["pt", "Seu código do Halfmoon"],
])("the mail requested in %s has the subject %j", async (language, expected) => {
	await askForCode({ language });
	expect(api.mails.at(-1).subject).toBe(expected);
});

test("no step tells a known email from an unknown one", async () => {
	async function repliesFor(email) {
		const replies = [await post(api, "reset", { email })];
		for (let guess = 0; guess < 7; guess++) {
			replies.push(
				await post(api, "reset/confirm", { email, code: "00000000", password: PASSWORD }),
			);
		}
		return replies.map(({ status, body }) => [status, body]);
	}
	const stranger = newEmail();
	expect(await repliesFor(stranger)).toEqual(await repliesFor(ana.email));
	expect(api.mails.map(({ to }) => to)).not.toContain(stranger);
});

describe("with a mail server that hangs", () => {
	let deliver;
	const slow = sharedApi({ mailer: { send: () => new Promise((resolve) => (deliver = resolve)) } });

	test("the reply does not wait for it", async () => {
		const { email } = await signUp(slow);
		expect(await outcomeOf(post(slow, "reset", { email }))).toBe("204");
		(await eventually(() => deliver))();
	});
});
