import {
	isCompleted,
	shardsInOrder,
	sortedShard,
	listStartingIn,
	type Appointments,
} from "../appointments/lookup";
import { memoizeByKey, memoizeByReference } from "../book/memoize";
import type { Shard } from "../book/table";
import { toLocalDate, toYearMonth, shiftMonth, getMonthSpan, type Month } from "../calendar/days";
import { roundMoney } from "../money/rounding";
import { sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";

/** The figures of any set of appointments: a day's, a month's or a client's. */
export interface Tally {
	visits: Appointment[];
	open: Appointment[];
	cancelledCount: number;
	noShowCount: number;
	revenueCents: number;
	tipsCents: number;
	/** The prices of the no-shows, less their fees. */
	noShowCents: number;
}

export function priceOfAll(appointments: readonly Appointment[]): number {
	return sumOf(appointments, ({ priceCents }) => priceCents);
}

export function tallyAppointments(appointments: readonly Appointment[]): Tally {
	const tally: Tally = {
		visits: [],
		open: [],
		cancelledCount: 0,
		noShowCount: 0,
		revenueCents: 0,
		tipsCents: 0,
		noShowCents: 0,
	};
	for (const appointment of appointments) {
		switch (appointment.status) {
			case "completed":
				tally.visits.push(appointment);
				tally.revenueCents += appointment.priceCents;
				tally.tipsCents += appointment.tipCents ?? 0;
				break;
			case "scheduled":
				tally.open.push(appointment);
				break;
			case "cancelled":
				tally.cancelledCount++;
				break;
			case "no_show":
				tally.noShowCount++;
				tally.noShowCents += Math.max(0, appointment.priceCents - (appointment.feeCents ?? 0));
		}
	}
	return tally;
}

const getMonthTallyCache = memoizeByReference((appointments: Appointments) =>
	memoizeByKey((month: Month) =>
		tallyAppointments(listStartingIn(appointments, getMonthSpan(month))),
	),
);

export function getMonthTally(appointments: Appointments, month: Month): Tally {
	return getMonthTallyCache(appointments)(month);
}

/** Null without visits. */
export function getAverageTicketCents(
	{ visits, revenueCents }: Tally,
	currency: string,
): number | null {
	return visits.length > 0 ? roundMoney(revenueCents / visits.length, currency) : null;
}

/** Every month from the first visit to this month or the last visit, newest first. */
export function listBillingMonths(appointments: Appointments, thisMonth: Month): Month[] {
	const shards = shardsInOrder(appointments).map(([, shard]) => shard);
	const hasVisit = (shard: Shard<Appointment>): boolean => sortedShard(shard).some(isCompleted);
	const [firstShard, lastShard] = [shards.find(hasVisit), [...shards].reverse().find(hasVisit)];
	const first = firstShard && sortedShard(firstShard).find(isCompleted);
	const last = lastShard && sortedShard(lastShard).filter(isCompleted).at(-1);
	if (!first || !last) return [];

	const [oldest, newest] = [
		toYearMonth(toLocalDate(first.start)),
		toYearMonth(toLocalDate(last.start)),
	];
	const months: Month[] = [];
	for (
		let month = newest > thisMonth ? newest : thisMonth;
		month >= oldest;
		month = shiftMonth(month, -1)
	)
		months.push(month);
	return months;
}
