import type { Book } from "@halfmoon/domain/book/book";
import { getAccount } from "@halfmoon/domain/payments/accounts";
import type { Locale } from "../../localization/locale";

type Wording = Pick<Locale, "t" | "format">;

/** "Owes $55.00" if `balanceCents` is negative, "$60.00 credit" if positive, and null if zero. */
export function describeBalance(balanceCents: number, { t, format }: Wording): string | null {
	if (balanceCents === 0) return null;
	const amount = format.money(Math.abs(balanceCents));
	return t(balanceCents < 0 ? "payments.owes" : "payments.credit", { amount });
}

/** The client's credit or debt, without held deposits. */
export function describeAccount(book: Book, clientId: string, wording: Wording): string {
	const { creditCents, debtCents } = getAccount(book, clientId);
	return describeBalance(creditCents - debtCents, wording) ?? wording.t("payments.settled");
}
