import { minutesOfLines } from "../appointments/lines";
import { findLastVisit } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { toLocalDate, spanOfMonth, weekdayOf, type Month, type Weekday } from "../calendar/days";
import { allocateMoney, roundMoney } from "../money/rounding";
import { sumOf } from "../money/sum";
import { sumBalancesBefore, type BalanceTotals } from "../payments/accounts";
import { getMoneyTotals, type MoneyTotals } from "../payments/totals";
import type { Appointment } from "../records/appointment";
import { getBookedShare, listMemberFigures, type MemberFigures } from "./memberReport";
import { priceOfAll, tallyOfMonth, type Tally } from "./tally";

export interface Ranked {
	count: number;
	revenueCents: number;
}

export interface ServiceFigures extends Ranked {
	id: string;
	name: string;
	/** Its `count` is then of lines, of which a visit can have several. */
	isAddOn: boolean;
	perHourCents: number;
}

export interface ClientFigures extends Ranked {
	id: string;
	/** Their first completed visit is in this month. */
	isNew: boolean;
}

export interface Report extends Tally {
	/** Services and clients are in order of revenue, weekdays of visits. */
	services: ServiceFigures[];
	clients: ClientFigures[];
	weekdays: (Ranked & { weekday: Weekday })[];
	members: MemberFigures[];
	newClientCount: number;
	totals: MoneyTotals;
	/** At the end of the month. */
	balances: BalanceTotals;
	/** Null in a month without working time. */
	bookedShare: number | null;
}

export function byCount(a: Ranked, b: Ranked): number {
	return b.count - a.count || b.revenueCents - a.revenueCents;
}

function byRevenue(a: Ranked, b: Ranked): number {
	return b.revenueCents - a.revenueCents || b.count - a.count;
}

function rank(visits: readonly Appointment[]): Ranked {
	return { count: visits.length, revenueCents: priceOfAll(visits) };
}

function listServiceFigures(book: Book, visits: readonly Appointment[]): ServiceFigures[] {
	const earned = visits.flatMap(({ services, priceCents }) => {
		const parts = allocateMoney(
			priceCents,
			services.map((line) => line.priceCents),
			book.owner.currency,
		);
		return services.map((line, index) => ({ ...line, earnedCents: parts[index] ?? 0 }));
	});
	return [...groupBy(earned, ({ serviceId }) => serviceId)].map(([id, lines]) => {
		const revenueCents = sumOf(lines, ({ earnedCents }) => earnedCents);
		const name = book.services.get(id)?.name ?? lines[0].nameSnapshot;
		return {
			id,
			name,
			isAddOn: book.services.get(id)?.addOn === true,
			count: lines.length,
			revenueCents,
			perHourCents: roundMoney((revenueCents * 60) / minutesOfLines(lines), book.owner.currency),
		};
	});
}

export function reportOf(book: Book, month: Month): Report {
	const tally = tallyOfMonth(book.appointments, month);
	const { start, end } = spanOfMonth(month);
	const clients = [...groupBy(tally.visits, ({ clientId }) => clientId)].map(([id, visits]) => ({
		id,
		...rank(visits),
		isNew: !findLastVisit(book.appointments, id, start),
	}));
	const weekdays = groupBy(tally.visits, (visit) => weekdayOf(toLocalDate(visit.start)));
	const members = listMemberFigures(book, month);
	const totals = getMoneyTotals(book, { start, end });

	return {
		...tally,
		services: listServiceFigures(book, tally.visits).sort(byRevenue),
		clients: clients.sort(byRevenue),
		weekdays: [...weekdays]
			.map(([weekday, visits]) => ({ weekday, ...rank(visits) }))
			.sort(byCount),
		newClientCount: clients.filter(({ isNew }) => isNew).length,
		totals,
		tipsCents: totals.tipsCents,
		balances: sumBalancesBefore(book, end),
		members,
		bookedShare: getBookedShare(members),
	};
}
