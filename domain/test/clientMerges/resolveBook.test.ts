import * as z from "zod/mini";
import { clientFields } from "../../src/clientMerges/clientFields";
import { resolveClientMerges } from "../../src/clientMerges/resolveBook";
import { findRememberedChannel, planChannel } from "../../src/messages/channels";
import { declarations } from "../../src/records/collections";
import {
	buildAppointment,
	buildBook,
	buildClient,
	buildClientMerge,
	builders,
	createEditContext,
} from "../builders";
import { applyPlan, putRecord } from "../helpers";

const [ana, duplicate] = [buildClient(), buildClient()];
const buildMergedBook = (records = {}) =>
	buildBook({
		clients: [ana, duplicate],
		clientMerges: [buildClientMerge({ clientId: ana.id, duplicateId: duplicate.id })],
		...records,
	});

test.each(Object.keys(clientFields))(
	"every client id in the schema of %s follows a merge",
	(kind) => {
		const { properties } = z.toJSONSchema(declarations[kind].schema, {
			io: "input",
			unrepresentable: "any",
		});
		const names = Object.keys(properties).filter((name) =>
			/clientIds?"/i.test(JSON.stringify([name, properties[name]])),
		);
		expect(clientFields[kind]).toEqual(expect.arrayContaining(names));
	},
);

test.each(Object.keys(clientFields).filter((kind) => clientFields[kind].includes("clientId")))(
	"the duplicate's %s are shown as the merged client's",
	(kind) => {
		const record = builders[kind]({ clientId: duplicate.id });
		const book = resolveClientMerges(buildMergedBook({ [kind]: [record] }));
		expect(book[kind].all()).toEqual([{ ...record, clientId: ana.id }]);
	},
);

test("a payout's lines name the merged client", () => {
	const { id: appointmentId, start } = buildAppointment();
	const line = {
		appointmentId,
		start,
		clientId: duplicate.id,
		sequence: 0,
		commissionCents: 100,
		tipCents: 0,
	};
	const book = resolveClientMerges(
		buildMergedBook({ payouts: [builders.payouts({ lines: [line] })] }),
	);
	expect(book.payouts.all()[0].lines).toEqual([{ ...line, clientId: ana.id }]);
});

test("the merged client takes the duplicate's message channel", () => {
	const book = buildMergedBook();
	const stored = applyPlan(
		book,
		planChannel(book, createEditContext(), duplicate.id, "shareSheet"),
	);
	expect(findRememberedChannel(resolveClientMerges(stored), ana.id)).toBe("shareSheet");
});

test("a month without the duplicate keeps its identity", () => {
	const stored = buildMergedBook({ appointments: [buildAppointment({ clientId: ana.id })] });
	expect(resolveClientMerges(stored).appointments).toBe(stored.appointments);
});

test.each([
	["clients", buildClient()],
	["appointments", buildAppointment({ start: "2027-01-07T10:00Z" })],
])("an edit of %s leaves the other months resolved", (kind, record) => {
	const oldVisit = buildAppointment({ clientId: duplicate.id, start: "2020-05-07T10:00Z" });
	const stored = buildMergedBook({ appointments: [oldVisit] });
	const getOldMonth = (book) => resolveClientMerges(book).appointments.shards.get("2020-05");
	expect(getOldMonth(putRecord(stored, kind, record))).toBe(getOldMonth(stored));
});
