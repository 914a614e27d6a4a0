import { randomUUID } from "node:crypto";
import { buildClient } from "../../../domain/test/builders";
import { call, eventually, outcomeOf, PASSWORD, post, signUp } from "../support/calls";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();

test("data is never cached, and large replies are compressed", async () => {
	const ana = await signUp(api);
	const client = buildClient({ notes: "Almond shape. ".repeat(200) });
	for (const { headers } of [
		await ana.send(`PUT /clients/${client.id}`, client),
		await ana.send("GET /sync"),
	]) {
		expect(headers.get("cache-control")).toBe("no-store");
		expect(headers.get("content-encoding")).toBe("gzip");
	}
});

test("a page on another origin may call, and read a refusal", async () => {
	const origin = "http://localhost:8081";
	const { headers } = await call(api, `OPTIONS /clients/${randomUUID()}`, {
		headers: {
			origin,
			"access-control-request-method": "PUT",
			"access-control-request-headers": "authorization,content-type",
		},
	});
	expect(headers.get("access-control-allow-methods")).toContain("PUT");
	expect(headers.get("access-control-allow-headers")).toBe("authorization,content-type");
	const refusal = await call(api, "GET /sync", { headers: { origin } });
	expect(refusal.headers.get("access-control-allow-origin")).toBe("*");
});

test.each(["owner", "owners", "appointmentServices", "constructor"])(
	"/%s is not a collection",
	async (name) => {
		expect(await outcomeOf(call(api, `PUT /${name}/${randomUUID()}`))).toBe("404 not_found");
	},
);

test("without its database the API is unavailable, signs nobody out, and recovers", async () => {
	const ana = await signUp(api);
	await api.postgres.allowConnections(false);
	await api.postgres.dropConnections();
	await eventually(async () => (await call(api, "GET /health")).status === 503);
	expect(await outcomeOf(ana.send("GET /sync"))).toBe("503 unavailable");
	expect(await ana.tryRefresh()).toBe("503 unavailable");
	const signIn = post(api, "login", { email: ana.email, password: PASSWORD });
	expect(await outcomeOf(signIn)).toBe("503 unavailable");

	await api.postgres.allowConnections(true);
	expect(await outcomeOf(call(api, "GET /health"))).toBe("200");
	expect(await ana.isLive()).toBe(true);
});

test("logs hold no password, token, code or client data, even when the database quotes them", async () => {
	const ana = await signUp(api);
	const client = buildClient({ name: "Zuleika Private", phone: "202 555 0199", notes: "Allergic" });
	await post(api, "login", `{"email": "${ana.email}", "password": "${PASSWORD}"`);
	await post(api, "reset", { email: ana.email });
	await eventually(() => api.mails.length);
	await api.postgres.query(`
		CREATE FUNCTION choke() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE '%', NEW; END $$;
		CREATE TRIGGER choke BEFORE INSERT ON clients FOR EACH ROW EXECUTE FUNCTION choke()`);
	const failure = await ana.send(`PUT /clients/${client.id}?token=${ana.token}`, client);
	await api.postgres.query("DROP FUNCTION choke CASCADE");

	expect(JSON.parse(api.logLines.at(-1)).error).toMatchObject({ code: "P0001" });
	const told = api.logLines.join() + JSON.stringify(failure.body);
	const { name, phone, notes } = client;
	const code = api.codeFor(ana.email);
	const secrets = [PASSWORD, ana.email, ana.token, ana.refreshToken, code, code.replace(" ", "")];
	for (const secret of [...secrets, name, phone, notes]) expect(told).not.toContain(secret);
});
