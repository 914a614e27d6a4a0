import { planDeletion } from "@halfmoon/domain/appointments/booking";
import { isCompleted } from "@halfmoon/domain/appointments/lookup";
import { type EditScope, editScopes, listLaterDates } from "@halfmoon/domain/appointments/series";
import type { PaymentQuestion } from "@halfmoon/domain/payments/appointmentMoney";
import { getDepositCents } from "@halfmoon/domain/payments/deposits";
import type { PaymentOutcome } from "@halfmoon/domain/payments/paymentReversal";
import { getFeeCents } from "@halfmoon/domain/payments/postings";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBookReader } from "../book/useBook";
import { getClientName } from "../clients/clientName";
import { useCommit } from "../editing/useCommit";
import { useTellActions } from "../messages/useTellActions";
import { useMoneyPrompts } from "./useMoneyPrompts";
import { useUndoSnackbar } from "./useUndoSnackbar";

/** Confirms, then deletes `appointment` and optionally its later occurrences. Resolves to true if deleted. */
export function useDeleteAppointment(): (appointment: Appointment) => Promise<boolean> {
	const { t, format } = useLocale();
	const { choose } = usePrompts();
	const readBook = useBookReader();
	const commit = useCommit();
	const showUndoSnackbar = useUndoSnackbar();
	const buildTellActions = useTellActions();
	const { promptForPayment } = useMoneyPrompts();

	const promptForScope = (appointment: Appointment): Promise<EditScope | null> => {
		const book = readBook();
		const laterDates = listLaterDates(book.appointments, appointment);
		const hasDeposit = [appointment, ...laterDates].some((each) => getDepositCents(book, each) > 0);
		const feeCents = getFeeCents(appointment);
		const consequences = [
			laterDates.length > 0 && t("booking.scopeHint"),
			isCompleted(appointment) &&
				t("booking.deleteVisit", { price: format.money(appointment.priceCents) }),
			feeCents > 0 && t("booking.deleteFee", { amount: format.money(feeCents) }),
			hasDeposit && t("booking.deleteDeposit"),
		];
		return choose<EditScope>({
			title: t("booking.deleteTitle"),
			message: consequences.filter(Boolean).join(" "),
			choices:
				laterDates.length > 0
					? editScopes.map((value) => ({
							value,
							label: t(`booking.scope.${value}`),
							destructive: true,
						}))
					: [{ value: "thisOne", label: t("common.delete"), destructive: true }],
		});
	};

	async function commitDeletion(
		appointment: Appointment,
		scope: EditScope,
		paymentOutcome?: PaymentOutcome,
	): Promise<boolean> {
		const outcome = await commit((currentBook) =>
			planDeletion(currentBook, appointment.id, scope, paymentOutcome),
		);
		if (!outcome) return false;
		if (!outcome.ok) return deletePaidVisit(appointment, outcome.error);

		const count = outcome.undo.filter(({ kind }) => kind === "appointments").length;
		const name = getClientName(t, readBook(), appointment.clientId);
		const message = t("booking.result.deleted", { name, count });
		if (count > 0) showUndoSnackbar(message, outcome.undo, ...buildTellActions(outcome.undo));
		return true;
	}

	async function deletePaidVisit(visit: Appointment, question: PaymentQuestion): Promise<boolean> {
		const paymentOutcome = await promptForPayment(question, "delete");
		return paymentOutcome !== null && commitDeletion(visit, "thisOne", paymentOutcome);
	}

	return async (appointment) => {
		// The question about a paid visit's money is also its confirmation.
		const preview = planDeletion(readBook(), appointment.id, "thisOne");
		if ("error" in preview) return deletePaidVisit(appointment, preview.error);

		const scope = await promptForScope(appointment);
		return scope !== null && commitDeletion(appointment, scope);
	};
}
