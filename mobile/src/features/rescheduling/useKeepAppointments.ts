import { planKeepAppointments } from "@halfmoon/domain/rescheduling/coveredAppointments";
import { useText } from "../../context/LocaleContext";
import { useUndoSnackbar } from "../appointments/useUndoSnackbar";
import { useCommit } from "../editing/useCommit";

/** Keeps appointments in the time off that covers them, with Undo. */
export function useKeepAppointments(): (appointmentIds: readonly string[]) => Promise<void> {
	const t = useText();
	const commit = useCommit();
	const showUndoSnackbar = useUndoSnackbar();

	return async (appointmentIds) => {
		const outcome = await commit((book) => planKeepAppointments(book, appointmentIds));
		if (!outcome?.ok || outcome.undo.length === 0) return;
		showUndoSnackbar(t("rescheduling.covered.kept", { count: outcome.undo.length }), outcome.undo);
	};
}
