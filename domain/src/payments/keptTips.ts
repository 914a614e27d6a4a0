import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import type { Interval } from "../calendar/interval";
import { sumAmounts } from "../money/sum";
import type { AccountEntry } from "../records/accountEntry";
import { toMonthShardKey } from "../records/declaration";
import { getMemberId } from "../records/teamMember";
import { isVisitEntry } from "./bill";
import { listMonthRecords, type MonthRecords } from "./monthRecords";

/** The tips kept from reopened or deleted visits, without those that a visit holds again. */
export function listMonthKeptTips({ entries, appointments }: MonthRecords): AccountEntry[] {
	return [...entries.values()].filter((entry) => {
		if (entry.type !== "tip") return false;
		const visit = entry.appointmentId ? appointments.get(entry.appointmentId) : undefined;
		return !visit || !isCompleted(visit) || !isVisitEntry(entry, visit);
	});
}

export function listKeptTips(book: Book, { start, end }: Interval): AccountEntry[] {
	return listMonthRecords(book, { first: toMonthShardKey(start), last: toMonthShardKey(end) })
		.flatMap(listMonthKeptTips)
		.filter(({ occurredAt }) => start <= occurredAt && occurredAt < end);
}

export function sumMemberTips(tips: readonly AccountEntry[], memberId: string): number {
	return sumAmounts(tips.filter((tip) => getMemberId(tip) === memberId));
}
