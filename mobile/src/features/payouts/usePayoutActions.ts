import { planPayout, planPayoutDeletion } from "@halfmoon/domain/payouts/payoutEdits";
import type { PayoutStatement, RecordedPayout } from "@halfmoon/domain/payouts/statement";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useUndoSnackbar } from "../appointments/useUndoSnackbar";
import { useBook } from "../book/useBook";
import { useCommit } from "../editing/useCommit";
import { getMemberName } from "../team/memberName";
import { useShareCsv } from "../transfer/useShareCsv";
import { useShareText } from "../transfer/useShareText";
import { buildStatementFileName, buildStatementRows, buildStatementText } from "./statementExport";

interface PayoutActions {
	markPaid(): Promise<void>;
	markUnpaid(payout: RecordedPayout): Promise<void>;
	shareAsText(): void;
	shareAsCsv(): Promise<void>;
}

export function usePayoutActions(statement: PayoutStatement): PayoutActions {
	const locale = useLocale();
	const { t, format } = locale;
	const book = useBook();
	const commit = useCommit();
	const shareCsv = useShareCsv();
	const showUndoSnackbar = useUndoSnackbar();
	const shareText = useShareText();
	const { confirm, showDialog } = usePrompts();
	const { member, firstDay, lastDay, dueCents } = statement;

	return {
		markPaid: async () => {
			const request = { memberId: member.id, firstDay, lastDay, expectedCents: dueCents };
			const outcome = await commit((currentBook, context) =>
				planPayout(currentBook, context, request),
			);
			if (outcome?.ok === false)
				await showDialog({ title: t("common.notSaved"), message: t(`payouts.${outcome.error}`) });
			if (!outcome?.ok) return;
			const values = { name: getMemberName(t, member), amount: format.money(dueCents) };
			showUndoSnackbar(
				t(dueCents > 0 ? "payouts.markedPaid" : "payouts.markedSettled", values),
				outcome.undo,
			);
		},
		markUnpaid: async (payout) => {
			const isConfirmed = await confirm({
				title: t("payouts.markUnpaidTitle", { amount: format.money(payout.amountCents) }),
				message: t("payouts.markUnpaidHint", {
					dates: format.dateRange(payout.firstDay, payout.lastDay),
				}),
				label: t("payouts.markUnpaid"),
				destructive: true,
			});
			if (isConfirmed)
				await commit((currentBook) => planPayoutDeletion(currentBook, member.id, payout.ids));
		},
		shareAsText: () => shareText(buildStatementText(locale, book, statement)),
		shareAsCsv: () =>
			shareCsv(buildStatementFileName(statement), buildStatementRows(locale, book, statement)),
	};
}
