import { planBulkCompletion } from "@halfmoon/domain/appointments/bulkCompletion";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { useText } from "../../context/LocaleContext";
import { useBookingPrompts } from "../appointments/useBookingPrompts";
import { useUndoSnackbar } from "../appointments/useUndoSnackbar";
import { useCommit } from "../editing/useCommit";

/** Completes `appointments` in one action, and offers to undo it. */
export function useCompleteAll(): (appointments: readonly Appointment[]) => Promise<void> {
	const t = useText();
	const commit = useCommit();
	const promptForPlanError = useBookingPrompts();
	const showUndoSnackbar = useUndoSnackbar();

	return async (appointments) => {
		const ids = appointments.map(({ id }) => id);
		const outcome = await commit((book, context) => planBulkCompletion(book, context, ids));
		if (outcome?.ok === false) await promptForPlanError(outcome.error);
		if (!outcome?.ok) return;
		const count = outcome.undo.filter(({ kind }) => kind === "appointments").length;
		if (count > 0) showUndoSnackbar(t("ledger.completedAll", { count }), outcome.undo);
	};
}
