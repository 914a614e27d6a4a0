import { isScheduled, startingFrom } from "../appointments/lookup";
import type { Book } from "../book/book";
import {
	applyChanges,
	createPutChange,
	createRemoveChange,
	type Change,
	type EditContext,
	type Plan,
} from "../book/changes";
import { planEdit } from "../book/edit";
import { isSameValue } from "../book/equality";
import type { Appointment } from "../records/appointment";
import type { FieldErrors } from "../records/problems";
import type { WeeklyHours } from "../records/weeklyHours";
import { planMemberEdit } from "../team/memberEdits";
import { getMember } from "../team/members";
import { endMinutesOf, minutesOf } from "./clock";
import { shiftDay, toLocalDate, type Day } from "./days";
import { createPastHours, listPastHours, planHoursHistory } from "./hoursHistory";
import { type Instant, minutesIn } from "./interval";
import { getCalendar } from "./memberCalendar";
import { toSalonTime } from "./salonTime";

export interface HoursChange {
	/** Null for the salon's hours. */
	memberId: string | null;
	firstDay: Day;
	/** For the salon, only the edited fields. For a member, null returns her to the salon's hours. */
	hours: Partial<WeeklyHours> | null;
}

export function getSalonHours({ owner }: Pick<Book, "owner">): WeeklyHours {
	const { workStart, workEnd, weekHours } = owner;
	return { workStart, workEnd, weekHours };
}

/** Null for a member who keeps the salon's hours. */
export function getLatestHours(book: Book, memberId: string | null): WeeklyHours | null {
	return memberId ? getMember(book, memberId).hours : getSalonHours(book);
}

/** The day on which the latest hours begin, if that is after `today`. */
export function findPendingFirstDay(
	book: Book,
	memberId: string | null,
	today: Day,
): Day | undefined {
	const lastDay = listPastHours(book, memberId).at(-1)?.lastDay;
	return lastDay && lastDay >= today ? shiftDay(lastDay, 1) : undefined;
}

/** Moves the first day of the latest hours: earlier, or later if they have not begun. */
function planFirstDayChange(
	book: Book,
	now: Instant,
	{ memberId, firstDay }: HoursChange,
): Change[] {
	const previous = listPastHours(book, memberId).at(-1);
	const lastDay = shiftDay(firstDay, -1);
	if (!previous) return [];
	if (lastDay <= previous.lastDay) {
		const latestHours = getLatestHours(book, memberId);
		return planHoursHistory(book, now, { memberId, latestHours, firstDay });
	}
	if (previous.lastDay < toLocalDate(now)) return [];
	return [
		createPutChange("pastHours", createPastHours({ ...previous, lastDay })),
		createRemoveChange("pastHours", previous.id),
	];
}

/** Sets the hours from `change.firstDay` on. Earlier days keep the hours that they have. */
export function planHoursChange(
	book: Book,
	context: EditContext,
	change: HoursChange,
): Plan<FieldErrors> {
	const { memberId, firstDay, hours } = change;
	const edit = memberId
		? planMemberEdit(book, context, memberId, { hours })
		: planEdit(book, context, { kind: "owner", originalRecord: book.owner, fields: { ...hours } });
	if ("error" in edit) return edit;

	const latestHours = getLatestHours(book, memberId);
	if (isSameValue(latestHours, getLatestHours(applyChanges(book, edit), memberId)))
		return planFirstDayChange(book, context.now, change);
	return [...edit, ...planHoursHistory(book, context.now, { memberId, latestHours, firstDay })];
}

function isExcludedByChange(appointment: Appointment, book: Book, editedBook: Book): boolean {
	const { day, minutes: start } = toSalonTime(book.owner, appointment.start);
	const before = getCalendar(book, appointment.memberId).getWorkingHours(day);
	const after = getCalendar(editedBook, appointment.memberId).getWorkingHours(day);
	if (!before) return false;
	if (!after) return true;

	const includedStart = Math.max(start, minutesOf(before.start));
	const includedEnd = Math.min(start + minutesIn(appointment), endMinutesOf(before.end));
	if (includedStart >= includedEnd) return false;
	return includedStart < minutesOf(after.start) || includedEnd > endMinutesOf(after.end);
}

/**
 * Lists the scheduled appointments from `now` on whose day `changes` close, or of which a part that
 * was within their person's working hours no longer is.
 */
export function listExcludedAppointments(
	book: Book,
	changes: readonly Change[],
	now: Instant,
): Appointment[] {
	const editedBook = applyChanges(book, changes);
	return startingFrom(book.appointments, now)
		.filter(isScheduled)
		.filter((appointment) => isExcludedByChange(appointment, book, editedBook));
}
