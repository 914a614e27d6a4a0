import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { collections } from "@halfmoon/domain/records/collections";
import { buildClient } from "../../../domain/test/builders";
import { buildCreation, buildEdit } from "../support/actions";
import { call, minutesFromNow, newEmail, outcomeOf, PASSWORD, signUp } from "../support/calls";
import { fullRecord, fullSettings } from "../support/fullRecords";
import { routes } from "../support/routes";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const seed = 20_270_107;
const putClient = `PUT /clients/${randomUUID()}`;

let ana;
beforeEach(async () => void (ana = await signUp(api)));

const oddText = fc.oneof(
	fc.string({ unit: "binary" }),
	fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
	fc.constantFrom(
		...["", "\0", "a\0b@c.de", "$1", "$x@c.de", "'; --", "%", "x".repeat(6000), "__proto__"],
		...["0000-00-00", "2027-02-30", "2027-13", "24:00", "infinity", "2027-02-30T00:00:00Z"],
		...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "1900-01-01T00:00:00.0000001Z"],
	),
);
const oddValue = fc.oneof(
	oddText,
	fc.jsonValue({ maxDepth: 3 }),
	fc.constantFrom(undefined, null, -1, 0.5, 2 ** 31, 1e308, 5e-324, "\ud83d", [], [null], {
		$ne: 1,
	}),
);

function pathsIn(value) {
	if (typeof value !== "object" || value === null) return [[]];
	const inner = Object.keys(value).flatMap((key) =>
		pathsIn(value[key]).map((path) => [key, ...path]),
	);
	return [[], ...inner];
}

function replacing(value, [key, ...rest], odd) {
	if (key === undefined) return odd;
	const copy = Array.isArray(value) ? [...value] : { ...value };
	return Object.assign(copy, { [key]: replacing(value[key], rest, odd) });
}

/** Has no id, which would make every later request a repetition. */
function buildFullAction() {
	const client = fullRecord("clients");
	const edit = buildEdit("clients", client, { notes: "Edited" }, minutesFromNow(0));
	return { writes: [edit], dependencies: [buildCreation("clients", buildClient())] };
}

function goodBodyFor(route) {
	const segment = route.split("/")[1];
	if (segment === "sync") return { actions: [buildFullAction()] };
	if (collections.includes(segment)) return fullRecord(segment);
	if (segment === "account") return { ...fullSettings, updatedAt: undefined };
	const secrets = { password: PASSWORD, currentPassword: PASSWORD, refreshToken: "x" };
	return { ...secrets, email: newEmail(), code: "12345678", businessName: "", currency: "USD" };
}

function expectCleanAnswer({ status, body }) {
	expect(status).toBeLessThan(500);
	if (status === 422) expect(Object.keys(body.fields)).not.toEqual([]);
}

test.each(routes.filter((route) => /^(PUT|POST)/.test(route)))(
	"%s answers any body without a fault",
	async (route) => {
		const good = goodBodyFor(route);
		await fc.assert(
			fc.asyncProperty(fc.constantFrom(...pathsIn(good)), oddValue, async (path, odd) => {
				const line = route.replace(":id", randomUUID());
				expectCleanAnswer(await ana.send(line, replacing(good, path, odd)));
			}),
			{ seed, numRuns: route.startsWith("POST /auth") ? 30 : 100 },
		);
		expectCleanAnswer(await ana.send("GET /sync"));
	},
);

test.each([
	"GET /sync?since=",
	"GET /sync?since=2020-01-01T00:00:00Z&since=",
	`DELETE /clients/${randomUUID()}?updatedAt=`,
	"GET /sync?datedFrom=",
	"GET /sync?datedBefore=",
	"GET /sync?maxBytes=",
	"GET /sync?schemaVersion=",
	"GET /sync/wait?since=",
	"DELETE /clients/",
	"PUT /clients/",
])("any text at the end of a URL is answered without a fault (%#)", async (start) => {
	await fc.assert(
		fc.asyncProperty(oddText, fc.boolean(), async (text, escaped) => {
			expectCleanAnswer(await ana.send(start + (escaped ? encodeURIComponent(text) : text)));
		}),
		{ seed, numRuns: 80 },
	);
});

test.each([
	["GET /sync?since=yesterday", { since: "dateInvalid" }],
	["DELETE /clients/42", { id: "invalid" }],
	["DELETE /clients/%E0%A4%A", { id: "invalid" }],
	["POST /auth/login", { email: "required", password: "required" }],
])("%s names what is wrong", async (line, fields) => {
	expect(await ana.send(line)).toMatchObject({ status: 422, body: { code: "invalid", fields } });
});

test.each([
	["cut short", '{"name": "Ana'],
	["a list", "[]"],
	["over 5,000 entries in one list", JSON.stringify({ name: "Ana", extra: Array(5001).fill({}) })],
	["deeply nested", `{"name": "Ana", "extra": ${"[".repeat(30_000)}${"]".repeat(30_000)}}`],
])("a body that is %s is refused", async (_, text) => {
	const { status, body } = await ana.send(putClient, text);
	expect([status, body.fields]).toEqual([422, { body: "invalid" }]);
});

test("a body over 64 KB is refused, also when it arrives compressed", async () => {
	const text = JSON.stringify({ ...buildClient(), extra: "x".repeat(65_536) });
	const zipped = {
		token: ana.token,
		body: gzipSync(text),
		headers: { "content-encoding": "gzip" },
	};
	expect(await outcomeOf(ana.send(putClient, text))).toBe("413 too_large");
	expect(await outcomeOf(ana.send(putClient, text.repeat(100)))).toBe("413 too_large");
	expect(await outcomeOf(call(api, putClient, zipped))).toBe("413 too_large");
});

test("an oversized body is refused before it has been sent", async () => {
	const upload = request(`${api.url}/auth/login`, {
		method: "POST",
		headers: { "content-length": 1e9 },
	});
	upload.write("{");
	const [response] = await once(upload, "response");
	upload.destroy();
	expect(response.statusCode).toBe(413);
}, 10_000);
