import type { Planner } from "@halfmoon/domain/book/changes";
import { useDevice } from "../../context/DeviceContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { StorageError } from "../../services/storage/storageError";
import type { CommitOptions } from "../../services/sync/queueEdits";
import type { Outcome } from "../../store/device.types";

/** Awaits `pendingWrite`. On a `StorageError`, shows an alert and resolves to null. */
export function useStorageErrorAlert(): <Result>(
	pendingWrite: Promise<Result>,
) => Promise<Result | null> {
	const { explain } = usePrompts();
	const t = useText();
	return (pendingWrite) =>
		pendingWrite.catch(async (error: unknown) => {
			if (!(error instanceof StorageError)) throw error;
			await explain({ title: t("common.notSaved"), message: t("common.diskFull") });
			return null;
		});
}

export function useCommit(): <Refusal = never>(
	planner: Planner<Refusal>,
	options?: CommitOptions,
) => Promise<Outcome<Refusal> | null> {
	const device = useDevice();
	const alertOnStorageError = useStorageErrorAlert();
	return (planner, options) => alertOnStorageError(device.commit(planner, options));
}
