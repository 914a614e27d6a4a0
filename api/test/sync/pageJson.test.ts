import { randomUUID } from "node:crypto";
import { limits } from "@halfmoon/domain/records/limits";
import { pageLimits } from "@halfmoon/domain/wire/pullQuery";
import { buildAppointment, buildClient, builders, buildLine } from "../../../domain/test/builders";
import { PAGE_OVERHEAD_BYTES } from "../../src/application/sync/pageJson";
import { buildCreation } from "../support/actions";
import { call, signUp, times } from "../support/calls";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const TEXT_WITH_ESCAPES = "\"},{ \\u0041 \\ $1 'ñ 💅";

let ana;
beforeEach(async () => void (ana = await signUp(api)));

test.each([
	["clients", "notes", `${TEXT_WITH_ESCAPES}\n\t\u2028.`],
	["expenses", "amountCents", limits.maxAmountCents],
	["supplies", "quantity", 0.1 + 0.2],
	["supplies", "quantity", 1e-7],
	["services", "supplyUse", [{ supplyId: randomUUID(), quantity: 1e-7 }]],
])("a page returns %s.%s exactly as written: %j", async (kind, name, value) => {
	await ana.put(kind, { ...builders[kind](), [name]: value });
	expect((await ana.pull())[kind][0][name]).toEqual(value);
});

test("a page escapes the text of an appointment's services", async () => {
	const line = { ...buildLine(), nameSnapshot: TEXT_WITH_ESCAPES };
	const { id } = await ana.put("appointments", buildAppointment({ services: [line] }));
	expect((await ana.pull()).appointmentServices).toEqual([{ appointmentId: id, ...line }]);
});

test("a page's appointment omits its services", async () => {
	await ana.put("appointments", buildAppointment());
	expect((await ana.pull()).appointments[0]).not.toHaveProperty("services");
});

test("a tombstone has only its collection, id and times", async () => {
	const { id, updatedAt, stamp } = await ana.delete("clients", randomUUID());
	expect((await ana.pull()).deleted).toEqual([{ collection: "clients", id, updatedAt, stamp }]);
});

test("an empty page fits in PAGE_OVERHEAD_BYTES", async () => {
	const { syncedAt } = await ana.pull();
	expect(JSON.stringify(await ana.pull(syncedAt)).length).toBeLessThan(PAGE_OVERHEAD_BYTES);
});

test("a page's content type is JSON in UTF-8", async () => {
	const { headers } = await ana.send("GET /sync");
	expect(headers.get("content-type")).toBe("application/json; charset=utf-8");
});

test.each(["identity", "gzip", "br"])(
	"a page of several chunks decodes from %s",
	async (encoding) => {
		const notes = "💅a".repeat(2000);
		const writes = times(40, () => buildCreation("clients", buildClient({ notes })));
		await ana.sendBatch([{ writes }]);
		const { headers, body } = await call(api, `GET /sync?maxBytes=${pageLimits.maxBytes}`, {
			token: ana.token,
			headers: { "accept-encoding": encoding },
		});
		expect(headers.get("content-encoding") ?? "identity").toBe(encoding);
		expect(body.clients.map((client) => client.notes)).toEqual(times(40, () => notes));
	},
);
