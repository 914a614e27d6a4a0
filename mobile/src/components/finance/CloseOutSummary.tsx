import { shiftDay, getDaysSpan, type Day } from "@halfmoon/domain/calendar/days";
import { priceOfAll, type Tally } from "@halfmoon/domain/finance/tally";
import { getMoneyTotals } from "@halfmoon/domain/payments/totals";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useToday } from "../../features/book/useNow";
import { listOtherIncomeLines } from "../../features/finance/profitLines";
import { useCompleteAll } from "../../features/finance/useCompleteAll";
import { Button } from "../ui/Button";
import { Headline, Tiles } from "../ui/Figures";
import { SummaryPanel } from "../ui/Panel";
import { PeriodStepper } from "../ui/PeriodStepper";
import { MemberTallyPanel } from "./MemberTallyPanel";
import { MethodRows } from "./MethodRows";

interface CloseOutSummaryProps {
	day: Day;
	tally: Tally;
	onSelect(day: Day): void;
}

export function CloseOutSummary({ day, tally, onSelect }: CloseOutSummaryProps): ReactNode {
	const { t, format } = useLocale();
	const today = useToday();
	const completeAll = useCompleteAll();
	const totals = getMoneyTotals(useBook(), getDaysSpan(day));
	const { visits, open } = tally;
	const optionalFigures = [
		...listOtherIncomeLines(totals),
		{ figure: "tipsCents", cents: totals.tipsCents } as const,
	];

	return (
		<>
			<SummaryPanel
				eyebrow={t("reports.visits", { count: visits.length })}
				title={format.dayTitle(day)}
				actions={<PeriodStepper unit="day" onStep={(delta) => onSelect(shiftDay(day, delta))} />}
			>
				<Headline
					label={t("finance.figures.receivedCents")}
					value={format.money(totals.receivedCents)}
				/>
				<MethodRows byMethod={totals.byMethod} />
			</SummaryPanel>
			<Tiles
				figures={[
					{ label: t("finance.figures.revenueCents"), value: format.money(totals.revenueCents) },
					...optionalFigures
						.filter(({ cents }) => cents !== 0)
						.map(({ figure, cents }) => ({
							label: t(`finance.figures.${figure}`),
							value: format.money(Math.abs(cents)),
						})),
					{ label: t("finance.stillOpen"), value: format.money(priceOfAll(open)) },
				]}
			/>
			<MemberTallyPanel day={day} visits={visits} />
			{open.length > 1 && day <= today && (
				<Button
					kind="primary"
					icon="checkmark"
					label={t("ledger.completeAll", { count: open.length })}
					onPress={() => void completeAll(open)}
				/>
			)}
		</>
	);
}
