import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBookIsWhole, useIsDownloading } from "../../features/book/useBook";
import { EmptyState, Loading } from "../ui/EmptyState";

/** Holds back totals until every record that they add up is here. */
export function HydrationGate({ children }: { children: ReactNode }): ReactNode {
	const t = useText();
	const isFullyLoaded = useBookIsWhole();
	const isDownloading = useIsDownloading();
	if (isFullyLoaded) return children;
	return isDownloading ? (
		<EmptyState icon="cloud-download-outline" title={t("sync.totalsWait")} />
	) : (
		<Loading />
	);
}
