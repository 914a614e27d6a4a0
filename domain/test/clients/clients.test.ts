import { listClientAppointments } from "../../src/appointments/lookup";
import {
	dialable,
	joinBirthday,
	planClientDeletion,
	splitBirthday,
} from "../../src/clients/clients";
import { tallyAppointments } from "../../src/finance/tally";
import { buildBook, buildClient } from "../builders";
import { applyPlan, buildAppointmentAt, buildVisit, listAppointments, toInstant } from "../helpers";

const ana = buildClient();
const clientId = ana.id;
const history = [
	buildVisit("2026-12-01T10:00", { clientId, tipCents: 500 }),
	buildAppointmentAt("2026-12-15T10:00", { clientId, status: "no_show" }),
	buildAppointmentAt("2027-01-07T10:00", { clientId }),
	buildAppointmentAt("2027-01-14T10:00", { clientId, status: "cancelled" }),
];
const upcoming = buildAppointmentAt("2027-02-01T10:00", { clientId });
const otherClients = buildAppointmentAt("2027-02-02T10:00");
const book = buildBook({ clients: [ana], appointments: [upcoming, otherClients, ...history] });

test("a client's history lists every status in order", () => {
	expect(listClientAppointments(book.appointments, clientId)).toEqual([...history, upcoming]);
});

test("visits and total spent count completed appointments, without tips", () => {
	expect(tallyAppointments(listClientAppointments(book.appointments, clientId))).toMatchObject({
		visits: [history[0]],
		revenueCents: 4000,
		noShowCount: 1,
	});
});

test("deleting a client deletes only their future scheduled appointments", () => {
	const result = applyPlan(book, planClientDeletion(book, clientId, toInstant("2027-01-07T10:30")));
	expect(result.clients.size).toBe(0);
	expect(listAppointments(result)).toEqual([...history, otherClients]);
});

test.each([
	["\u202d+1 202-555-0100\u202c", "+12025550100"],
	["(202) 555-0100", "2025550100"],
	["(+34) 600 123 456", "+34600123456"],
	["+44 (0)20 7946 0958", "+442079460958"],
])("the phone %j is dialled as %s", (phone, expected) => {
	expect(dialable(buildClient({ phone }).phone)).toBe(expected);
});

test.each([
	["1990-03-05", { day: "5", month: 3, year: "1990" }],
	["--10-20", { day: "20", month: 10, year: "" }],
	[null, { day: "", month: 0, year: "" }],
])("the birthday %j converts to and from its form fields", (birthday, parts) => {
	expect(splitBirthday(birthday)).toEqual(parts);
	expect(joinBirthday(parts)).toBe(birthday);
});
