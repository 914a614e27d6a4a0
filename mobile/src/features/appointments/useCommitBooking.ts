import { planBooking } from "@halfmoon/domain/appointments/booking";
import type { BookingError, BookingRequest } from "@halfmoon/domain/appointments/bookingRequest";
import { summarizeBooking } from "@halfmoon/domain/appointments/bookingResult";
import type { Change } from "@halfmoon/domain/book/changes";
import { type Day, toLocalDate } from "@halfmoon/domain/calendar/days";
import { useAppStore } from "../../context/AppStoreContext";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBookNavigation } from "../../navigation/routes";
import { useCommit } from "../editing/useCommit";
import { useTellActions } from "../messages/useTellActions";
import { describeBookingResult } from "./describeBookingResult";
import { useBookingPrompts } from "./useBookingPrompts";
import { useUndoSnackbar } from "./useUndoSnackbar";

interface CommitBookingOptions {
	/** Returns true if the caller displayed `planError` itself, which suppresses the dialog. */
	showInlineError?(planError: BookingError): boolean;
	/** The agenda's day. A single booking on it is in view, so it needs no Show button. */
	visibleDay?: Day;
	/** Omits the snackbar. */
	isSilent?: boolean;
	/** Set by a caller that offers the message to the client itself. */
	omitsTellAction?: boolean;
}

/** Commits `request`, retrying with the user's answer after each prompt. Resolves to true if saved. */
export function useCommitBooking(): (
	request: BookingRequest,
	options?: CommitBookingOptions,
) => Promise<boolean> {
	const locale = useLocale();
	const appStore = useAppStore();
	const navigation = useBookNavigation();
	const { notify } = usePrompts();
	const commit = useCommit();
	const promptForPlanError = useBookingPrompts();
	const showUndoSnackbar = useUndoSnackbar();
	const buildTellActions = useTellActions();

	const showResult = (
		request: BookingRequest,
		inverse: Change[],
		{ visibleDay, omitsTellAction }: CommitBookingOptions,
	): void => {
		const { book } = appStore.book.getState();
		const result = book && summarizeBooking(book, request, inverse);
		if (!result) return;
		const endsWaitlistEntry = result.undo.some(({ kind }) => kind === "waitlistEntries");
		if (result.action === "updated" && request.scope !== "thisAndLater" && !endsWaitlistEntry)
			return;

		const message = describeBookingResult(locale, book, result);
		const tellActions = omitsTellAction ? [] : buildTellActions(inverse);
		if (result.action !== "booked" || endsWaitlistEntry)
			return showUndoSnackbar(message, result.undo, ...tellActions);

		const { id, start } = result.appointment;
		const show = { day: toLocalDate(start), appointmentId: id };
		if (show.day !== visibleDay || request.repeat) {
			const showBooking = (): void =>
				navigation.navigate("Tabs", { screen: "Agenda", params: { show } }, { pop: true });
			notify(message, { label: locale.t("booking.show"), onPress: showBooking }, ...tellActions);
		} else if (tellActions.length > 0) {
			notify(message, ...tellActions);
		}
	};

	return async function commitBooking(request, options = {}): Promise<boolean> {
		const outcome = await commit((book, context) => planBooking(book, context, request));
		if (!outcome) return false;
		if (outcome.ok) {
			if (!options.isSilent) showResult(request, outcome.undo, options);
			return true;
		}

		if (options.showInlineError?.(outcome.error)) return false;
		const answer = await promptForPlanError(outcome.error);
		if (!answer) return false;
		return commitBooking({ ...request, ...answer }, options);
	};
}
