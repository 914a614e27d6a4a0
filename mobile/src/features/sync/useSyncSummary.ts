import { useStore } from "zustand";
import { useAppStore } from "../../context/AppStoreContext";
import { useLocale } from "../../context/LocaleContext";
import { useReviewCount } from "./useRejectedEdits";

/** Status lines: the last sync time, the queue length and any edits to review. */
export function useSyncSummary(): string[] {
	const { t, format } = useLocale();
	const { sync } = useAppStore();
	const when = useStore(sync, ({ lastSyncAt }) => lastSyncAt && format.dayAndTime(lastSyncAt));
	const count = useStore(sync, ({ waitingCount }) => waitingCount);
	const reviewCount = useReviewCount();
	return [
		when ? t("sync.lastSync", { when }) : t("sync.never"),
		count > 0 ? t("sync.waiting", { count }) : t("sync.upToDate"),
		...(reviewCount > 0 ? [t("sync.toReview", { count: reviewCount })] : []),
	];
}
