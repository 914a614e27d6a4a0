import type { Book } from "../book/book";
import { createRemoveChange, type Change, type EditContext, type Plan } from "../book/changes";
import { planEdit } from "../book/edit";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Table } from "../book/table";
import { toLocalDate, type Day } from "../calendar/days";
import { roundMoney } from "../money/rounding";
import { sumOf } from "../money/sum";
import type { ParsedNumber } from "../money/typedNumbers";
import type { Appointment } from "../records/appointment";
import type { CommissionRate } from "../records/commissionRate";
import type { FieldErrors } from "../records/problems";
import { getMemberId } from "../records/teamMember";
import { compareStrings } from "../text/order";
import { WHOLE_IN_BASIS_POINTS } from "./salonShare";

export type CommissionSource = Pick<Book, "owner" | "commissionRates">;

function getPrecedence({ firstDay, updatedAt, id }: CommissionRate): string {
	return firstDay + updatedAt + id;
}

const indexRatesByMember = memoizeByReference((rates: Table<CommissionRate>) =>
	groupBy(
		[...rates.all()].sort((a, b) => compareStrings(getPrecedence(b), getPrecedence(a))),
		({ memberId }) => memberId,
	),
);

function listStoredRates(book: CommissionSource, memberId: string): readonly CommissionRate[] {
	return indexRatesByMember(book.commissionRates).get(memberId) ?? [];
}

/** Newest first. Where two devices set a rate for one day, the later edit holds. */
export function listCommissionRates(book: CommissionSource, memberId: string): CommissionRate[] {
	const ratesByDay = groupBy(listStoredRates(book, memberId), ({ firstDay }) => firstDay);
	return [...ratesByDay.values()].map(([rate]) => rate);
}

/** Zero before the member's first rate. */
export function getCommissionBasisPoints(
	book: CommissionSource,
	memberId: string,
	day: Day,
): number {
	return listStoredRates(book, memberId).find(({ firstDay }) => firstDay <= day)?.basisPoints ?? 0;
}

/** Rounded for each visit, so that periods add up however they are divided. */
export function getCommissionCents(book: CommissionSource, visit: Appointment): number {
	if (book.commissionRates.size === 0) return 0;
	const basisPoints = getCommissionBasisPoints(book, getMemberId(visit), toLocalDate(visit.start));
	return roundMoney((visit.priceCents * basisPoints) / WHOLE_IN_BASIS_POINTS, book.owner.currency);
}

export function sumCommission(book: CommissionSource, visits: readonly Appointment[]): number {
	return sumOf(visits, (visit) => getCommissionCents(book, visit));
}

export interface CommissionRequest {
	memberId: string;
	firstDay: Day;
	/** Null for no commission. */
	basisPoints: ParsedNumber;
}

/** Sets the rate from `firstDay` until the member's next recorded rate. */
export function planCommissionRate(
	book: Book,
	context: EditContext,
	{ memberId, firstDay, basisPoints }: CommissionRequest,
): Plan<FieldErrors> {
	if ((basisPoints ?? 0) === getCommissionBasisPoints(book, memberId, firstDay)) return [];
	return planEdit(book, context, {
		kind: "commissionRates",
		originalRecord: listStoredRates(book, memberId).find((rate) => rate.firstDay === firstDay),
		fields: { memberId, firstDay, basisPoints: basisPoints ?? 0 },
	});
}

/** Also deletes another device's rate for `firstDay`, which would otherwise take effect. */
export function planCommissionRateDeletion(
	book: Book,
	{ memberId, firstDay }: CommissionRate,
): Change[] {
	return listStoredRates(book, memberId)
		.filter((rate) => rate.firstDay === firstDay)
		.map(({ id }) => createRemoveChange("commissionRates", id));
}
