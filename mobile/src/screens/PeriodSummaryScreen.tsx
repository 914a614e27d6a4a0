import { summarizePeriod } from "@halfmoon/domain/finance/period";
import type { DayRange } from "@halfmoon/domain/payouts/payPeriod";
import { type ReactNode, useMemo, useState } from "react";
import { DayRangeFields } from "../components/finance/DayRangeFields";
import { ProfitBreakdown } from "../components/finance/ProfitBreakdown";
import { Ranking } from "../components/finance/Ranking";
import { ReceivedPanels } from "../components/finance/ReceivedPanels";
import { HydrationGate } from "../components/shell/HydrationGate";
import { Button } from "../components/ui/Button";
import { ChipChoice } from "../components/ui/Chip";
import { Panel } from "../components/ui/Panel";
import { Scroll, StackScreen } from "../components/ui/Screen";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import { buildPeriodRows } from "../features/finance/csvRows";
import {
	getPresetRange,
	periodPresets,
	type PeriodPreset,
} from "../features/finance/periodPresets";
import { useShareCsv } from "../features/transfer/useShareCsv";

/** `preset` is absent once a day has been picked by hand. */
type SelectedRange = DayRange & { preset?: PeriodPreset };

export function PeriodSummaryScreen(): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const today = useToday();
	const shareCsv = useShareCsv();
	const [{ firstDay, lastDay, preset }, setRange] = useState<SelectedRange>(() => ({
		...getPresetRange("thisYear", today),
		preset: "thisYear",
	}));
	const summary = useMemo(
		() => summarizePeriod(book, firstDay, lastDay),
		[book, firstDay, lastDay],
	);

	return (
		<StackScreen title={t("ledger.periodSummary")}>
			<HydrationGate>
				<Scroll>
					<Panel>
						<DayRangeFields range={{ firstDay, lastDay }} onChange={setRange} />
						<ChipChoice
							label={t("ledger.period")}
							columnCount={2}
							options={periodPresets.map((value) => ({
								value,
								label: t(`ledger.presets.${value}`),
							}))}
							value={preset}
							onChange={(selected) =>
								selected && setRange({ ...getPresetRange(selected, today), preset: selected })
							}
						/>
					</Panel>
					<Panel
						title={t("finance.whatIsLeft")}
						aside={t("reports.visits", { count: summary.earnings.visitCount })}
					>
						<ProfitBreakdown earnings={summary.earnings} />
						<Button
							icon="share-outline"
							label={t("finance.exportCsv")}
							onPress={() =>
								shareCsv(
									`halfmoon-${firstDay}-${lastDay}.csv`,
									buildPeriodRows(t, book.owner.currency, summary),
								)
							}
						/>
					</Panel>
					<Ranking
						title={t("ledger.expensesByCategory")}
						rows={summary.expensesByCategory.map(({ category, amountCents }) => ({
							label: t(`finance.categories.${category}`),
							value: format.money(amountCents),
							magnitude: amountCents,
						}))}
					/>
					<ReceivedPanels firstDay={firstDay} lastDay={lastDay} />
				</Scroll>
			</HydrationGate>
		</StackScreen>
	);
}
