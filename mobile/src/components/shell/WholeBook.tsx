import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useDevice } from "../../context/DeviceContext";
import { useText } from "../../context/LocaleContext";
import { useBookIsWhole } from "../../features/book/useBook";
import { EmptyState, Loading } from "../ui/EmptyState";

/** Holds back totals until every record that they add up is here. */
export function WholeBook({ children }: { children: ReactNode }): ReactNode {
	const t = useText();
	const isWhole = useBookIsWhole();
	const isDownloading = useStore(useDevice().book, ({ download }) => download !== null);
	if (isWhole) return children;
	return isDownloading ? (
		<EmptyState icon="cloud-download-outline" title={t("sync.totalsWait")} />
	) : (
		<Loading />
	);
}
