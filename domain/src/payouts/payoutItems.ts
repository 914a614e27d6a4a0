import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { ShardRange } from "../book/table";
import { toLocalDate, type Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { getCommissionCents, type CommissionSource } from "../finance/commission";
import { sumOf } from "../money/sum";
import { listMonthKeptTips } from "../payments/keptTips";
import { EMPTY_MONTH, indexMonthRecords, type MonthRecords } from "../payments/monthRecords";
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
	/** Null if it has been deleted, reopened, moved to another day or handed over. */
	visit: Appointment | null;
	/** The tip that stayed in the till when the visit was reopened or deleted. */
	keptTipCents: number;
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

const NO_WORK = { visit: null, keptTipCents: 0 };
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
	const { memberId, appointmentId, clientId, start, visit, keptTipCents } = subject;
	const earned = {
		commissionCents: visit ? getCommissionCents(source, visit) : 0,
		tipCents: (visit?.tipCents ?? 0) + keptTipCents,
	};
	const paid = sumPay(lines);
	return {
		memberId,
		appointmentId,
		clientId,
		start,
		visit,
		keptTipCents,
		day: toLocalDate(start),
		earned,
		paid,
		dueCents: getPayCents(earned) - getPayCents(paid),
		nextSequence: Math.max(0, ...lines.map(({ sequence }) => sequence + 1)),
	};
}

/** The visits and kept tips of `month`, by item key. */
function indexSubjects(month: MonthRecords): Map<string, ItemSubject> {
	const subjects = new Map<string, ItemSubject>();
	for (const visit of [...month.appointments.values()].filter(isCompleted)) {
		const { id: appointmentId, clientId, start } = visit;
		const memberId = getMemberId(visit);
		const key = getItemKey(memberId, appointmentId, start);
		subjects.set(key, { memberId, appointmentId, clientId, start, visit, keptTipCents: 0 });
	}
	for (const tip of listMonthKeptTips(month)) {
		const { clientId, occurredAt: start } = tip;
		const appointmentId = tip.appointmentId ?? tip.id;
		const memberId = getMemberId(tip);
		const key = getItemKey(memberId, appointmentId, start);
		const subject = subjects.get(key) ?? { memberId, appointmentId, clientId, start, ...NO_WORK };
		subjects.set(key, { ...subject, keptTipCents: subject.keptTipCents + tip.amountCents });
	}
	return subjects;
}

function buildMonthItems(
	source: CommissionSource,
	month: MonthRecords,
	paidLines: PaidLines,
): MonthItems {
	const linesByKey = groupBy(deduplicateLines(paidLines), getLineKey);
	const subjects = indexSubjects(month);
	for (const [key, [{ payout, appointmentId, clientId, start }]] of linesByKey) {
		if (!subjects.has(key))
			subjects.set(key, { memberId: payout.memberId, appointmentId, clientId, start, ...NO_WORK });
	}

	const items = Array.from(subjects, ([key, subject]) =>
		buildItem(source, subject, linesByKey.get(key) ?? NO_LINES),
	);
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
		memoizeByReference((month: MonthRecords) =>
			memoizeByReference((paidLines: PaidLines) =>
				buildMonthItems({ owner, commissionRates }, month, paidLines),
			),
		),
	),
);

/** The months within `range` that have a record or a paid line, oldest first. */
export function listMonthItems(book: Book, range: ShardRange): MonthItems[] {
	const getMonthItems = getMonthItemsCache(book.owner)(book.commissionRates);
	const recordsByMonth = indexMonthRecords(book, range);
	const linesByMonth = indexPaidLines(book.payouts);
	return [...new Set([...recordsByMonth.keys(), ...linesByMonth.keys()])]
		.filter((month) => range.first <= month && month <= range.last)
		.sort()
		.map((month) =>
			getMonthItems(recordsByMonth.get(month) ?? EMPTY_MONTH)(linesByMonth.get(month) ?? NO_LINES),
		);
}
