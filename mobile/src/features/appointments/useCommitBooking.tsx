import {
	type BookingRefusal,
	type BookingRequest,
	planBooking,
} from "@halfmoon/domain/appointments/booking";
import { useLocale } from "../../context/LocaleContext";
import { useCommit } from "../editing/useCommit";
import { useBookingPrompts } from "./useBookingPrompts";
import { useUndoSnackbar } from "./useUndoSnackbar";

/** Returns true if the caller displayed `refusal` itself, which suppresses the dialog. */
type InlineErrorHandler = (refusal: BookingRefusal) => boolean;

/** Commits `request`, retrying with the user's answer after each prompt. Resolves to true if saved. */
export function useCommitBooking(): (
	request: BookingRequest,
	showInlineError?: InlineErrorHandler,
) => Promise<boolean> {
	const { t, format } = useLocale();
	const commit = useCommit();
	const promptForRefusal = useBookingPrompts();
	const showUndoSnackbar = useUndoSnackbar();

	const getUndoMessage = ({ opened, status, fields }: BookingRequest): string | null => {
		if (status) return t(`booking.nowStatus.${status}`);
		if (opened && fields?.start)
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

		if (showInlineError?.(outcome.refused)) return false;
		const answer = await promptForRefusal(outcome.refused);
		if (!answer) return false;
		return commitBooking({ ...request, ...answer }, showInlineError);
	};
}
