import { planDeletion } from "@halfmoon/domain/appointments/booking";
import { isCompleted } from "@halfmoon/domain/appointments/lookup";
import { laterInSeries, type Scope, scopes } from "@halfmoon/domain/appointments/series";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBook } from "../book/useBook";
import { useCommit } from "../editing/useCommit";
import { useUndoSnackbar } from "./useUndoSnackbar";

/** Confirms, then deletes `appointment` and optionally its later occurrences. Resolves to true if deleted. */
export function useDeleteAppointment(): (appointment: Appointment) => Promise<boolean> {
	const { t, format } = useLocale();
	const { choose } = usePrompts();
	const { appointments } = useBook();
	const commit = useCommit();
	const showUndoSnackbar = useUndoSnackbar();

	const promptForScope = (appointment: Appointment): Promise<Scope | null> => {
		const title = t("booking.deleteTitle");
		if (laterInSeries(appointments, appointment).length > 0) {
			return choose({
				title,
				message: t("booking.scopeHint"),
				choices: scopes.map((value) => ({
					value,
					label: t(`booking.scope.${value}`),
					destructive: true,
				})),
			});
		}
		return choose<Scope>({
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
		const outcome = await commit((book) => planDeletion(book, appointment.id, scope));
		if (!outcome?.ok) return false;
		showUndoSnackbar(t("booking.deleted"), outcome.undo);
		return true;
	};
}
