import { summarizeDay } from "../../src/agenda/daySummary";
import { buildBook, buildOwner, buildTimeOff } from "../builders";
import { buildAppointmentAt, buildVisit, CLOSED_WEEKENDS, WHOLE_DAY } from "../helpers";

const THURSDAY = "2027-01-07";

test("the count is of scheduled and completed appointments, on the local day they start", () => {
	setTimeZone("America/Sao_Paulo");
	const book = buildBook({
		appointments: [
			buildVisit(`${THURSDAY}T10:00`),
			buildAppointmentAt(`${THURSDAY}T23:30`),
			buildAppointmentAt("2027-01-06T23:30"),
			buildAppointmentAt(`${THURSDAY}T12:00`, { status: "cancelled" }),
			buildAppointmentAt(`${THURSDAY}T13:00`, { status: "no_show" }),
		],
	});
	expect(summarizeDay(book, THURSDAY).count).toBe(2);
});

test.each([
	["09:00", 120, 25],
	["16:00", 240, 25],
	["09:00", 540, 100],
])(
	"a visit at %s for %i minutes books %i percent of a 9-to-6 day with lunch",
	(time, durationMin, expected) => {
		const appointments = [buildAppointmentAt(`${THURSDAY}T${time}`, { durationMin })];
		const book = buildBook({ appointments, timeOff: [buildTimeOff()] });
		expect(summarizeDay(book, THURSDAY)).toMatchObject({ bookedPercent: expected, closure: null });
	},
);

test("a closed weekday is marked", () => {
	const book = buildBook({ owner: buildOwner({ weekHours: CLOSED_WEEKENDS }) });
	expect(summarizeDay(book, "2027-01-09").closure).toBe("closed");
});

test("a holiday is marked with its own label, not that of lunch", () => {
	const timeOff = [buildTimeOff(), buildTimeOff({ label: "Holiday", ...WHOLE_DAY })];
	expect(summarizeDay(buildBook({ timeOff }), THURSDAY)).toMatchObject({
		closure: "timeOff",
		timeOffLabel: "Holiday",
	});
});
