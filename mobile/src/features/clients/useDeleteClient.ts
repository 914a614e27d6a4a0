import { planClientDeletion } from "@halfmoon/domain/clients/clients";
import type { Client } from "@halfmoon/domain/records/client";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBookReader } from "../book/useBook";
import { useCommit } from "../editing/useCommit";
import { describeClientDeletion } from "./describeClientDeletion";

/** Confirms, then deletes `client` and their future appointments. Resolves to true if deleted. */
export function useDeleteClient(): (client: Client) => Promise<boolean> {
	const { t, format } = useLocale();
	const readBook = useBookReader();
	const commit = useCommit();
	const { confirm } = usePrompts();

	return async ({ id, name }) => {
		const isConfirmed = await confirm({
			title: t("common.deleteNamed", { name }),
			message: describeClientDeletion({ t, format }, readBook(), id),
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
