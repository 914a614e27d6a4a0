import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { isCompleted } from "@halfmoon/domain/appointments/lookup";
import type { Book } from "@halfmoon/domain/book/book";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { getCommissionBasisPoints } from "@halfmoon/domain/finance/commission";
import { WHOLE_IN_BASIS_POINTS } from "@halfmoon/domain/finance/salonShare";
import { getPayCents, isUnsettled, type PayoutItem } from "@halfmoon/domain/payouts/payoutItems";
import { hasSameMember } from "@halfmoon/domain/records/teamMember";
import type { Formats, Locale } from "../../localization/locale";
import { getAssigneeName } from "../team/memberName";

export function formatBasisPoints(format: Formats, basisPoints: number): string {
	return format.percent(basisPoints / WHOLE_IN_BASIS_POINTS, 2);
}

function isChangedSincePaid(item: PayoutItem): boolean {
	return item.nextSequence > 0 && isUnsettled(item);
}

/** The visit's services, or what has become of it. */
export function describeWork({ t, format }: Locale, book: Book, item: PayoutItem): string {
	if (item.visit) return namesOfLines(item.visit.services);
	const appointment = book.appointments.get(item.appointmentId);
	if (!appointment) return t("payouts.removals.deleted");
	if (!isCompleted(appointment)) return t("payouts.removals.reopened");
	return hasSameMember(appointment, item)
		? t("payouts.removals.moved", { date: format.date(toLocalDate(appointment.start)) })
		: t("payouts.removals.handedOver", { name: getAssigneeName(t, book, appointment) });
}

/** Such as "40% of $60.00: $24.00 · Tip $10.00". */
export function describeEarnings(
	{ t, format }: Locale,
	book: Book,
	item: PayoutItem,
): string | null {
	const { visit, memberId, day, earned } = item;
	const tip =
		earned.tipCents > 0 ? t("payouts.tip", { amount: format.money(earned.tipCents) }) : null;
	if (!visit) return tip;
	const commission = t("payouts.commissionOf", {
		percent: formatBasisPoints(format, getCommissionBasisPoints(book, memberId, day)),
		price: format.money(visit.priceCents),
		amount: format.money(earned.commissionCents),
	});
	return tip ? `${commission} · ${tip}` : commission;
}

export function describeDifference({ t, format }: Locale, item: PayoutItem): string | null {
	if (!isChangedSincePaid(item)) return null;
	return t("payouts.difference", {
		paid: format.money(getPayCents(item.paid)),
		earned: format.money(getPayCents(item.earned)),
	});
}

/** What the item earned, or its signed difference if it has changed since it was paid. */
export function formatItemAmount({ format }: Locale, item: PayoutItem): string {
	if (!isChangedSincePaid(item)) return format.money(getPayCents(item.earned));
	return format.signedMoney(item.dueCents);
}
