import type { Clash } from "@halfmoon/domain/appointments/clashes";
import { isCompleted } from "@halfmoon/domain/appointments/lookup";
import type { ConflictChoice } from "@halfmoon/domain/conflicts/choices";
import type { ConflictGroup } from "@halfmoon/domain/conflicts/conflictGroups";
import {
	planConflictResolution,
	type ResolutionError,
	type ResolutionRequest,
} from "@halfmoon/domain/conflicts/resolveConflict";
import { sumOf } from "@halfmoon/domain/money/sum";
import { ClashingAppointmentCard } from "../../components/appointments/AppointmentCard";
import { usePrompts } from "../../context/PromptContext";
import { useClashAlert } from "../appointments/useClashAlert";
import { useMoneyPrompts } from "../appointments/useMoneyPrompts";
import { useUndoSnackbar } from "../appointments/useUndoSnackbar";
import { describeClientDeletion } from "../clients/describeClientDeletion";
import { useCommit } from "../editing/useCommit";
import { useSingleFlight } from "../editing/useSingleFlight";
import { listEntryAppointments } from "./conflictRows";
import { describeResolution, getEntriesTitle } from "./describeConflict";
import { useDisplayContext } from "./useDisplayContext";

/** Commits the owner's choice, after any question that it needs, and offers Undo. */
export function useResolveConflict(): (
	group: ConflictGroup,
	choice: ConflictChoice,
) => Promise<void> {
	const context = useDisplayContext();
	const { t, format, book } = context;
	const { confirm, showDialog } = usePrompts();
	const commit = useCommit();
	const runSingleFlight = useSingleFlight();
	const showClashAlert = useClashAlert();
	const showUndoSnackbar = useUndoSnackbar();
	const { promptForPayment, promptForMoney } = useMoneyPrompts();

	const confirmDeletion = (group: ConflictGroup): Promise<boolean> => {
		const entries = group.entries.filter(({ state }) => state === "kept");
		const client = entries.find(({ kind }) => kind === "clients");
		const appointments = client ? [] : listEntryAppointments(entries);
		const count = appointments.length;
		const revenueCents = sumOf(appointments.filter(isCompleted), ({ priceCents }) => priceCents);
		const consequences = [
			client && describeClientDeletion(context, book, client.id),
			count > 0 && t("conflicts.deleteAppointments", { count }),
			revenueCents > 0 && t("conflicts.deleteRevenue", { amount: format.money(revenueCents) }),
			entries.some(({ kind }) => kind === "services") && t("conflicts.deleteService"),
		];
		return confirm({
			title: t("common.deleteNamed", { name: getEntriesTitle(context, entries) }),
			message: consequences.filter(Boolean).join(" "),
			label: t("common.delete"),
			destructive: true,
		});
	};

	const confirmRestoreAsCancelled = (clashes: readonly Clash[]): Promise<boolean> =>
		confirm({
			title: t("conflicts.slotsTaken", { count: clashes.length }),
			message: t("conflicts.slotsTakenHint", { count: clashes.length }),
			detail: clashes.map(({ appointment, conflictingAppointment }) => (
				<ClashingAppointmentCard key={appointment.id} appointment={conflictingAppointment} />
			)),
			label: t("conflicts.restoreAnyway"),
		});

	const handleError = async (request: ResolutionRequest, error: ResolutionError): Promise<void> => {
		const title = t("conflicts.notChanged");
		switch (error.kind) {
			case "clash":
				return showClashAlert(error.clash);
			case "clientDeleted":
				return showDialog({ title, message: t("conflicts.needsClient") });
			case "invalid": {
				const isTooLong = request.choice === "keepBoth";
				return showDialog({
					title,
					message: t(isTooLong ? "conflicts.tooLong" : "problems.invalid"),
				});
			}
			case "askPayment": {
				const action = request.choice === "delete" ? "delete" : "reopen";
				const paymentOutcome = await promptForPayment(error, action);
				if (paymentOutcome) await commitResolution({ ...request, paymentOutcome });
				return;
			}
			case "askDeposit":
			case "askClientChange": {
				const answers = await promptForMoney(error);
				if (answers) await commitResolution({ ...request, ...answers });
				return;
			}
			case "askRestoreAsCancelled":
				if (await confirmRestoreAsCancelled(error.clashes))
					await commitResolution({ ...request, restoreAsCancelledAgreed: true });
		}
	};

	const commitResolution = async (request: ResolutionRequest): Promise<void> => {
		const outcome = await commit((currentBook, editContext) =>
			planConflictResolution(currentBook, editContext, request),
		);
		if (!outcome) return;
		if (!outcome.ok) return handleError(request, outcome.error);
		// Nothing was written if another device resolved the conflict first.
		if (outcome.undo.length === 0) return;
		showUndoSnackbar(describeResolution(context, request.group, request.choice), outcome.undo);
	};

	return (group, choice) =>
		runSingleFlight(async () => {
			if (choice !== "delete" || (await confirmDeletion(group)))
				await commitResolution({ group, choice });
		});
}
