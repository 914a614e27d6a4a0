import { searchClients } from "@halfmoon/domain/clients/search";
import { useEffect, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { formatCount } from "../../features/transfer/formatCount";
import type { ProgressStore } from "../../features/transfer/useTaskRunner";
import { ResultStep } from "./ResultStep";

interface DoneStepProps {
	addedCount: number;
	progressStore: ProgressStore;
}

export function DoneStep({ addedCount, progressStore }: DoneStepProps): ReactNode {
	const locale = useLocale();
	const { clients } = useBook();
	// Builds the cached search index now, so that returning to the Clients tab does not have to.
	useEffect(() => void searchClients(clients, ""), [clients]);

	return (
		<ResultStep
			title={formatCount(locale, "transfer.added", addedCount)}
			hint={locale.t("transfer.addedHint")}
			progressStore={progressStore}
		/>
	);
}
