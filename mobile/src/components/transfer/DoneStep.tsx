import { searchClients } from "@halfmoon/domain/clients/search";
import { useEffect, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { formatCount } from "../../features/transfer/formatCount";
import type { ProgressStore } from "../../features/transfer/useTaskRunner";
import { ResultStep } from "./ResultStep";

/** Lets the result paint first. */
const INDEX_DELAY_MS = 200;

interface DoneStepProps {
	addedCount: number;
	progressStore: ProgressStore;
}

export function DoneStep({ addedCount, progressStore }: DoneStepProps): ReactNode {
	const locale = useLocale();
	const clients = useBookPart("clients");
	// Builds the cached search index now, so that returning to the Clients tab does not have to.
	useEffect(() => {
		const timer = setTimeout(() => searchClients(clients, ""), INDEX_DELAY_MS);
		return () => clearTimeout(timer);
	}, [clients]);

	return (
		<ResultStep
			title={formatCount(locale, "transfer.added", addedCount)}
			hint={locale.t("transfer.addedHint")}
			progressStore={progressStore}
		/>
	);
}
