import type { Planner } from "@halfmoon/domain/book/changes";
import { useCallback } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { StorageError } from "../../services/storage/storageError";
import type { CommitOptions, Outcome } from "../../store/device.types";

/** Resolves to null, once the owner has been told, when the disk refuses the edit. */
export type Commit = <Refusal = never>(
	planner: Planner<Refusal>,
	options?: CommitOptions,
) => Promise<Outcome<Refusal> | null>;

export function useCommit(): Commit {
	const device = useDevice();
	const { explain } = usePrompts();
	const t = useText();
	return useCallback<Commit>(
		async (planner, options) => {
			try {
				return await device.commit(planner, options);
			} catch (error) {
				if (!(error instanceof StorageError)) throw error;
				await explain({ title: t("common.notSaved"), message: t("common.diskFull") });
				return null;
			}
		},
		[device, explain, t],
	);
}
