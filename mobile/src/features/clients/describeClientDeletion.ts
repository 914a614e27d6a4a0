import { listClientAppointments } from "@halfmoon/domain/appointments/lookup";
import type { Book } from "@halfmoon/domain/book/book";
import { listClientUpcoming } from "@halfmoon/domain/clients/clients";
import { getAccount } from "@halfmoon/domain/payments/accounts";
import type { Locale } from "../../localization/locale";

/** What deleting the client does to her balance and her appointments. */
export function describeClientDeletion(
	{ t, format }: Pick<Locale, "t" | "format">,
	book: Book,
	clientId: string,
): string {
	const upcomingCount = listClientUpcoming(book, clientId, new Date().toISOString()).length;
	const retainedCount = listClientAppointments(book.appointments, clientId).length - upcomingCount;
	const { debtCents, creditCents, heldCents } = getAccount(book, clientId);
	const prepaidCents = creditCents + heldCents;
	const consequences = [
		debtCents > 0 && t("clients.deleteWithDebt", { amount: format.money(debtCents) }),
		prepaidCents > 0 && t("clients.deleteWithCredit", { amount: format.money(prepaidCents) }),
		upcomingCount > 0 && t("clients.deleteUpcoming", { count: upcomingCount }),
		retainedCount > 0 && t("clients.deleteKeepsPast"),
	];
	return consequences.filter(Boolean).join(" ");
}
