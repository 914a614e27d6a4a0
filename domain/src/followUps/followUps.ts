import { listAllClashes, type Clash } from "../appointments/clashes";
import {
	listAllScheduled,
	holdsSlot,
	isScheduled,
	monthsRead,
	startingFrom,
} from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import { ALL_SHARDS, type Table } from "../book/table";
import { toLocalDate, daysFrom, getInstantAt, shiftDay, type Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { isLapsed, listLateClients, type Rhythm } from "../clients/rhythm";
import { listDebtors, type Debtor } from "../payments/accounts";
import type { Appointment } from "../records/appointment";
import type { Client } from "../records/client";
import type { Supply } from "../records/supply";
import { listCoveredAppointments } from "../rescheduling/coveredAppointments";
import { isLow, computeStock } from "../supplies/stock";
import { listUnassignedAppointments } from "../team/unassigned";
import { sortByName } from "../text/order";
import { isMarked, type Mark } from "./marks";
import { listReminders, type Reminder } from "./reminders";

const SNOOZE_DAYS = { overdue: 14, lapsed: 90 };
const COVERED_NOTICE_DAYS = 7;
const SERIES_NOTICE_DAYS = 28;

export type FollowUp =
	| ({ kind: "clash" } & Clash)
	| { kind: "covered"; appointment: Appointment }
	| { kind: "unassigned"; appointment: Appointment }
	| Reminder
	| { kind: "unfinished"; appointment: Appointment }
	| ({ kind: "debt" } & Debtor)
	| { kind: "seriesEnding"; appointment: Appointment; mark: Mark }
	| { kind: "birthday"; client: Client; day: Day; mark: Mark }
	| { kind: "lowStock"; supply: Supply; stock: number }
	| ({ kind: "overdue"; mark: Mark } & Rhythm)
	| ({ kind: "lapsed"; mark: Mark } & Rhythm);

export type FollowUpKind = FollowUp["kind"];
export type FollowUpOf<Kind extends FollowUpKind> = Extract<FollowUp, { kind: Kind }>;

function listClashes(book: Book): FollowUp[] {
	// Two visits that both took place leave nothing to resolve.
	const [firstScheduled] = listAllScheduled(book.appointments);
	if (!firstScheduled) return [];
	const [firstMonth] = monthsRead(firstScheduled);
	return listAllClashes(book.appointments, { ...ALL_SHARDS, first: firstMonth })
		.filter(
			({ appointment, conflictingAppointment }) =>
				isScheduled(appointment) || isScheduled(conflictingAppointment),
		)
		.map((clash) => ({ kind: "clash", ...clash }));
}

/** Appointments in time off are one task, which is urgent once the first of them is near. */
function listCovered(book: Book, now: Instant, priority: "urgent" | "deferrable"): FollowUp[] {
	const today = toLocalDate(now);
	const covered = listCoveredAppointments(book, today);
	const noticeEnd = getInstantAt(shiftDay(today, COVERED_NOTICE_DAYS + 1), 0);
	const actualPriority = covered.some(({ start }) => start < noticeEnd) ? "urgent" : "deferrable";
	if (actualPriority !== priority) return [];
	return covered.map((appointment) => ({ kind: "covered", appointment }));
}

function listUnassigned(book: Book, now: Instant): FollowUp[] {
	const appointments = listUnassignedAppointments(book, now);
	return appointments.map((appointment) => ({ kind: "unassigned", appointment }));
}

function listUnfinished(book: Book, now: Instant): FollowUp[] {
	return listAllScheduled(book.appointments)
		.filter(({ end }) => end <= now)
		.map((appointment) => ({ kind: "unfinished", appointment }));
}

function listEndingSeries(book: Book, today: Day): FollowUp[] {
	const upcoming = startingFrom(book.appointments, getInstantAt(today, 0));
	const noticeEnds = shiftDay(today, SERIES_NOTICE_DAYS);
	return [...groupBy(upcoming.reverse(), ({ seriesId }) => seriesId)].flatMap(
		([subjectId, [last, previous]]): FollowUp[] => {
			const until = toLocalDate(last.start);
			// Cancelling only the last date does not end a series whose previous date still stands.
			const isCancelled = last.status === "cancelled" && !(previous && holdsSlot(previous));
			if (!subjectId || isCancelled || until > noticeEnds || !book.clients.get(last.clientId))
				return [];
			return [
				{
					kind: "seriesEnding",
					appointment: last,
					mark: { kind: "seriesEnding", subjectId, occasion: last.id, until },
				},
			];
		},
	);
}

const clientsByBirthday = memoizeByReference((clients: Table<Client>) =>
	groupBy(clients.all(), ({ birthday }) => birthday?.slice(-5)),
);

function listBirthdays(book: Book, today: Day): FollowUp[] {
	return daysFrom(today, 7).flatMap((day) => {
		const standsInForLeapDay = day.endsWith("02-28") && shiftDay(day, 1).endsWith("03-01");
		return [day.slice(5), ...(standsInForLeapDay ? ["02-29"] : [])]
			.flatMap((date) => clientsByBirthday(book.clients).get(date) ?? [])
			.map((client): FollowUp => ({
				kind: "birthday",
				client,
				day,
				mark: { kind: "birthday", subjectId: client.id, occasion: day, until: day },
			}));
	});
}

function listLowStock(book: Book): FollowUp[] {
	return sortByName(
		book.supplies.all().filter(({ lowStockThreshold }) => lowStockThreshold !== null),
	)
		.map((supply) => ({ kind: "lowStock" as const, supply, stock: computeStock(book, supply) }))
		.filter(({ supply, stock }) => isLow(supply, stock));
}

function listAbsentClients(book: Book, today: Day): FollowUp[] {
	return listLateClients(book, today).map((rhythm) => {
		const kind = isLapsed(rhythm) ? "lapsed" : "overdue";
		const until = shiftDay(today, SNOOZE_DAYS[kind]);
		return {
			kind,
			...rhythm,
			mark: { kind: "overdue", subjectId: rhythm.client.id, occasion: rhythm.lastVisit.id, until },
		};
	});
}

/** What needs the owner today, the most pressing kinds first. */
export function listUrgentFollowUps(book: Book, now: Instant): FollowUp[] {
	return [
		...listClashes(book),
		...listUnassigned(book, now),
		...listCovered(book, now, "urgent"),
		...listReminders(book, toLocalDate(now)),
		...listUnfinished(book, now),
	];
}

/** What can wait for another day. */
export function listDeferrableFollowUps(book: Book, now: Instant): FollowUp[] {
	const today = toLocalDate(now);
	const all: FollowUp[] = [
		...listCovered(book, now, "deferrable"),
		...listDebtors(book).map((debtor) => ({ kind: "debt" as const, ...debtor })),
		...listAbsentClients(book, today),
		...listBirthdays(book, today),
		...listEndingSeries(book, today),
		...listLowStock(book),
	];
	return all.filter((item) => !("mark" in item) || !isMarked(book, item.mark, today));
}

export function listFollowUps(book: Book, now: Instant, kind: FollowUpKind): FollowUp[] {
	return [...listUrgentFollowUps(book, now), ...listDeferrableFollowUps(book, now)].filter(
		(item) => item.kind === kind,
	);
}

export function isPending(item: FollowUp): boolean {
	return item.kind !== "reminder" || !item.sent;
}

/** A task is all the urgent follow-ups of one kind, such as sending the reminders. */
export function countUrgentTasks(book: Book, now: Instant): number {
	const pending = listUrgentFollowUps(book, now).filter(isPending);
	return new Set(pending.map(({ kind }) => kind)).size;
}
