import { useStore } from "zustand";
import { useAppStore } from "../../context/AppStoreContext";
import type { RejectedEdit } from "../../services/sync/queueEntry";

export function useRejectedEdits(): readonly RejectedEdit[] {
	return useStore(useAppStore().sync, ({ refused }) => refused);
}

export function useRejectedEdit(id: string): RejectedEdit | undefined {
	return useRejectedEdits().find((edit) => edit.id === id);
}

/** The number of refused and overwritten edits. */
export function useReviewCount(): number {
	return useStore(useAppStore().sync, ({ refused, lost }) => refused.length + lost.length);
}
