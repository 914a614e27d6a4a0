import { randomUUID } from "node:crypto";
import { applyActions } from "../../src/sync/applyActions";
import { getRecordKey } from "../../src/sync/version";
import { SCHEMA_VERSION } from "../../src/wire/messages";
import { buildAppointment, buildClient } from "../builders";
import { buildCreation, buildDeletion, buildEdit, buildVersion, toInstant } from "./writes";

const [client, otherClient] = [buildClient(), buildClient()];
const upcoming = buildAppointment({ clientId: client.id, start: "2027-02-03T10:00Z" });

const buildAction = (...writes) => ({ id: randomUUID(), writes });
const editClient = (fields, minute) => buildEdit("clients", client, fields, minute);
const editUpcoming = (fields, minute) => buildEdit("appointments", upcoming, fields, minute);

let versions;
beforeEach(() => {
	const initial = [
		buildVersion("clients", client),
		buildVersion("clients", otherClient),
		buildVersion("appointments", upcoming),
	];
	versions = new Map(initial.map((version) => [getRecordKey(version), version]));
});

const listVersions = (kind) =>
	[...versions.values()].filter((each) => each.kind === kind && each.record);
const listConflicts = ({ id }) =>
	listVersions("conflicts").flatMap(({ record }) => (record.recordId === id ? record : []));
const getRecord = (kind, { id }) => versions.get(`${kind}/${id}`)?.record;

async function applyBatch(actions, appliedActionIds = []) {
	const source = {
		readVersions: async (refs) => refs.flatMap((ref) => versions.get(getRecordKey(ref)) ?? []),
		readClientAppointments: async () => listVersions("appointments"),
		readConflicts: async () => listVersions("conflicts"),
	};
	const outcome = await applyActions(source, actions, new Set(appliedActionIds), {
		ownerId: randomUUID(),
		now: toInstant(10),
		newId: randomUUID,
		callerSchemaVersion: SCHEMA_VERSION,
	});
	for (const { after } of outcome.changes) versions.set(getRecordKey(after), after);
	return outcome;
}

test("an action with one invalid write changes nothing", async () => {
	const action = buildAction(editUpcoming({ notes: "Chrome" }, 1), editClient({ name: "" }, 1));
	const outcome = await applyBatch([action]);
	expect(outcome).toMatchObject({ appliedCount: 0, changes: [], error: { code: "invalid" } });
});

test("a repeated action is counted as applied and changes nothing", async () => {
	const action = buildAction(editClient({ notes: "A" }, 1));
	expect(await applyBatch([action], [action.id])).toMatchObject({ appliedCount: 1, changes: [] });
});

test("several offline edits of a field that all lose end as one conflict, with the last", async () => {
	const first = editClient({ notes: "A1" }, 1);
	const second = buildEdit("clients", first.record, { notes: "A2" }, 2);
	await applyBatch(
		[editClient({ notes: "B" }, 3), first, second].map((write) => buildAction(write)),
	);
	expect(listConflicts(client)).toMatchObject([{ record: { notes: "A2" } }]);
});

test("a conflict on a deleted record names the fields of the conflicts that it supersedes", async () => {
	const first = editUpcoming({ notes: "Chrome" }, 1);
	const second = buildEdit("appointments", first.record, { tipCents: 500 }, 2);
	const deletion = buildDeletion("appointments", upcoming, 3);
	await applyBatch([deletion, first, second].map((write) => buildAction(write)));
	expect(listConflicts(upcoming)).toMatchObject([{ fields: ["notes", "tipCents"] }]);
});

describe("once a client is deleted", () => {
	const booking = buildAppointment({ clientId: otherClient.id, start: "2027-02-04T10:00Z" });
	const dependencies = [buildVersion("clients", otherClient)];
	beforeEach(() => applyBatch([buildAction(buildDeletion("clients", otherClient, 5))]));

	test("a booking without dependencies is rejected with client_missing", async () => {
		const outcome = await applyBatch([buildAction(buildCreation("appointments", booking, 6))]);
		expect(outcome.error.code).toBe("client_missing");
	});

	test("a later booking with dependencies restores her", async () => {
		await applyBatch([{ ...buildAction(buildCreation("appointments", booking, 6)), dependencies }]);
		expect(getRecord("clients", otherClient)).toMatchObject({ name: otherClient.name });
	});

	test("an appointment assigned to her earlier is deleted, and its conflict offers every field", async () => {
		await applyBatch([
			buildAction(editUpcoming({ tipCents: 500 }, 2)),
			{ ...buildAction(editUpcoming({ clientId: otherClient.id }, 1)), dependencies },
		]);
		expect(getRecord("appointments", upcoming)).toBeNull();
		expect(listConflicts(upcoming)).toMatchObject([{ record: { tipCents: 500 }, fields: [] }]);
	});
});
