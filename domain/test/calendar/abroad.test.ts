import { layOutColumn } from "../../src/agenda/columnLayout";
import { findFreeTimesNear } from "../../src/appointments/freeTimes";
import { listHoursConflicts } from "../../src/calendar/availability";
import { findTimes } from "../../src/openings/findTimes";
import { timeWindows } from "../../src/openings/timeSearch";
import { OWNER_MEMBER_ID } from "../../src/records/teamMember";
import { listCoveredAppointments } from "../../src/rescheduling/coveredAppointments";
import { buildBook, buildLine, buildOwner, buildService, buildTimeOff } from "../builders";
import { buildAppointmentAt } from "../helpers";

const THURSDAY = "2027-01-07";
const NOW = "2027-01-05T12:00:00.000Z";
const owner = buildOwner({ timeZone: "America/New_York", workStart: "09:00", workEnd: "18:00" });
const gel = buildService({ durationMin: 60 });
const lunch = buildTimeOff({ startTime: "12:00", endTime: "13:00" });

const toNewYorkInstant = (time) => new Date(`${THURSDAY}T${time}-05:00`).toISOString();
const buildNewYorkAppointment = (time) => buildAppointmentAt(toNewYorkInstant(time));
const buildSalonBook = (...appointments) =>
	buildBook({ owner, services: [gel], timeOff: [lunch], appointments });

describe.each(["Europe/Madrid", "Asia/Tokyo", "Pacific/Honolulu"])(
	"a New York salon on a device in %s",
	(deviceZone) => {
		beforeEach(() => setTimeZone(deviceZone));

		test("Thursday after 4 finds the salon's free times", () => {
			const search = {
				...timeWindows.late,
				lines: [buildLine(gel)],
				memberId: null,
				firstDay: THURSDAY,
				lastDay: THURSDAY,
				weekdays: null,
			};
			const book = buildSalonBook(buildNewYorkAppointment("16:00"));
			expect(findTimes(book, search, NOW)).toMatchObject([
				{ day: THURSDAY, times: [{ start: toNewYorkInstant("17:00") }] },
			]);
		});

		test("the starts suggested for a day begin at the salon's opening time", () => {
			const query = { start: toNewYorkInstant("06:00"), minutes: 60, services: [] };
			const [first] = findFreeTimesNear(buildSalonBook(), query, toNewYorkInstant("01:00"));
			expect(first).toBe(toNewYorkInstant("09:00"));
		});

		test.each([
			["08:00", ["outsideHours"]],
			["12:00", ["timeOff"]],
			["17:00", []],
		])("a booking at %s at the salon has the conflicts %j", (time, expected) => {
			const conflicts = listHoursConflicts(buildSalonBook(), buildNewYorkAppointment(time));
			expect(conflicts.map(({ kind }) => kind)).toEqual(expected);
		});

		test("lunch covers only the appointment at the salon's noon", () => {
			const [atNoon, atFive] = ["12:00", "17:00"].map(buildNewYorkAppointment);
			expect(listCoveredAppointments(buildSalonBook(atNoon, atFive), THURSDAY)).toEqual([atNoon]);
		});
	},
);

test.each([
	["Europe/Madrid", ["0-15", "18-19"]],
	["Asia/Tokyo", ["8-23", "2-3"]],
])("the agenda in %s marks the hours %j as unavailable", (deviceZone, expected) => {
	setTimeZone(deviceZone);
	const { unavailable } = layOutColumn(buildSalonBook(), {
		day: THURSDAY,
		memberId: OWNER_MEMBER_ID,
	});
	expect(unavailable.map(({ from, to }) => `${from / 60}-${to / 60}`)).toEqual(expected);
});
