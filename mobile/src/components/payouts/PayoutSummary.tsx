import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { listRecordedPayouts, type PayoutStatement } from "@halfmoon/domain/payouts/statement";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getDueLine, listStatementLines } from "../../features/payouts/statementLines";
import { usePayoutActions } from "../../features/payouts/usePayoutActions";
import { SyncErrorBadge } from "../sync/SyncErrorBadge";
import { Button } from "../ui/Button";
import { FigureRow } from "../ui/Figures";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { RecordCard } from "../ui/RecordCard";
import { WarningText } from "../ui/Text";

/** The totals and actions of `statement`, and the payouts already recorded for its dates. */
export function PayoutSummary({ statement }: { statement: PayoutStatement }): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const { markPaid, markUnpaid, shareAsText, shareAsCsv } = usePayoutActions(statement);
	const { member, visitCount, revenueCents, unsettledItems, dueCents, status } = statement;
	const dueLine = getDueLine(dueCents);

	return (
		<>
			<Panel
				title={t("reports.summary")}
				aside={`${t("reports.visits", { count: visitCount })} · ${format.money(revenueCents)}`}
			>
				{listStatementLines(statement).map(({ label, cents }) => (
					<FigureRow key={label} label={t(label)} value={format.money(cents)} />
				))}
				<FigureRow total label={t(dueLine.label)} value={format.money(dueLine.cents)} />
				{status === "changed" && <WarningText>{t("payouts.changedHint")}</WarningText>}
				{unsettledItems.length > 0 && (
					<Button
						kind="primary"
						icon="checkmark"
						label={t(dueCents > 0 ? "payouts.markPaid" : "payouts.settle")}
						onPress={() => void markPaid()}
					/>
				)}
				{status !== "empty" && (
					<View style={layout.textActions}>
						<Button
							kind="plain"
							icon="chatbubble-outline"
							label={t("payouts.shareText")}
							onPress={() => void shareAsText()}
						/>
						<Button
							kind="plain"
							icon="share-outline"
							label={t("finance.exportCsv")}
							onPress={() => void shareAsCsv()}
						/>
					</View>
				)}
			</Panel>
			{listRecordedPayouts(book, member.id, statement).map((payout) => (
				<RecordCard
					key={payout.ids[0]}
					title={t("payouts.paidOn", { date: format.date(toLocalDate(payout.occurredAt)) })}
					figure={format.money(payout.amountCents)}
					lines={[format.dateRange(payout.firstDay, payout.lastDay)]}
					badges={payout.ids.map((id) => (
						<SyncErrorBadge key={id} id={id} />
					))}
					trailing={
						<IconButton
							borderless
							icon="arrow-undo-outline"
							label={t("payouts.markUnpaid")}
							onPress={() => void markUnpaid(payout)}
						/>
					}
				/>
			))}
		</>
	);
}
