import { listCardMarks } from "../../src/agenda/cardMarks";
import { createColumnLayoutCache } from "../../src/agenda/columnLayout";
import { getDebtorIds } from "../../src/payments/accounts";
import { buildAccountEntry, buildBook, buildClient } from "../builders";
import { buildAppointmentAt, buildVisit, putRecord } from "../helpers";

const client = buildClient();
const clientId = client.id;
const column = { day: "2027-01-07" };
const appointment = buildAppointmentAt("2027-01-07T10:00", { clientId, depositMonth: "2027-01" });
const unpaidVisit = buildVisit("2026-11-03T10:00", { clientId, paysLater: true });
const deposit = buildAccountEntry({
	clientId,
	type: "deposit",
	appointmentId: appointment.id,
	amountCents: unpaidVisit.priceCents,
});
const book = buildBook({ clients: [client], appointments: [appointment] });
const debtBook = putRecord(book, "appointments", unpaidVisit);
const alertBook = putRecord(book, "clients", { ...client, alert: "Diabetes" });

test.each([
	["nothing", book, []],
	["an alert", alertBook, ["alert"]],
	["a debt", debtBook, ["debt"]],
	[
		"a paid debt",
		putRecord(debtBook, "accountEntries", { ...deposit, type: "debtPayment", appointmentId: null }),
		[],
	],
	[
		"a debt and an equal deposit",
		putRecord(debtBook, "accountEntries", deposit),
		["debt", "deposit"],
	],
])("the marks of a client with %s", (_description, currentBook, expected) => {
	expect(listCardMarks(currentBook, appointment, getDebtorIds(currentBook))).toEqual(expected);
});

test("a cached column is laid out again when its client gets an alert", () => {
	const layOut = createColumnLayoutCache();
	layOut(book, column);
	expect(layOut(alertBook, column).marks.get(appointment.id)).toEqual(["alert"]);
});

test("a cached column keeps its identity when only the amount of a debt changes", () => {
	const layOut = createColumnLayoutCache();
	const before = layOut(debtBook, column, getDebtorIds(debtBook));
	const partlyPaid = putRecord(
		debtBook,
		"accountEntries",
		buildAccountEntry({ clientId, amountCents: 100 }),
	);
	expect(layOut(partlyPaid, column, getDebtorIds(partlyPaid))).toBe(before);
});
