import { deriveId } from "../../src/book/derivedIds";
import { mergeWrite } from "../../src/sync/merge";
import { buildAccountEntry, buildAppointment, buildClient, buildFollowUpMark } from "../builders";
import { buildCreation, buildDeletion, buildEdit, buildVersion } from "./writes";

const client = buildClient({ notes: "Short almond" });
const visit = buildAppointment({ start: "2027-01-07T07:00Z" });
const move = { start: "2027-01-08T07:00:00.000Z", end: "2027-01-08T08:00:00.000Z" };

const editClient = (fields, minute) => buildEdit("clients", client, fields, minute);
const editVisit = (fields, minute) => buildEdit("appointments", visit, fields, minute);

function mergeInOrder(record, first, second) {
	return mergeWrite(mergeWrite(buildVersion(first.kind, record), first).version, second);
}

describe.each([
	["first", (record, earlier, later) => mergeInOrder(record, earlier, later)],
	["last", (record, earlier, later) => mergeInOrder(record, later, earlier)],
])("when the earlier of two concurrent writes arrives %s", (_order, mergeWrites) => {
	test("edits of different fields both apply, with no loss", () => {
		const result = mergeWrites(client, editClient({ notes: "A" }, 1), editClient({ name: "B" }, 2));
		expect(result.version.record).toMatchObject({ notes: "A", name: "B" });
		expect(result.loss).toBeUndefined();
	});

	test("the later edit of a field wins, and the earlier is the loss", () => {
		const result = mergeWrites(
			client,
			editClient({ notes: "A" }, 1),
			editClient({ notes: "B" }, 2),
		);
		expect(result.version.record.notes).toBe("B");
		expect(result.loss).toMatchObject({ record: { notes: "A" }, fields: ["notes"] });
	});

	test("of two dates given to one payment, the earlier edit is the loss", () => {
		const entry = buildAccountEntry({ occurredAt: "2027-01-06T12:00:00.000Z" });
		const [monday, tuesday] = ["2027-01-04T12:00:00.000Z", "2027-01-05T12:00:00.000Z"];
		const result = mergeWrites(
			entry,
			buildEdit("accountEntries", entry, { occurredAt: monday }, 1),
			buildEdit("accountEntries", entry, { occurredAt: tuesday }, 2),
		);
		expect(result.loss).toMatchObject({ record: { occurredAt: monday }, fields: ["occurredAt"] });
	});

	test("equal edits lose nothing", () => {
		const result = mergeWrites(
			client,
			editClient({ notes: "A" }, 1),
			editClient({ notes: "A" }, 2),
		);
		expect(result.loss).toBeUndefined();
	});

	test("a later deletion wins, and the edit is the loss", () => {
		const result = mergeWrites(
			client,
			editClient({ notes: "A" }, 1),
			buildDeletion("clients", client, 2),
		);
		expect(result).toMatchObject({ version: { record: null }, loss: { record: { notes: "A" } } });
	});

	test("a later edit wins, and the deletion is the loss", () => {
		const result = mergeWrites(
			client,
			buildDeletion("clients", client, 1),
			editClient({ notes: "B" }, 2),
		);
		expect(result).toMatchObject({ version: { record: { notes: "B" } }, loss: { record: null } });
	});

	test("a completion wins over a later move", () => {
		const result = mergeWrites(visit, editVisit({ status: "completed" }, 1), editVisit(move, 2));
		expect(result.version.record).toMatchObject({ start: visit.start, end: visit.end });
		expect(result.loss).toMatchObject({ record: move, fields: ["start", "memberId"] });
	});

	test("a completion wins over a later deletion", () => {
		const deletion = buildDeletion("appointments", visit, 2);
		const result = mergeWrites(visit, editVisit({ status: "completed" }, 1), deletion);
		expect(result.version.record.status).toBe("completed");
		expect(result.loss.record).toBeNull();
	});
});

test("a tie keeps the stored value", () => {
	const result = mergeInOrder(client, editClient({ notes: "A" }, 1), editClient({ notes: "B" }, 1));
	expect(result).toMatchObject({ applied: false, version: { record: { notes: "A" } } });
});

test("replacing a value that the writer had seen loses nothing", () => {
	const first = editClient({ notes: "A" }, 1);
	const result = mergeInOrder(client, first, buildEdit("clients", first.record, { notes: "B" }, 2));
	expect(result.loss).toBeUndefined();
});

test("a repeated creation with a derived id keeps the edits made since the first", () => {
	const record = buildClient({ id: deriveId("event") });
	const edit = buildEdit("clients", record, { notes: "A" }, 1);
	const result = mergeInOrder(record, edit, buildCreation("clients", record, 2));
	expect([result.version.record.notes, result.loss]).toEqual(["A", undefined]);
});

test("a collection without reportsConflicts reports no loss", () => {
	const mark = buildFollowUpMark();
	const editMark = (occasion, minute) => buildEdit("followUpMarks", mark, { occasion }, minute);
	expect(mergeInOrder(mark, editMark("A", 1), editMark("B", 2)).loss).toBeUndefined();
});

test("an edited record with a derived id that is resent replaces its older copy", () => {
	const record = buildAppointment({ id: deriveId("resent") });
	const original = mergeWrite(undefined, buildCreation("appointments", record, 1)).version;
	const edited = mergeWrite(
		original,
		buildEdit("appointments", original.record, { notes: "Chrome" }, 2),
	).version;

	const result = mergeWrite(original, { ...edited, changedFields: [], base: "absent" });
	expect(result.version.record.notes).toBe("Chrome");
});

test("a deletion that arrives after its undo does not apply", () => {
	const undo = { ...buildCreation("clients", client, 2), base: "deleted" };
	const result = mergeInOrder(client, undo, buildDeletion("clients", client, 1));
	expect(result.version.record).toMatchObject({ name: client.name });
});

test("a deletion is the loss when a record that is resent after a restore is later", () => {
	const deletion = buildDeletion("appointments", visit, 1);
	const result = mergeInOrder(visit, deletion, buildCreation("appointments", visit, 2));
	expect(result).toMatchObject({ applied: true, loss: { record: null } });
});
