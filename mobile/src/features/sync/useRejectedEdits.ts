import { countConflictGroups } from "@halfmoon/domain/conflicts/conflictGroups";
import { useStore } from "zustand";
import { useAppStore } from "../../context/AppStoreContext";
import type { RejectedEdit } from "../../store/appStore.types";

export function useRejectedEdits(): readonly RejectedEdit[] {
	return useStore(useAppStore().sync, ({ rejected }) => rejected);
}

export function useRejectedEdit(id: string): RejectedEdit | undefined {
	return useRejectedEdits().find(({ recordIds }) => recordIds.includes(id));
}

/** The number of conflicts, rejected edits and notices that await the owner on the Sync screen. */
export function useReviewCount(): number {
	const appStore = useAppStore();
	const conflictCount = useStore(appStore.book, ({ book }) =>
		book ? countConflictGroups(book.conflicts) : 0,
	);
	const errorCount = useStore(
		appStore.sync,
		({ rejected, hasLostEdits }) => rejected.length + Number(hasLostEdits),
	);
	return conflictCount + errorCount;
}
