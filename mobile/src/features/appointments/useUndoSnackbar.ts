import { planUndo, type UndoError } from "@halfmoon/domain/appointments/undo";
import type { Change } from "@halfmoon/domain/book/changes";
import { useAppStore } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { type NoticeAction, usePrompts } from "../../context/PromptContext";
import { useCommit } from "../editing/useCommit";
import { useClashAlert } from "./useClashAlert";

/** Shows `message` in a snackbar whose Undo button commits `undoChanges`. */
export function useUndoSnackbar(): (
	message: string,
	undoChanges: readonly Change[],
	...otherActions: NoticeAction[]
) => void {
	const t = useText();
	const appStore = useAppStore();
	const commit = useCommit();
	const showClashAlert = useClashAlert();
	const { notify, showDialog } = usePrompts();

	const showUndoError = (error: UndoError): Promise<void> =>
		error.kind === "clash"
			? showClashAlert(error.clash)
			: showDialog({
					title: t("booking.notUndone"),
					message: t(`booking.undoErrors.${error.kind}`),
				});

	return (message, undoChanges, ...otherActions) => {
		const { book: bookAfterAction } = appStore.book.getState();
		const undoAction = async (): Promise<void> => {
			const outcome = await commit((book, { now }) =>
				planUndo(book, bookAfterAction ?? book, undoChanges, now),
			);
			if (outcome?.ok === false) await showUndoError(outcome.error);
		};
		notify(message, { label: t("common.undo"), onPress: () => void undoAction() }, ...otherActions);
	};
}
