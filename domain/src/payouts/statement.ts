import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import { ALL_SHARDS, type ShardRange, type Table } from "../book/table";
import { shiftDay, getDaysSpan, toLocalDate } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { sumOf } from "../money/sum";
import { toMonthShardKey } from "../records/declaration";
import type { Payout } from "../records/payout";
import { OWNER_MEMBER_ID, type TeamMember } from "../records/teamMember";
import { getMember, listMembers } from "../team/members";
import { compareStrings } from "../text/order";
import { listCountedLines } from "./paidLines";
import {
	getPayCents,
	isUnsettled,
	listMonthItems,
	sumPay,
	type Pay,
	type PayoutItem,
} from "./payoutItems";
import { includesDay, type DayRange } from "./payPeriod";

/** Older visits from before the book's first payout are taken to have been paid outside the app. */
const MIN_LOOKBACK_DAYS = 56;

/** `dueCents` equals `earned`, less `paidCents`, plus `carriedCents`. */
export interface PayoutStatement extends DayRange {
	member: TeamMember;
	/** The items dated within the range. */
	items: PayoutItem[];
	/** Differences on other days, which were marked paid before the change. */
	carriedItems: PayoutItem[];
	/** The items of both lists that marking the statement paid would settle. */
	unsettledItems: PayoutItem[];
	visitCount: number;
	revenueCents: number;
	earned: Pay;
	paidCents: number;
	carriedCents: number;
	dueCents: number;
	/** Earlier visits that were never marked paid, up to the day before the range. Not in `dueCents`. */
	earlierUnpaid: (DayRange & { dueCents: number }) | null;
	/** "changed" if anything unsettled had been marked paid. */
	status: "empty" | "unpaid" | "paid" | "changed";
}

/** One use of Mark as paid. It has several records if it has more lines than one can hold. */
export interface RecordedPayout extends DayRange {
	ids: string[];
	occurredAt: Instant;
	amountCents: number;
}

const indexPayoutsByMember = memoizeByReference((payouts: Table<Payout>) =>
	groupBy(
		[...payouts.all()].sort((a, b) => compareStrings(b.occurredAt + b.id, a.occurredAt + a.id)),
		({ memberId }) => memberId,
	),
);

/** Newest first. */
export function listMemberPayouts({ payouts }: Book, memberId: string): readonly Payout[] {
	return indexPayoutsByMember(payouts).get(memberId) ?? [];
}

function toShardRange({ firstDay, lastDay }: DayRange): ShardRange {
	const { start, end } = getDaysSpan(firstDay, lastDay);
	return { first: toMonthShardKey(start), last: toMonthShardKey(end) };
}

/** A payout does not cover the days of its range that were still to come. */
function wasMarkedPaid({ day, nextSequence }: PayoutItem, payouts: readonly Payout[]): boolean {
	return (
		nextSequence > 0 ||
		payouts.some((payout) => includesDay(payout, day) && day <= toLocalDate(payout.occurredAt))
	);
}

function getStatus(
	items: readonly PayoutItem[],
	payouts: readonly Payout[],
): PayoutStatement["status"] {
	const unsettledItems = items.filter(isUnsettled);
	if (unsettledItems.some((item) => wasMarkedPaid(item, payouts))) return "changed";
	if (unsettledItems.length > 0) return "unpaid";
	return items.some(({ nextSequence }) => nextSequence > 0) ? "paid" : "empty";
}

/** The days before `range` in which unpaid visits are looked for. */
function getLookbackRange({ payouts }: Book, range: DayRange): DayRange {
	let firstDay = shiftDay(range.firstDay, -MIN_LOOKBACK_DAYS);
	for (const payout of payouts.all()) {
		if (payout.firstDay < firstDay) firstDay = payout.firstDay;
	}
	return { firstDay, lastDay: shiftDay(range.firstDay, -1) };
}

function listUnsettledItems(book: Book, memberId: string, months: ShardRange): PayoutItem[] {
	return listMonthItems(book, months).flatMap(({ unsettled }) => unsettled.get(memberId) ?? []);
}

