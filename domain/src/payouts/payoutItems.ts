import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Shard, ShardRange } from "../book/table";
import { toLocalDate, type Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { getCommissionCents, type CommissionSource } from "../finance/commission";
import { sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";
import { getMemberId } from "../records/teamMember";
import { compareStrings } from "../text/order";
import {
	deduplicateLines,
	getItemKey,
	getLineKey,
	indexPaidLines,
	type PaidLines,
} from "./paidLines";

export interface Pay {
	commissionCents: number;
	tipCents: number;
}

interface ItemSubject {
	memberId: string;
	appointmentId: string;
	clientId: string;
	start: Instant;
	/** Null if it was paid, and then deleted, reopened, moved to another day or handed over. */
	visit: Appointment | null;
}

/** What one member has earned from one visit, beside what she was paid for it. */
export interface PayoutItem extends ItemSubject {
	day: Day;
	earned: Pay;
	paid: Pay;
	/** Negative if she was overpaid. */
	dueCents: number;
	/** The `sequence` of the item's next payout line. Zero if it was never paid. */
	nextSequence: number;
}

/** The items of one UTC month by member id, in order of start. */
interface MonthItems {
	all: ReadonlyMap<string, PayoutItem[]>;
	unsettled: ReadonlyMap<string, PayoutItem[]>;
}

const NO_APPOINTMENTS: Shard<Appointment> = new Map();
const NO_LINES: PaidLines = [];

export function sumPay(parts: readonly Pay[]): Pay {
	return {
		commissionCents: sumOf(parts, (part) => part.commissionCents),
		tipCents: sumOf(parts, (part) => part.tipCents),
	};
}

export function getPayCents({ commissionCents, tipCents }: Pay): number {
	return commissionCents + tipCents;
}

export function isUnsettled({ earned, paid }: PayoutItem): boolean {
	return earned.commissionCents !== paid.commissionCents || earned.tipCents !== paid.tipCents;
}

function buildItem(source: CommissionSource, subject: ItemSubject, lines: PaidLines): PayoutItem {
	const { visit, start } = subject;
	const earned = {
		commissionCents: visit ? getCommissionCents(source, visit) : 0,
		tipCents: visit?.tipCents ?? 0,
	};
	const paid = sumPay(lines);
	return {
		...subject,
		day: toLocalDate(start),
		earned,
		paid,
		dueCents: getPayCents(earned) - getPayCents(paid),
		nextSequence: Math.max(0, ...lines.map(({ sequence }) => sequence + 1)),
	};
}

function buildMonthItems(
	source: CommissionSource,
	appointments: Shard<Appointment>,
	paidLines: PaidLines,
): MonthItems {
	const unmatchedLines = groupBy(deduplicateLines(paidLines), getLineKey);
	const items: PayoutItem[] = [];
	for (const visit of [...appointments.values()].filter(isCompleted)) {
		const { id: appointmentId, clientId, start } = visit;
		const memberId = getMemberId(visit);
		const key = getItemKey(memberId, appointmentId, start);
		const subject = { memberId, appointmentId, clientId, start, visit };
		items.push(buildItem(source, subject, unmatchedLines.get(key) ?? NO_LINES));
		unmatchedLines.delete(key);
	}
	for (const lines of unmatchedLines.values()) {
		const [{ payout, appointmentId, clientId, start }] = lines;
		const subject = { memberId: payout.memberId, appointmentId, clientId, start, visit: null };
		items.push(buildItem(source, subject, lines));
	}

	items.sort(
		(a, b) => compareStrings(a.start, b.start) || compareStrings(a.appointmentId, b.appointmentId),
	);
	return {
		all: groupBy(items, getMemberId),
		unsettled: groupBy(items.filter(isUnsettled), getMemberId),
	};
}

const getMonthItemsCache = memoizeByReference((owner: Book["owner"]) =>
	memoizeByReference((commissionRates: Book["commissionRates"]) =>
		memoizeByReference((appointments: Shard<Appointment>) =>
			memoizeByReference((paidLines: PaidLines) =>
				buildMonthItems({ owner, commissionRates }, appointments, paidLines),
			),
		),
	),
);

/** The months within `range` that have an appointment or a paid line, oldest first. */
export function listMonthItems(book: Book, range: ShardRange): MonthItems[] {
	const getMonthItems = getMonthItemsCache(book.owner)(book.commissionRates);
	const shards = new Map(book.appointments.listShards(range));
	const linesByMonth = indexPaidLines(book.payouts);
	return [...new Set([...shards.keys(), ...linesByMonth.keys()])]
		.filter((month) => range.first <= month && month <= range.last)
		.sort()
		.map((month) =>
			getMonthItems(shards.get(month) ?? NO_APPOINTMENTS)(linesByMonth.get(month) ?? NO_LINES),
		);
}
