import fc from "fast-check";
import { compareByStart, listOverlapping } from "../../src/appointments/lookup";
import { subtractSpans } from "../../src/calendar/availability";
import { MINUTE_MS } from "../../src/calendar/clock";
import { shiftMonth } from "../../src/calendar/days";
import { toInstant } from "../../src/calendar/interval";
import { buildBook } from "../builders";
import { buildAppointmentAt } from "../helpers";
import { generateInteger } from "./arbitraries";

const HOUR_COUNT = 48;
/** The hours run across the end of a UTC month. */
const getHourStart = (hour) => new Date(Date.UTC(2027, 0, 31, hour)).toISOString();
const toInterval = (first, last) => ({ start: getHourStart(first), end: getHourStart(last) });
const anyInterval = fc
	.tuple(fc.nat(HOUR_COUNT), generateInteger(1, 12))
	.map(([hour, length]) => toInterval(hour, hour + length));
const anyDisjointIntervals = fc.uniqueArray(fc.nat(HOUR_COUNT)).map((hours) => {
	const sorted = hours.sort((a, b) => a - b);
	return sorted.flatMap((hour, index) =>
		index % 2 === 1 ? toInterval(sorted[index - 1], hour) : [],
	);
});

const listCoveredHours = (intervals) =>
	Array.from({ length: HOUR_COUNT }, (_, hour) => getHourStart(hour)).filter((instant) =>
		intervals.some(({ start, end }) => start <= instant && instant < end),
	);
const checkProperty = (...args) => fc.assert(fc.property(...args), { seed: 1, numRuns: 300 });

test.each([
	["whole minutes", fc.integer().map((minutes) => minutes * MINUTE_MS)],
	["any time", fc.date({ noInvalidDate: true }).map(Number)],
])("toInstant equals toISOString for %s", (_title, anyEpochMs) => {
	checkProperty(anyEpochMs, (epochMs) => {
		expect(toInstant(epochMs)).toBe(new Date(epochMs).toISOString());
	});
});

test("shiftMonth agrees with Date.UTC", () => {
	checkProperty(generateInteger(-300, 300), generateInteger(-300, 300), (index, months) => {
		const formatMonth = (monthIndex) =>
			new Date(Date.UTC(2027, monthIndex)).toISOString().slice(0, 7);
		expect(shiftMonth(formatMonth(index), months)).toBe(formatMonth(index + months));
	});
});

test("subtractSpans returns each hour of the spans that is not taken, once and in order", () => {
	checkProperty(anyDisjointIntervals, fc.array(anyInterval), (spans, taken) => {
		const takenHours = listCoveredHours(taken);
		expect(subtractSpans(spans, taken).flatMap((interval) => listCoveredHours([interval]))).toEqual(
			listCoveredHours(spans).filter((hour) => !takenHours.includes(hour)),
		);
	});
});

test("overlapping finds what a scan of every appointment finds", () => {
	const anyAppointment = fc
		.tuple(fc.nat(HOUR_COUNT), generateInteger(5, 600))
		.map(([hour, durationMin]) => buildAppointmentAt(getHourStart(hour), { durationMin }));
	checkProperty(fc.array(anyAppointment, { maxLength: 20 }), anyInterval, (appointments, span) => {
		expect(listOverlapping(buildBook({ appointments }).appointments, span)).toEqual(
			appointments
				.filter(({ start, end }) => start < span.end && span.start < end)
				.sort(compareByStart),
		);
	});
});
