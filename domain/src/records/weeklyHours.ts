import * as z from "zod/mini";
import { endsAfter } from "../calendar/clock";
import * as field from "./fields";

export const openHoursSchema = z
	.object({ start: field.clockTime, end: field.clockTime })
	.check(field.ruleOn("end", "endBeforeStart", ({ start, end }) => endsAfter(start, end)));

/** Sunday first. A null day keeps `workStart` and `workEnd`. */
export const weekHoursSchema = field.orNull(
	z.array(z.nullable(z.union([openHoursSchema, z.literal("closed")]))).check(z.length(7)),
);

export const weeklyHoursSchema = z
	.object({ workStart: field.clockTime, workEnd: field.clockTime, weekHours: weekHoursSchema })
	.check(
		field.ruleOn("workEnd", "endBeforeStart", (hours) => endsAfter(hours.workStart, hours.workEnd)),
	);

/** Hours that have been replaced. They hold from the day after the previous such record ends. */
export const pastHoursSchema = z.object({
	id: field.id,
	/** Null for the salon's hours. */
	memberId: field.orNull(field.id),
	lastDay: field.day,
	/** Null if the member kept the salon's hours. */
	hours: field.orNull(weeklyHoursSchema),
	updatedAt: field.instant,
});

export type WeeklyHours = z.output<typeof weeklyHoursSchema>;
export type PastHours = z.output<typeof pastHoursSchema>;
