import { useStore } from "zustand";
import { useDevice } from "../../context/DeviceContext";
import type { RefusedEdit } from "../../services/sync/queueEntry";

export function useRefusedEdits(): readonly RefusedEdit[] {
	return useStore(useDevice().sync, ({ refused }) => refused);
}

export function useRefusedEdit(id: string): RefusedEdit | undefined {
	return useRefusedEdits().find((edit) => edit.id === id);
}

/** The number of refused and overwritten edits. */
export function useReviewCount(): number {
	return useStore(useDevice().sync, ({ refused, lost }) => refused.length + lost.length);
}
