import { movedTo } from "../../src/appointments/revise";
import {
	applyChanges,
	invertChanges,
	createPutChange,
	createRemoveChange,
} from "../../src/book/changes";
import { listMessageKinds } from "../../src/messages/appointmentMessages";
import { listChangeMessages } from "../../src/messages/changeMessages";
import { buildBook, buildClient, buildTeamMember } from "../builders";
import { buildAppointmentAt, toInstant } from "../helpers";

const NOW = toInstant("2027-01-07T09:00");
const [ana, bea] = [buildClient(), buildClient({ name: "Bea Test" })];
const buildForAna = (start) => buildAppointmentAt(start, { clientId: ana.id });
const [past, next, later] = ["2027-01-06T10:00", "2027-01-08T10:00", "2027-01-22T10:00"].map(
	buildForAna,
);
const book = buildBook({ clients: [ana, bea], appointments: [past, next, later] });

const putVisit = (visit, fields?) => createPutChange("appointments", { ...visit, ...fields });
const moveVisit = (visit, start) => putVisit(movedTo(visit, toInstant(start)));
const listMessages = (...changes) =>
	listChangeMessages(applyChanges(book, changes), invertChanges(book, changes), NOW);

test.each([
	["a booking", ["booked"], putVisit(buildForAna("2027-01-09T10:00"))],
	["a booking in the past", [], putVisit(buildForAna("2027-01-07T08:45"))],
	["a move", ["moved"], moveVisit(next, "2027-01-08T12:00")],
	["a hand-over", ["handedOver"], putVisit(next, { memberId: buildTeamMember().id })],
	["a cancellation", ["cancelled"], putVisit(next, { status: "cancelled" })],
	["a deletion", ["cancelled"], createRemoveChange("appointments", next.id)],
	["a cancellation in the past", [], putVisit(past, { status: "cancelled" })],
	["a no-show", [], putVisit(next, { status: "no_show" })],
	["an edited note", [], putVisit(next, { notes: "Chrome" })],
])("%s gives the messages %j", (_, expected, change) => {
	expect(listMessages(change).map(({ kind }) => kind)).toEqual(expected);
});

test("a change of client tells both clients", () => {
	expect(listMessages(putVisit(next, { clientId: bea.id }))).toMatchObject([
		{ client: bea, kind: "booked" },
		{ client: ana, kind: "cancelled" },
	]);
});

test("a move that drops a later date is one message", () => {
	expect(
		listMessages(moveVisit(next, "2027-01-08T12:00"), createRemoveChange("appointments", later.id)),
	).toMatchObject([{ kind: "moved", visits: [{ id: next.id }], cancelledVisits: [later] }]);
});

test.each([
	["a past appointment", undefined, past],
	["tomorrow's appointment", "reminder", next],
	["a later appointment", "booked", later],
	["a cancelled appointment", "cancelled", { ...next, status: "cancelled" }],
])("the first template for %s is %s", (_, expected, appointment) => {
	expect(listMessageKinds(book, appointment, NOW)[0]).toBe(expected);
});
