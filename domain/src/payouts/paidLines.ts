// Indexes the lines of all payouts by the UTC month of the visit that each one paid.

import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Shard, Table } from "../book/table";
import { toLocalDate } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { toMonthShardKey } from "../records/declaration";
import type { Payout, PayoutLine } from "../records/payout";
import { compareStrings } from "../text/order";

export interface PaidLine extends PayoutLine {
	payout: Payout;
}

export type PaidLines = readonly PaidLine[];

/** A visit that moves to another day or person gets another key, and leaves a difference under the old one. */
export function getItemKey(memberId: string, appointmentId: string, start: Instant): string {
	return `${memberId}/${appointmentId}/${toLocalDate(start)}`;
}

export function getLineKey({ payout, appointmentId, start }: PaidLine): string {
	return getItemKey(payout.memberId, appointmentId, start);
}

/** Equal for lines that record the same payment of a visit. */
export function getPaymentKey(line: PaidLine): string {
	return `${getLineKey(line)}/${line.sequence}`;
}

const groupShardLines = memoizeByReference((shard: Shard<Payout>) =>
	groupBy(
		[...shard.values()].flatMap((payout) => payout.lines.map((line) => ({ ...line, payout }))),
		({ start }) => toMonthShardKey(start),
	),
);

const concatLines = memoizeByReference((first: PaidLines) =>
	memoizeByReference((second: PaidLines): PaidLines => [...first, ...second]),
);

/** A month's array keeps its identity until a shard with lines for that month changes. */
export const indexPaidLines = memoizeByReference(
	(payouts: Table<Payout>): ReadonlyMap<string, PaidLines> => {
		const linesByMonth = new Map<string, PaidLines>();
		for (const [, shard] of payouts.listShards()) {
			for (const [month, lines] of groupShardLines(shard)) {
				const earlierLines = linesByMonth.get(month);
				linesByMonth.set(month, earlierLines ? concatLines(earlierLines)(lines) : lines);
			}
		}
		return linesByMonth;
	},
);

/** Where several devices recorded the same payment of a visit, keeps the earliest. */
export const deduplicateLines = memoizeByReference((lines: PaidLines): PaidLines => {
	const oldestFirst = [...lines].sort(
		({ payout: a }, { payout: b }) =>
			compareStrings(a.occurredAt, b.occurredAt) || compareStrings(a.id, b.id),
	);
	return [...groupBy(oldestFirst, getPaymentKey).values()].map(([line]) => line);
});

/** The lines of `payout` that no earlier payout duplicates. */
export function listCountedLines(payouts: Table<Payout>, payout: Payout): PaidLines {
	const months = new Set(payout.lines.map(({ start }) => toMonthShardKey(start)));
	return [...months]
		.flatMap((month) => deduplicateLines(indexPaidLines(payouts).get(month) ?? []))
		.filter((line) => line.payout.id === payout.id);
}
