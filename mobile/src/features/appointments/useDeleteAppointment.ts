import { planDeletion } from "@halfmoon/domain/appointments/booking";
import { isCompleted } from "@halfmoon/domain/appointments/lookup";
import { type EditScope, editScopes, listLaterDates } from "@halfmoon/domain/appointments/series";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBook } from "../book/useBook";
import { getClientName } from "../clients/clientName";
import { useCommit } from "../editing/useCommit";
import { useUndoSnackbar } from "./useUndoSnackbar";

/** Confirms, then deletes `appointment` and optionally its later occurrences. Resolves to true if deleted. */
export function useDeleteAppointment(): (appointment: Appointment) => Promise<boolean> {
	const { t, format } = useLocale();
	const { choose } = usePrompts();
	const book = useBook();
	const commit = useCommit();
	const showUndoSnackbar = useUndoSnackbar();

	const promptForScope = (appointment: Appointment): Promise<EditScope | null> => {
		const title = t("booking.deleteTitle");
		if (listLaterDates(book.appointments, appointment).length > 0) {
			return choose({
				title,
				message: t("booking.scopeHint"),
				choices: editScopes.map((value) => ({
					value,
					label: t(`booking.scope.${value}`),
					destructive: true,
				})),
			});
		}
		return choose<EditScope>({
			title,
			message: isCompleted(appointment)
				? t("booking.deleteVisit", { price: format.money(appointment.priceCents) })
				: undefined,
			choices: [{ value: "thisOne", label: t("common.delete"), destructive: true }],
		});
	};

	return async (appointment) => {
		const scope = await promptForScope(appointment);
		if (!scope) return false;
		const outcome = await commit((currentBook) => planDeletion(currentBook, appointment.id, scope));
		if (!outcome?.ok) return false;
		const count = outcome.undo.length;
		const name = getClientName(t, book, appointment.clientId);
		if (count > 0) showUndoSnackbar(t("booking.result.deleted", { name, count }), outcome.undo);
		return true;
	};
}
