import { appointmentsOfClient } from "@halfmoon/domain/appointments/lookup";
import { planClientDeletion, upcomingOf } from "@halfmoon/domain/clients/clients";
import { getAccount } from "@halfmoon/domain/payments/accounts";
import type { Client } from "@halfmoon/domain/records/client";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBook } from "../book/useBook";
import { useCommit } from "../editing/useCommit";

/** Confirms, then deletes `client` and their future appointments. Resolves to true if deleted. */
export function useDeleteClient(): (client: Client) => Promise<boolean> {
	const { t, format } = useLocale();
	const book = useBook();
	const commit = useCommit();
	const { confirm } = usePrompts();

	return async ({ id, name }) => {
		const upcomingCount = upcomingOf(book, id, new Date().toISOString()).length;
		const retainedCount = appointmentsOfClient(book.appointments, id).length - upcomingCount;
		const { debtCents, creditCents, heldCents } = getAccount(book, id);
		const prepaidCents = creditCents + heldCents;
		const consequences = [
			debtCents > 0 && t("clients.deleteWithDebt", { amount: format.money(debtCents) }),
			prepaidCents > 0 && t("clients.deleteWithCredit", { amount: format.money(prepaidCents) }),
			upcomingCount > 0 && t("clients.deleteUpcoming", { count: upcomingCount }),
			retainedCount > 0 && t("clients.deleteKeepsPast"),
		];
		const isConfirmed = await confirm({
			title: t("common.deleteNamed", { name }),
			message: consequences.filter(Boolean).join(" "),
			label: t("common.delete"),
			destructive: true,
		});
		if (!isConfirmed) return false;

		const outcome = await commit((currentBook, { now }) =>
			planClientDeletion(currentBook, id, now),
		);
		return outcome !== null;
	};
}
