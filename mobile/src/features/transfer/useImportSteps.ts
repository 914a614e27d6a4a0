import "./textDecoderPolyfill";
import type { Planner } from "@halfmoon/domain/book/changes";
import { ImportFileError } from "@halfmoon/domain/csv/fileError";
import type { IncrementalTask } from "@halfmoon/domain/csv/incrementalTask";
import { assertFileSize } from "@halfmoon/domain/csv/readSheet";
import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { usePlatform } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBookNavigation } from "../../navigation/routes";
import { systemClock, waitForDelay } from "../../services/clock";
import type { CommitOutcome } from "../../store/appStore.types";
import { useCommit } from "../editing/useCommit";
import { createProgressReporter, useTaskRunner, type ProgressStore } from "./useTaskRunner";

interface PickedContents<Contents> {
	fileName: string;
	contents: Contents;
}

interface ImportSteps<Step> {
	step: Step;
	progressStore: ProgressStore;
	showStep(step: Step): void;
	showFailure(message: string): Promise<null>;
	/** Resolves to null if the task is cancelled, or rejects the file, which the user is then told. */
	runTask<Result>(label: string, task: IncrementalTask<Result>): Promise<Result | null>;
	/** Resolves to null if the user cancels or the file is rejected. */
	pickFile<Contents>(
		readFile: (bytes: Uint8Array) => IncrementalTask<Contents>,
	): Promise<PickedContents<Contents> | null>;
	commitInBulk<PlanError = never>(
		label: string,
		planner: Planner<PlanError>,
	): Promise<CommitOutcome<PlanError> | null>;
}

/** What the import screens share. Back goes to a step's `previousStep`, or else closes the screen. */
export function useImportSteps<Step extends { previousStep?: Step }>(
	firstStep: Step,
): ImportSteps<Step> {
	const t = useText();
	const navigation = useBookNavigation();
	const { filePicker } = usePlatform();
	const { showDialog } = usePrompts();
	const commit = useCommit();
	const taskRunner = useTaskRunner();
	const { progressStore } = taskRunner;
	const [step, setStep] = useState(firstStep);
	const isSaving = useRef(false);

	function showStep(nextStep: Step): void {
		taskRunner.cancelTask();
		setStep(nextStep);
	}

	usePreventRemove(step.previousStep !== undefined, ({ data: { action } }) => {
		// Done dispatches POP_TO_TOP. Any other removal comes from a Back button or gesture.
		if (action.type === "POP_TO_TOP") navigation.dispatch(action);
		else if (step.previousStep && !isSaving.current) showStep(step.previousStep);
	});

	async function showFailure(message: string): Promise<null> {
		await showDialog({ title: t("transfer.notImported"), message });
		return null;
	}

	function showFileError(error: unknown): Promise<null> {
		return showFailure(
			error instanceof ImportFileError
				? t(`transfer.fileErrors.${error.code}`, { rowNumber: error.rowNumber ?? "" })
				: t("transfer.fileErrors.unreadable"),
		);
	}

	return {
		step,
		progressStore,
		showStep,
		showFailure,
		runTask: (label, task) =>
			taskRunner.runTask(label, task).catch((error: unknown) => {
				if (error instanceof ImportFileError) return showFileError(error);
				throw error;
			}),
		async pickFile(readFile) {
			try {
				const file = await filePicker.pick();
				if (!file) return null;
				assertFileSize(file.size);
				const contents = await taskRunner.runTask(
					t("transfer.progress.reading"),
					readFile(await file.readBytes()),
				);
				return contents === null ? null : { fileName: file.name, contents };
			} catch (error) {
				return showFileError(error);
			}
		},
		async commitInBulk(label, planner) {
			const reportProgress = createProgressReporter(progressStore, label);
			isSaving.current = true;
			reportProgress(0);
			// Lets the progress bar render before the synchronous planning starts.
			await waitForDelay(systemClock, 0);
			return commit(planner, { bulk: true, onProgress: reportProgress }).finally(() => {
				isSaving.current = false;
				progressStore.setState(null);
			});
		},
	};
}