function findEarlierUnpaid(
	book: Book,
	memberId: string,
	range: DayRange,
): PayoutStatement["earlierUnpaid"] {
	const payouts = listMemberPayouts(book, memberId);
	const lookback = getLookbackRange(book, range);
	const items = listUnsettledItems(book, memberId, toShardRange(lookback)).filter(
		(item) => includesDay(lookback, item.day) && !wasMarkedPaid(item, payouts),
	);
	if (!items[0]) return null;
	const dueCents = sumOf(items, (item) => item.dueCents);
	return { firstDay: items[0].day, lastDay: lookback.lastDay, dueCents };
}

/** Reads every month once the member has a payout. */
export function getPayoutStatement(book: Book, memberId: string, range: DayRange): PayoutStatement {
	const payouts = listMemberPayouts(book, memberId);
	const items = listMonthItems(book, toShardRange(range))
		.flatMap(({ all }) => all.get(memberId) ?? [])
		.filter(
			(item) =>
				includesDay(range, item.day) && (item.visit || item.keptTipCents > 0 || isUnsettled(item)),
		);
	const carriedItems = (
		payouts.length > 0 ? listUnsettledItems(book, memberId, ALL_SHARDS) : []
	).filter((item) => !includesDay(range, item.day) && wasMarkedPaid(item, payouts));
	const allItems = [...items, ...carriedItems];
	const visits = items.flatMap(({ visit }) => visit ?? []);

	return {
		firstDay: range.firstDay,
		lastDay: range.lastDay,
		member: getMember(book, memberId),
		items,
		carriedItems,
		unsettledItems: allItems.filter(isUnsettled),
		visitCount: visits.length,
		revenueCents: sumOf(visits, ({ priceCents }) => priceCents),
		earned: sumPay(items.map(({ earned }) => earned)),
		paidCents: sumOf(items, ({ paid }) => getPayCents(paid)),
		carriedCents: sumOf(carriedItems, ({ dueCents }) => dueCents),
		dueCents: sumOf(allItems, ({ dueCents }) => dueCents),
		earlierUnpaid: findEarlierUnpaid(book, memberId, range),
		status: getStatus(allItems, payouts),
	};
}

/** The statements of everyone but the owner. An archived or deleted member's is omitted if it has nothing to show. */
export function listPayoutStatements(book: Book, range: DayRange): PayoutStatement[] {
	const months = toShardRange({ ...getLookbackRange(book, range), lastDay: range.lastDay });
	const memberIds = new Set([
		...listMembers(book).map(({ id }) => id),
		...listMonthItems(book, months).flatMap(({ all }) => [...all.keys()]),
		...indexPayoutsByMember(book.payouts).keys(),
	]);
	memberIds.delete(OWNER_MEMBER_ID);
	return [...memberIds]
		.map((memberId) => getPayoutStatement(book, memberId, range))
		.filter(
			({ member, status, earlierUnpaid }) =>
				!member.archived || status !== "empty" || earlierUnpaid,
		);
}

/** The member's payouts that overlap `range`, newest first, without those that only repeat another. */
export function listRecordedPayouts(
	book: Book,
	memberId: string,
	range: DayRange,
): RecordedPayout[] {
	const overlapping = listMemberPayouts(book, memberId).filter(
		({ firstDay, lastDay }) => firstDay <= range.lastDay && range.firstDay <= lastDay,
	);
	const groups = groupBy(
		overlapping,
		({ occurredAt, firstDay, lastDay }) => occurredAt + firstDay + lastDay,
	);
	return [...groups.values()].flatMap((records) => {
		const countedLines = records.flatMap((payout) => listCountedLines(book.payouts, payout));
		if (countedLines.length === 0) return [];
		const [{ firstDay, lastDay, occurredAt }] = records;
		const ids = records.map(({ id }) => id);
		return { ids, firstDay, lastDay, occurredAt, amountCents: sumOf(countedLines, getPayCents) };
	});
}
