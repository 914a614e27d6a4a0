import { allClashes, type Clash } from "../appointments/clashes";
import {
	allScheduled,
	holdsSlot,
	isScheduled,
	startingFrom,
	startingIn,
} from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Table } from "../book/table";
import { workingSpansOn } from "../calendar/availability";
import { toLocalDate, daysFrom, instantAt, shiftDay, spanOfDays, type Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { overdueClients, type Rhythm } from "../clients/rhythm";
import { listDebtors, type Debtor } from "../payments/accounts";
import type { Appointment } from "../records/appointment";
import type { Client } from "../records/client";
import type { Supply } from "../records/supply";
import { isLow, computeStock } from "../supplies/stock";
import { sortedByName } from "../text/order";
import { isMarked, type Mark } from "./marks";

const SNOOZE_DAYS = 14;
const SERIES_NOTICE_DAYS = 28;
const LONGEST_BREAK_DAYS = 31;

export type FollowUp =
	| ({ kind: "clash" } & Clash)
	| { kind: "reminder"; appointment: Appointment; mark: Mark; sent: boolean }
	| { kind: "unfinished"; appointment: Appointment }
	| ({ kind: "debt" } & Debtor)
	| { kind: "seriesEnding"; appointment: Appointment; mark: Mark }
	| { kind: "birthday"; client: Client; day: Day; mark: Mark }
	| { kind: "lowStock"; supply: Supply; stock: number }
	| ({ kind: "overdue"; mark: Mark } & Rhythm);

function reminders(book: Book, today: Day): FollowUp[] {
	const tomorrow = shiftDay(today, 1);
	const nextWorkingDay = daysFrom(tomorrow, LONGEST_BREAK_DAYS).find(
		(day) => workingSpansOn(book, day).length > 0,
	);
	return startingIn(book.appointments, spanOfDays(tomorrow, nextWorkingDay))
		.filter(isScheduled)
		.map((appointment) => {
			const mark: Mark = {
				kind: "reminder",
				subjectId: appointment.id,
				occasion: appointment.start,
				until: toLocalDate(appointment.start),
			};
			return { kind: "reminder", appointment, mark, sent: isMarked(book, mark, today) };
		});
}

function listEndingSeries(book: Book, today: Day): FollowUp[] {
	const upcoming = startingFrom(book.appointments, instantAt(today, 0));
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

function birthdays(book: Book, today: Day): FollowUp[] {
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

function lowStock(book: Book): FollowUp[] {
	return sortedByName(
		book.supplies.all().filter(({ lowStockThreshold }) => lowStockThreshold !== null),
	)
		.map((supply) => ({ kind: "lowStock" as const, supply, stock: computeStock(book, supply) }))
		.filter(({ supply, stock }) => isLow(supply, stock));
}

function overdue(book: Book, today: Day): FollowUp[] {
	const until = shiftDay(today, SNOOZE_DAYS);
	return overdueClients(book, today).map((rhythm) => ({
		kind: "overdue",
		...rhythm,
		mark: { kind: "overdue", subjectId: rhythm.client.id, occasion: rhythm.lastVisit.id, until },
	}));
}

/** What needs the owner, the most pressing kinds first. A sent reminder stays, to show that it was. */
export function followUpsOf(book: Book, now: Instant): FollowUp[] {
	const today = toLocalDate(now);
	const all: FollowUp[] = [
		// Two visits that both took place leave nothing to resolve.
		...allClashes(book.appointments)
			.filter(
				({ appointment, conflictingAppointment }) =>
					isScheduled(appointment) || isScheduled(conflictingAppointment),
			)
			.map((clash) => ({ kind: "clash" as const, ...clash })),
		...reminders(book, today),
		...allScheduled(book.appointments)
			.filter(({ end }) => end <= now)
			.map((appointment) => ({ kind: "unfinished" as const, appointment })),
		...listDebtors(book).map((debtor) => ({ kind: "debt" as const, ...debtor })),
		...listEndingSeries(book, today),
		...birthdays(book, today),
		...lowStock(book),
		...overdue(book, today),
	];
	return all.filter(
		(item) => item.kind === "reminder" || !("mark" in item) || !isMarked(book, item.mark, today),
	);
}

export function countToDo(followUps: readonly FollowUp[]): number {
	return followUps.filter((item) => item.kind !== "reminder" || !item.sent).length;
}
