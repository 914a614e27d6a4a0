import type { Book } from "@halfmoon/domain/book/book";
import { sumAmounts } from "@halfmoon/domain/money/sum";
import type { Bill } from "@halfmoon/domain/payments/bill";
import { getDepositCents } from "@halfmoon/domain/payments/deposits";
import type { Appointment, PaymentMethod } from "@halfmoon/domain/records/appointment";
import type { Formats, Locale } from "../../localization/locale";
import type { Translator } from "../../localization/translator";

/** Divides what `bill` takes from the account into the visit's deposit and other credit. */
export function splitAccountPart(
	book: Book,
	visit: Appointment,
	{ accountCents }: Bill,
): { depositCents: number; creditCents: number } {
	const depositCents = Math.min(accountCents, getDepositCents(book, visit));
	return { depositCents, creditCents: accountCents - depositCents };
}

export function formatDeduction(format: Formats, cents: number): string {
	return `−${format.money(cents)}`;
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
	bill: Bill,
): { amount: string; detail: string } {
	const { received, unpaidCents, tipCents, tipMethod } = bill;
	const payments =
		tipCents > 0 ? [...received, { method: tipMethod, amountCents: tipCents }] : received;
	if (payments.length === 0 && unpaidCents > 0)
		return { amount: format.money(unpaidCents), detail: t("checkout.footer.later") };

	const details = [
		describeMethods(
			t,
			payments.map(({ method }) => method),
		),
		tipCents > 0 && t("checkout.footer.withTip"),
		unpaidCents > 0 && t("checkout.footer.restLater", { amount: format.money(unpaidCents) }),
	];
	return { amount: format.money(sumAmounts(payments)), detail: details.filter(Boolean).join(", ") };
}
