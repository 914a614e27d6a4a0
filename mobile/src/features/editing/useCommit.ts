import type { Planner } from "@halfmoon/domain/book/changes";
import { useAppStore } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { StorageError } from "../../services/storage/storageError";
import type { CommitOptions } from "../../services/sync/queueEdits";
import type { Outcome } from "../../store/appStore.types";

/** Awaits `pendingWrite`. On a `StorageError`, shows an alert and resolves to null. */
export function useStorageErrorAlert(): <Result>(
	pendingWrite: Promise<Result>,
) => Promise<Result | null> {
	const { showDialog } = usePrompts();
	const t = useText();
	return (pendingWrite) =>
		pendingWrite.catch(async (error: unknown) => {
			if (!(error instanceof StorageError)) throw error;
			await showDialog({ title: t("common.notSaved"), message: t("common.diskFull") });
			return null;
		});
}

export function useCommit(): <PlanError = never>(
	planner: Planner<PlanError>,
	options?: CommitOptions,
) => Promise<Outcome<PlanError> | null> {
	const appStore = useAppStore();
	const alertOnStorageError = useStorageErrorAlert();
	return (planner, options) => alertOnStorageError(appStore.commit(planner, options));
}
