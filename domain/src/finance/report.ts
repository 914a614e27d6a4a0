import { findNewClientIds } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { memoizeByKey, memoizeByReference } from "../book/memoize";
import { toLocalDate, getMonthSpan, getWeekday, type Month, type Weekday } from "../calendar/days";
import { allocateMoney, roundMoney } from "../money/rounding";
import { getMoneyTotals, type MoneyTotals } from "../payments/totals";
import type { Appointment } from "../records/appointment";
import { getBookedShare, listMemberFigures, type MemberFigures } from "./memberReport";
import { priceOfAll, getMonthTally, type Tally } from "./tally";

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
	month: Month;
	/** Services and clients are in order of revenue, weekdays of visits. */
	services: ServiceFigures[];
	clients: ClientFigures[];
	weekdays: (Ranked & { weekday: Weekday })[];
	members: MemberFigures[];
	newClientCount: number;
	totals: MoneyTotals;
	/** Null in a month without working time. */
	bookedShare: number | null;
}

export function byCount(a: Ranked, b: Ranked): number {
	return b.count - a.count || b.revenueCents - a.revenueCents;
}

function byRevenue(a: Ranked, b: Ranked): number {
	return b.revenueCents - a.revenueCents || b.count - a.count;
}

type ServiceTotals = Ranked & { minutes: number; nameSnapshot: string };

function sumByService(
	visits: readonly Appointment[],
	currency: string,
): Map<string, ServiceTotals> {
	const totalsById = new Map<string, ServiceTotals>();
	for (const { services, priceCents } of visits) {
		const linePrices = services.map((line) => line.priceCents);
		const parts = allocateMoney(priceCents, linePrices, currency);
		services.forEach(({ serviceId, nameSnapshot, durationMin }, index) => {
			const totals = totalsById.get(serviceId) ?? {
				nameSnapshot,
				count: 0,
				revenueCents: 0,
				minutes: 0,
			};
			totals.count++;
			totals.revenueCents += parts[index] ?? 0;
			totals.minutes += durationMin;
			totalsById.set(serviceId, totals);
		});
	}
	return totalsById;
}

function listServiceFigures(book: Book, visits: readonly Appointment[]): ServiceFigures[] {
	const { currency } = book.owner;
	return Array.from(
		sumByService(visits, currency),
		([id, { nameSnapshot, count, revenueCents, minutes }]) => {
			const service = book.services.get(id);
			return {
				id,
				name: service?.name ?? nameSnapshot,
				isAddOn: service?.addOn === true,
				count,
				revenueCents,
				perHourCents: roundMoney((revenueCents * 60) / minutes, currency),
			};
		},
	);
}

function buildReport(book: Book, month: Month): Report {
	const tally = getMonthTally(book.appointments, month);
	const { start, end } = getMonthSpan(month);
	const visitsByClient = groupBy(tally.visits, ({ clientId }) => clientId);
	const newClientIds = findNewClientIds(book.appointments, visitsByClient.keys(), start);
	const clients = Array.from(visitsByClient, ([id, visits]) => ({
		id,
		count: visits.length,
		revenueCents: priceOfAll(visits),
		isNew: newClientIds.has(id),
	}));
	const weekdays = groupBy(tally.visits, (visit) => getWeekday(toLocalDate(visit.start)));
	const members = listMemberFigures(book, month);
	const totals = getMoneyTotals(book, { start, end });

	return {
		...tally,
		month,
		services: listServiceFigures(book, tally.visits).sort(byRevenue),
		clients: clients.sort(byRevenue),
		weekdays: [...weekdays]
			.map(([weekday, visits]) => ({
				weekday,
				count: visits.length,
				revenueCents: priceOfAll(visits),
			}))
			.sort(byCount),
		newClientCount: newClientIds.size,
		totals,
		tipsCents: totals.tipsCents,
		members,
		bookedShare: getBookedShare(members),
	};
}

const getReportCache = memoizeByReference((book: Book) =>
	memoizeByKey((month: Month) => buildReport(book, month)),
);

export function getMonthReport(book: Book, month: Month): Report {
	return getReportCache(book)(month);
}
