import { planUndo } from "@halfmoon/domain/appointments/undo";
import type { Change } from "@halfmoon/domain/book/changes";
import { useAppStore } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useCommit } from "../editing/useCommit";
import { useClashAlert } from "./useClashAlert";

/** Shows `message` in a snackbar whose Undo button commits `undoChanges`. */
export function useUndoSnackbar(): (message: string, undoChanges: readonly Change[]) => void {
	const t = useText();
	const appStore = useAppStore();
	const commit = useCommit();
	const showClashAlert = useClashAlert();
	const { notify, showDialog } = usePrompts();

	return (message, undoChanges) => {
		const { book: bookAfterAction } = appStore.book.getState();
		const undoAction = async (): Promise<void> => {
			const outcome = await commit((book) => planUndo(book, bookAfterAction ?? book, undoChanges));
			if (outcome?.ok !== false) return;
			if (outcome.error.kind === "clash") await showClashAlert(outcome.error.clash);
			else
				await showDialog({
					title: t("booking.changedSince"),
					message: t("booking.changedSinceHint"),
				});
		};
		notify(message, { label: t("common.undo"), onPress: () => void undoAction() });
	};
}
