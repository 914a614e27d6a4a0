import { type Mark, planMark } from "@halfmoon/domain/followUps/marks";
import { useLocale } from "../../context/LocaleContext";
import type { CommitOutcome } from "../../store/appStore.types";
import { useUndoSnackbar } from "../appointments/useUndoSnackbar";
import { useCommit } from "../editing/useCommit";
import { useSingleFlight } from "../editing/useSingleFlight";
import { type Message, useSendMessage } from "../messages/useSendMessage";

interface FollowUpActions {
	saveMark(mark: Mark): Promise<unknown>;
	snoozeFollowUp(mark: Mark): Promise<void>;
	/** Saves `mark` only if `message` was sent. */
	sendAndMark(message: Message, mark: Mark): Promise<void>;
}

export function useFollowUpActions(): FollowUpActions {
	const { t, format } = useLocale();
	const commit = useCommit();
	const sendMessage = useSendMessage();
	const showUndoSnackbar = useUndoSnackbar();
	const runSingleFlight = useSingleFlight();

	const saveMark = (mark: Mark): Promise<CommitOutcome<never> | null> =>
		commit((book, context) => planMark(book, context, mark));

	const snoozeFollowUp = async (mark: Mark): Promise<void> => {
		const outcome = await saveMark(mark);
		if (outcome?.ok)
			showUndoSnackbar(t("followUps.snoozed", { day: format.date(mark.until) }), outcome.undo);
	};

	const sendAndMark = (message: Message, mark: Mark): Promise<void> =>
		runSingleFlight(async () => {
			if (await sendMessage(message)) await saveMark(mark);
		});

	return { saveMark, snoozeFollowUp, sendAndMark };
}
