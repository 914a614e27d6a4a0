import { useStore } from "zustand";
import { useAppStore } from "../../context/AppStoreContext";
import type { RejectedEdit } from "../../store/appStore.types";

export function useRejectedEdits(): readonly RejectedEdit[] {
	return useStore(useAppStore().sync, ({ rejected }) => rejected);
}

export function useRejectedEdit(id: string): RejectedEdit | undefined {
	return useRejectedEdits().find((edit) => edit.id === id);
}

/** The number of refused and overwritten edits. */
export function useReviewCount(): number {
	return useStore(useAppStore().sync, ({ rejected }) => rejected.length);
}
