import type { Planner } from "@halfmoon/domain/book/changes";
import { useAppStore } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { StorageError } from "../../services/storage/storageError";
import { BookClosedError, NotDownloadedError } from "../../services/sync/errors";
import type { CommitOptions, CommitOutcome } from "../../store/appStore.types";

/** Awaits `pendingWrite`. If it could not be stored, tells the owner why and resolves to null. */
export function useStorageErrorAlert(): <Result>(
	pendingWrite: Promise<Result>,
) => Promise<Result | null> {
	const { showDialog } = usePrompts();
	const t = useText();
	const describeError = (error: unknown): string => {
		if (error instanceof StorageError) return t("common.diskFull");
		if (error instanceof NotDownloadedError) return t("sync.notDownloaded");
		if (error instanceof BookClosedError) return t("sync.sessionEnded");
		throw error;
	};
	return (pendingWrite) =>
		pendingWrite.catch(async (error: unknown) => {
			await showDialog({ title: t("common.notSaved"), message: describeError(error) });
			return null;
		});
}

export function useCommit(): <PlanError = never>(
	planner: Planner<PlanError>,
	options?: CommitOptions,
) => Promise<CommitOutcome<PlanError> | null> {
	const appStore = useAppStore();
	const alertOnStorageError = useStorageErrorAlert();
	return (planner, options) => alertOnStorageError(appStore.commit(planner, options));
}
