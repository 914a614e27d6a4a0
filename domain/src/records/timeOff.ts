import * as z from "zod/mini";
import { endsAfter } from "../calendar/clock";
import * as field from "./fields";

/** Local days and times, so that lunch stays at noon across clock changes. */
export const timeOffSchema = z
	.object({
		id: field.id,
		/** Null is everyone's. */
		memberId: field.orNull(field.id),
		label: field.blankAsNull(field.title),
		firstDay: field.day,
		/** Null goes on for good. */
		lastDay: field.orNull(field.day),
		/** 00:00 to 00:00 is the whole day. */
		startTime: field.clockTime,
		endTime: field.clockTime,
		/** Sunday is 0. Null is every day. */
		weekdays: field.orNull(
			z.array(field.wholeNumber(0, 6, "invalid")).check(field.filled, z.maxLength(7)),
		),
		/** Null if version 1.0 stored it. */
		createdAt: field.orNull(field.instant),
		updatedAt: field.instant,
	})
	.check(
		field.ruleOn("lastDay", "endBeforeStart", (off) => !off.lastDay || off.lastDay >= off.firstDay),
		field.ruleOn("endTime", "endBeforeStart", (off) => endsAfter(off.startTime, off.endTime)),
	);

export type TimeOff = z.output<typeof timeOffSchema>;
