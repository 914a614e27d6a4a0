import type { Change } from "@halfmoon/domain/book/changes";
import { type DelayMove, type DelayRequest, planDelay } from "@halfmoon/domain/rescheduling/delay";
import { DelayMoveCard } from "../../components/rescheduling/DelayMoveCard";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBookingPrompts } from "../appointments/useBookingPrompts";
import { useUndoSnackbar } from "../appointments/useUndoSnackbar";
import { useCommit } from "../editing/useCommit";
import { useTellActions } from "../messages/useTellActions";

interface CommitDelayOptions {
	/** Leaves the first appointment's client out of the messages. */
	isFirstClientPresent: boolean;
}

/** Commits `request` once its warnings are confirmed, then offers Undo and the messages. Resolves to true if saved. */
export function useCommitDelay(): (
	request: DelayRequest,
	options: CommitDelayOptions,
) => Promise<boolean> {
	const t = useText();
	const { confirm } = usePrompts();
	const commit = useCommit();
	const promptForPlanError = useBookingPrompts();
	const showUndoSnackbar = useUndoSnackbar();
	const buildTellActions = useTellActions();

	const confirmWarnings = (moves: readonly DelayMove[]): Promise<boolean> =>
		confirm({
			title: t("rescheduling.late.confirmTitle"),
			detail: moves.map((move) => <DelayMoveCard key={move.after.id} move={move} />),
			label: t("rescheduling.late.confirm"),
			dismissLabel: t("common.back"),
		});

	const showResult = (undo: readonly Change[], presentClientId: string | null): void => {
		const moved = undo.filter((change) => change.kind === "appointments");
		const ofAbsentClients = moved.filter(({ record }) => record?.clientId !== presentClientId);
		showUndoSnackbar(
			t("rescheduling.late.saved", { count: moved.length }),
			undo,
			...buildTellActions(ofAbsentClients, "late"),
		);
	};

	return async function commitDelay(request, options): Promise<boolean> {
		const outcome = await commit((book, { now }) => planDelay(book, request, now));
		if (!outcome) return false;
		if (outcome.ok) {
			showResult(
				outcome.undo,
				options.isFirstClientPresent ? request.originalRecord.clientId : null,
			);
			return true;
		}

		const { error } = outcome;
		if (error.kind === "askWarnings") {
			const isConfirmed = await confirmWarnings(error.moves);
			return isConfirmed && commitDelay({ ...request, warningsAgreed: true }, options);
		}
		await promptForPlanError(
			error.kind === "appointmentChanged" ? { kind: "statusChanged" } : error,
		);
		return false;
	};
}
