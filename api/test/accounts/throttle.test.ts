import { defaultThrottleLimits } from "../../src/application/throttle";
import { newEmail, outcomeOf, PASSWORD, post, signUp, times } from "../support/calls";
import { sharedApi } from "../support/sharedApi";

const THROTTLED = "429 throttled";
const triesOf = (rule) => defaultThrottleLimits[rule].tries;
const GUESSES = triesOf("signInByAddressAndEmail");

const from = (api, address) => (path, body) =>
	outcomeOf(post(api, path, body, { "x-forwarded-for": address }));

async function letThrough(count, attempt) {
	const outcomes = await Promise.all(times(count, attempt));
	return outcomes.filter((outcome) => outcome !== THROTTLED).length;
}

describe("with no trusted proxy", () => {
	const api = sharedApi({ throttleLimits: defaultThrottleLimits, trustedProxies: [] });

	test("a forged X-Forwarded-For buys no more guesses, until the wait is over", async () => {
		const { email } = await signUp(api);
		const guess = (index) => from(api, `192.0.2.${index}`)("login", { email, password: "guess" });
		expect(await letThrough(GUESSES + 5, guess)).toBe(GUESSES);

		const { status, headers, body } = await post(api, "login", { email, password: PASSWORD });
		expect([status, headers.get("retry-after")]).toEqual([429, String(body.retryAfter)]);
		await api.postgres.query("UPDATE throttles SET expire = expire - $1", [body.retryAfter * 1000]);
		expect(await outcomeOf(post(api, "login", { email, password: PASSWORD }))).toBe("200");
	});

	test("right passwords do not count as guesses", async () => {
		const { email } = await signUp(api);
		for (let count = 0; count <= GUESSES; count++) {
			expect(await outcomeOf(post(api, "login", { email, password: PASSWORD }))).toBe("200");
		}
	});

	test("a borrowed phone cannot keep guessing the current password", async () => {
		const ana = await signUp(api);
		const change = { currentPassword: "guess", password: PASSWORD };
		const tries = triesOf("passwordChangeBySession");
		const guess = () => outcomeOf(ana.send("POST /auth/password", change));
		expect(await letThrough(tries + 2, guess)).toBe(tries);
	});
});

describe("behind a loopback proxy, with default settings", () => {
	const api = sharedApi({ throttleLimits: defaultThrottleLimits });

	test.each([
		["forging the start of the header", (index) => `192.0.2.${index}, 203.0.113.1`],
		["moving about an IPv6 network", (index) => `2001:db8:0:1::${index + 1}`],
		["writing an address two ways", (index) => `${index % 2 ? "::ffff:" : ""}203.0.113.2`],
	])("a stranger %s is stopped, and the owner is not locked out", async (_, addressAt) => {
		const { email } = await signUp(api);
		const guess = (index) => from(api, addressAt(index))("login", { email, password: "guess" });
		expect(await letThrough(GUESSES + 5, guess)).toBe(GUESSES);
		expect(await from(api, "2001:db8:0:2::1")("login", { email, password: PASSWORD })).toBe("200");
	});

	test.each([
		["signup", "signUpByAddress"],
		["login", "signInByAddress"],
		["reset", "resetByAddress"],
		["reset/confirm", "codeByAddress"],
	])("%s is limited for one address over many emails", async (path, rule) => {
		const attemptFrom = (address) => () =>
			from(api, address)(path, { email: newEmail(), password: PASSWORD, code: "00000000" });
		expect(await letThrough(triesOf(rule) + 2, attemptFrom("203.0.113.3"))).toBe(triesOf(rule));
		expect(await letThrough(1, attemptFrom("203.0.113.4"))).toBe(1);
	});

	test.each([
		["signup", "signUpByAddress"],
		["login", "signInByAddress"],
		["reset", "resetByAddress"],
		["reset/confirm", "codeByAddress"],
	])("invalid %s requests count toward the limit", async (path, rule) => {
		const invalidBodies = [{ email: "no address" }, "{malformed", `"${"x".repeat(70_000)}"`];
		const attempt = (index) => from(api, "203.0.113.7")(path, invalidBodies[index % 3]);
		expect(await letThrough(triesOf(rule) + 2, attempt)).toBe(triesOf(rule));
	});

	test("invalid password changes count toward the limit", async () => {
		const ana = await signUp(api);
		const limit = triesOf("passwordChangeBySession");
		const attempt = () => outcomeOf(ana.send("POST /auth/password", {}));
		expect(await letThrough(limit + 2, attempt)).toBe(limit);
	});

	test("one stranger cannot use up an owner's resets, and many cannot flood her inbox", async () => {
		const { email } = await signUp(api);
		const [each, inAll] = [triesOf("resetByAddressAndEmail"), triesOf("resetByEmail")];
		expect(await letThrough(inAll + 1, () => from(api, "203.0.113.5")("reset", { email }))).toBe(
			each,
		);
		const fromAnywhere = (index) => from(api, `198.51.100.${index}`)("reset", { email });
		expect(await letThrough(inAll, fromAnywhere)).toBe(inAll - each);
	});

	test("an owner who guessed too often can sign in straight after a reset", async () => {
		const { email } = await signUp(api);
		const send = from(api, "203.0.113.6");
		await letThrough(GUESSES + 1, () => send("login", { email, password: "forgotten" }));
		await send("reset", { email });
		expect(await send("login", { email, password: PASSWORD })).toBe(THROTTLED);
		await send("reset/confirm", { email, code: api.codeFor(email), password: "coral top coat" });
		expect(await send("login", { email, password: "coral top coat" })).toBe("200");
	});
});
