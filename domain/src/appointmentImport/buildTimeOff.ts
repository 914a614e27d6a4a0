import { createPutChange, type Change } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { groupBy } from "../book/groupBy";
import { clockTimeAt, MINUTES_IN_DAY, type ClockTime } from "../calendar/clock";
import {
	countDaysBetween,
	daysFrom,
	shiftDay,
	toLocalDate,
	getWallMinutes,
	getWeekday,
	type Day,
} from "../calendar/days";
import { shiftInstant, type Instant } from "../calendar/interval";
import { limits } from "../records/limits";
import type { TimeOff } from "../records/timeOff";
import { validateRecord } from "../records/validate";
import { cleanLine } from "../text/clean";
import { EventError, type ImportEvent } from "./events";
import { getEventLabel } from "./nameMatches";
import { requireValid } from "./newRecords";

const MIDNIGHT: ClockTime = "00:00";
const MAX_TIME_OFF_MIN = 366 * MINUTES_IN_DAY;

/** Shortens `text` to the length of a name. */
export function truncateTitle(text: string): string {
	return cleanLine(cleanLine(text).slice(0, limits.nameLength));
}

/** An event over several days has up to three parts: its first day, whole days and its last day. */
export function buildTimeOff(
	event: ImportEvent,
	id: string,
	memberId: string | null,
	now: Instant,
): TimeOff[] {
	const { start, durationMin } = event;
	if (!durationMin || durationMin < 0 || durationMin > MAX_TIME_OFF_MIN)
		throw new EventError("lengthOutOfRange");
	const end = shiftInstant(start, durationMin);
	const [startDay, endDay] = [toLocalDate(start), toLocalDate(end)];
	const [startTime, endTime] = [
		clockTimeAt(getWallMinutes(start)),
		clockTimeAt(getWallMinutes(end)),
	];

	const parts: TimeOff[] = [];
	function addPart(firstDay: Day, lastDay: Day, from: ClockTime, to: ClockTime): void {
		const partId = parts.length === 0 ? id : deriveId(id, String(parts.length));
		const label = truncateTitle(getEventLabel(event));
		const fields = { memberId, label, firstDay, lastDay, startTime: from, endTime: to };
		parts.push(requireValid(validateRecord("timeOff", { id: partId, ...fields, updatedAt: now })));
	}
	if (startDay === endDay) {
		addPart(startDay, endDay, startTime, endTime);
		return parts;
	}
	const firstWholeDay = startTime === MIDNIGHT ? startDay : shiftDay(startDay, 1);
	if (startTime !== MIDNIGHT) addPart(startDay, startDay, startTime, MIDNIGHT);
	if (firstWholeDay < endDay) addPart(firstWholeDay, shiftDay(endDay, -1), MIDNIGHT, MIDNIGHT);
	if (endTime !== MIDNIGHT) addPart(endDay, endDay, MIDNIGHT, endTime);
	return parts;
}

/** Joins the single `days` of one label and time wherever none of their weekdays is skipped. */
function joinRuns(days: readonly TimeOff[]): TimeOff[] {
	const weekdays = [...new Set(days.map(({ firstDay }) => getWeekday(firstDay)))].sort();
	function isNextDate(lastDay: Day, day: Day): boolean {
		const gap = countDaysBetween(lastDay, day);
		return (
			gap <= 7 &&
			!daysFrom(shiftDay(lastDay, 1), gap - 1).some((skipped) =>
				weekdays.includes(getWeekday(skipped)),
			)
		);
	}
	const runs: TimeOff[] = [];
	for (const timeOff of days) {
		const run = runs.at(-1);
		if (run?.lastDay && isNextDate(run.lastDay, timeOff.firstDay)) {
			runs[runs.length - 1] = { ...run, lastDay: timeOff.firstDay, weekdays };
		} else {
			runs.push(timeOff);
		}
	}
	return runs;
}

/** Adds `parts`, which must be in date order. A weekly lunch becomes one record. */
export function planTimeOff(parts: readonly TimeOff[]): Change[] {
	const groups = groupBy(parts, ({ id, memberId, label, firstDay, lastDay, startTime, endTime }) =>
		firstDay === lastDay ? [memberId, startTime, endTime, label].join("/") : id,
	);
	return [...groups.values()]
		.flatMap(joinRuns)
		.map((timeOff) => createPutChange("timeOff", timeOff));
}
