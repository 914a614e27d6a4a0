import fc from "fast-check";
import { freeTimesNear } from "../../src/appointments/freeTimes";
import { instantAt } from "../../src/calendar/days";
import { aBook, aClient, aLine, aService } from "../builders";
import { buildAppointment, getRefusal, TIME_ZONES } from "../helpers";
import { anyOwner, anyStatus, generateInteger, generateTimeOff } from "./arbitraries";

const client = aClient();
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
	.map(([day, step]) => instantAt(day, step * 5));
const anyAppointment = fc
	.tuple(anyStart, fc.record({ durationMin: generateInteger(5, 300), status: anyStatus }))
	.map(([start, fields]) => buildAppointment(start, fields));
const anyRecords = fc.record({
	owner: anyOwner,
	timeOff: fc.array(generateTimeOff(anyDay), { maxLength: 3 }),
	appointments: fc.array(anyAppointment, { maxLength: 60, size: "max" }),
});
const anyService = fc
	.record({ durationMin: generateInteger(5, 240), cleanupMin: fc.nat(30) })
	.map(aService);

test.each(TIME_ZONES)("every suggested time can be booked with no question in %s", (zone) => {
	setTimeZone(zone);
	let suggestionCount = 0;
	fc.assert(
		fc.property(anyRecords, anyService, anyStart, anyStart, (records, service, requested, now) => {
			const book = aBook({ ...records, clients: [client], services: [service] });
			const services = [aLine(service)];
			const starts = freeTimesNear(
				book,
				{ start: requested, minutes: service.durationMin, services },
				now,
			);
			for (const start of starts)
				expect(
					getRefusal(book, { fields: { clientId: client.id, start, services } }),
				).toBeUndefined();
			suggestionCount += starts.length;
		}),
		{ seed: TIME_ZONES.indexOf(zone), numRuns: 150 },
	);
	expect(suggestionCount).toBeGreaterThan(500);
});
