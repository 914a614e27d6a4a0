import { appointmentsOfClient } from "@halfmoon/domain/appointments/lookup";
import { planClientDeletion, upcomingOf } from "@halfmoon/domain/clients/clients";
import type { Client } from "@halfmoon/domain/records/client";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBook } from "../book/useBook";
import { useCommit } from "../editing/useCommit";

/** Confirms, then deletes `client` and their future appointments. Resolves to true if deleted. */
export function useDeleteClient(): (client: Client) => Promise<boolean> {
	const t = useText();
	const book = useBook();
	const commit = useCommit();
	const { confirm } = usePrompts();

	return async ({ id, name }) => {
		const upcomingCount = upcomingOf(book, id, new Date().toISOString()).length;
		const retainedCount = appointmentsOfClient(book.appointments, id).length - upcomingCount;
		const consequences = [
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
