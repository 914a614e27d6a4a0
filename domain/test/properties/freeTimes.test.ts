import fc from "fast-check";
import { findFreeTimesNear } from "../../src/appointments/freeTimes";
import { getInstantAt } from "../../src/calendar/days";
import { buildBook, buildClient, buildLine, buildService } from "../builders";
import { buildAppointmentAt, getPlanError, TIME_ZONES } from "../helpers";
import { anyOwner, anyStatus, generateInteger, generateTimeOff } from "./arbitraries";

const client = buildClient();
// The weekends on which the northern and southern zones change their clocks.
const anyDay = fc.constantFrom(
	"2027-03-13",
	"2027-03-14",
	"2027-04-03",
	"2027-04-04",
	"2027-09-04",
	"2027-09-05",
	"2027-10-03",
	"2027-11-06",
	"2027-11-07",
);
const anyStart = fc
	.tuple(anyDay, fc.nat(24 * 12 - 1))
	.map(([day, step]) => getInstantAt(day, step * 5));
const anyAppointment = fc
	.tuple(anyStart, fc.record({ durationMin: generateInteger(5, 300), status: anyStatus }))
	.map(([start, fields]) => buildAppointmentAt(start, fields));
const anyRecords = fc.record({
	owner: anyOwner,
	timeOff: fc.array(generateTimeOff(anyDay), { maxLength: 3 }),
	appointments: fc.array(anyAppointment, { maxLength: 60, size: "max" }),
});
const anyService = fc
	.record({ durationMin: generateInteger(5, 240), cleanupMin: fc.nat(30) })
	.map(buildService);

test.each(TIME_ZONES)("every suggested time can be booked with no question in %s", (zone) => {
	setTimeZone(zone);
	let suggestionCount = 0;
	fc.assert(
		fc.property(anyRecords, anyService, anyStart, anyStart, (records, service, requested, now) => {
			const book = buildBook({ ...records, clients: [client], services: [service] });
			const services = [buildLine(service)];
			const starts = findFreeTimesNear(
				book,
				{ start: requested, minutes: service.durationMin, services },
				now,
			);
			for (const start of starts)
				expect(
					getPlanError(book, { fields: { clientId: client.id, start, services } }),
				).toBeUndefined();
			suggestionCount += starts.length;
		}),
		{ seed: TIME_ZONES.indexOf(zone), numRuns: 150 },
	);
	expect(suggestionCount).toBeGreaterThan(500);
});
