import { createPutChange } from "../../src/book/changes";
import { listExcludedAppointments } from "../../src/calendar/hoursChange";
import { buildAppointment, buildBook, buildOwner } from "../builders";
import { toInstant } from "../helpers";

const WEDNESDAY = "2027-01-13";
const CLOSED_WEDNESDAYS = { weekHours: [null, null, null, "closed", null, null, null] };

function isListed(appointmentFields, ownerEdit, owner = buildOwner()) {
	const book = buildBook({ owner, appointments: [buildAppointment(appointmentFields)] });
	const now = toInstant("2027-01-07T08:00");
	return (
		listExcludedAppointments(book, [createPutChange("owner", { ...owner, ...ownerEdit })], now)
			.length === 1
	);
}

describe("closing Wednesdays", () => {
	test.each(["10:00", "19:00"])("lists a Wednesday appointment at %s", (time) => {
		expect(isListed({ start: `${WEDNESDAY}T${time}` }, CLOSED_WEDNESDAYS)).toBe(true);
	});

	test.each([
		["Thursday", { start: "2027-01-14T10:00" }],
		["past", { start: "2027-01-06T10:00" }],
		["cancelled", { start: `${WEDNESDAY}T10:00`, status: "cancelled" }],
	])("omits a %s appointment", (_, fields) => {
		expect(isListed(fields, CLOSED_WEDNESDAYS)).toBe(false);
	});
});

test.each([
	[{ workEnd: "16:30" }, "16:00", true],
	[{ workEnd: "17:00" }, "16:00", false],
	[{ workStart: "09:30" }, "09:00", true],
	[{ workEnd: "17:00" }, "17:30", true],
	[{ workStart: "10:00" }, "17:30", false],
	[{ workEnd: "17:00" }, "19:00", false],
])("changing 09:00 to 18:00 by %j lists an hour at %s: %s", (ownerEdit, time, expected) => {
	expect(isListed({ start: `${WEDNESDAY}T${time}` }, ownerEdit)).toBe(expected);
});

test("an appointment on a day that was already closed is omitted", () => {
	expect(
		isListed({ start: `${WEDNESDAY}T16:00` }, { workEnd: "12:00" }, buildOwner(CLOSED_WEDNESDAYS)),
	).toBe(false);
});
