import fc from "fast-check";
import { clockTimeAt } from "../../src/calendar/clock";
import { shiftDay } from "../../src/calendar/days";
import { statuses } from "../../src/records/appointment";
import { buildOwner, buildTimeOff } from "../builders";
import { WHOLE_DAY } from "../helpers";

export const generateInteger = (min, max) => fc.integer({ min, max });
export const generateDay = (firstDay, dayCount) =>
	fc.nat(dayCount - 1).map((offset) => shiftDay(firstDay, offset));

export const anyStatus = fc.constantFrom(...statuses);

const anyHours = fc
	.uniqueArray(fc.nat(24 * 6), { minLength: 2, maxLength: 2 })
	.map((steps) => steps.sort((a, b) => a - b).map((step) => clockTimeAt(step * 10)))
	.map(([start, end]) => ({ start, end }));

export const anyOwner = fc
	.array(fc.oneof(anyHours, fc.constantFrom(null, "closed", { start: "00:00", end: "00:00" })), {
		minLength: 7,
		maxLength: 7,
	})
	.map((weekHours) => buildOwner({ weekHours }));

export function generateTimeOff(anyDay) {
	const anyTimes = anyHours.map(({ start, end }) => ({ startTime: start, endTime: end }));
	return fc
		.tuple(anyDay, fc.option(fc.nat(14)), fc.oneof(anyTimes, fc.constant(WHOLE_DAY)))
		.map(([firstDay, extraDays, times]) =>
			buildTimeOff({
				firstDay,
				lastDay: extraDays === null ? null : shiftDay(firstDay, extraDays),
				...times,
			}),
		);
}
