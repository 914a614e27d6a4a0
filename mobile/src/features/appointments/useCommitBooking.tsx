import {
	type BookingError,
	type BookingRequest,
	planBooking,
} from "@halfmoon/domain/appointments/booking";
import { useLocale } from "../../context/LocaleContext";
import { useCommit } from "../editing/useCommit";
import { useBookingPrompts } from "./useBookingPrompts";
import { useUndoSnackbar } from "./useUndoSnackbar";

/** Returns true if the caller displayed `refusal` itself, which suppresses the dialog. */
type InlineErrorHandler = (planError: BookingError) => boolean;

/** Commits `request`, retrying with the user's answer after each prompt. Resolves to true if saved. */
export function useCommitBooking(): (
	request: BookingRequest,
	showInlineError?: InlineErrorHandler,
) => Promise<boolean> {
	const { t, format } = useLocale();
	const commit = useCommit();
	const promptForPlanError = useBookingPrompts();
	const showUndoSnackbar = useUndoSnackbar();

	const getUndoMessage = ({ originalRecord, status, fields }: BookingRequest): string | null => {
		if (status) return t(`booking.nowStatus.${status}`);
		if (originalRecord && fields?.start)
			return t("booking.moved", { when: format.dayAndTime(fields.start) });
		return null;
	};

	return async function commitBooking(request, showInlineError): Promise<boolean> {
		const outcome = await commit((book, context) => planBooking(book, context, request));
		if (!outcome) return false;

		if (outcome.ok) {
			const undoMessage = getUndoMessage(request);
			if (undoMessage) showUndoSnackbar(undoMessage, outcome.undo);
			return true;
		}

		if (showInlineError?.(outcome.error)) return false;
		const answer = await promptForPlanError(outcome.error);
		if (!answer) return false;
		return commitBooking({ ...request, ...answer }, showInlineError);
	};
}
