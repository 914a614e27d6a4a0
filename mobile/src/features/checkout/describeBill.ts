import type { Book } from "@halfmoon/domain/book/book";
import { sumAmounts, sumOf } from "@halfmoon/domain/money/sum";
import { getBill } from "@halfmoon/domain/payments/bill";
import { getDepositCents } from "@halfmoon/domain/payments/deposits";
import type { JointBill } from "@halfmoon/domain/payments/jointBill";
import { getOwedCents, type LaterSettlement } from "@halfmoon/domain/payments/laterSettlement";
import type { Appointment, PaymentMethod } from "@halfmoon/domain/records/appointment";
import type { Locale } from "../../localization/locale";
import type { Translator } from "../../localization/translator";

/** Divides what `visits` take from the account into their deposits and other credit. */
export function splitAccountPart(
	book: Book,
	visits: readonly Appointment[],
): { depositCents: number; creditCents: number } {
	const getAccountCents = (visit: Appointment): number => getBill(book, visit).accountCents;
	const depositCents = sumOf(visits, (visit) =>
		Math.min(getAccountCents(visit), getDepositCents(book, visit)),
	);
	return { depositCents, creditCents: sumOf(visits, getAccountCents) - depositCents };
}

function describeMethods(t: Translator, methods: readonly (PaymentMethod | null)[]): string {
	const [method, ...otherMethods] = new Set(methods);
	if (method === undefined) return t("checkout.footer.leftToPay");
	if (method === null || otherMethods.includes(null)) return t("checkout.footer.toPay");
	return t(otherMethods.length > 0 ? "checkout.footer.split" : `checkout.footer.by.${method}`);
}

/** What the client hands over now, such as "$58.00" and "by card, with tip". */
export function describePayment(
	{ t, format }: Locale,
	bill: JointBill,
	settlement: LaterSettlement,
): { amount: string; detail: string } {
	const { received, unpaidCents, tips } = bill;
	const payments = [...received, ...tips];
	const owedCents = getOwedCents(bill, settlement);
	const amount = format.money(owedCents);
	const isReduced = owedCents < unpaidCents;
	if (payments.length === 0 && owedCents > 0)
		return { amount, detail: t(isReduced ? "checkout.footer.owed" : "checkout.footer.later") };

	const details = [
		describeMethods(
			t,
			payments.map(({ method }) => method),
		),
		tips.length > 0 && t("checkout.footer.withTip"),
		owedCents > 0 && t(isReduced ? "checkout.stillOwed" : "checkout.footer.restLater", { amount }),
	];
	return { amount: format.money(sumAmounts(payments)), detail: details.filter(Boolean).join(", ") };
}
