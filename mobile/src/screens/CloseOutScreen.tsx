import { isScheduled, startingIn } from "@halfmoon/domain/appointments/lookup";
import { shiftDay, spanOfDays } from "@halfmoon/domain/calendar/days";
import { priceOfAll, tallyOf } from "@halfmoon/domain/finance/tally";
import type { ReactNode } from "react";
import { CloseOutCard } from "../components/finance/CloseOutCard";
import { NoRevenue } from "../components/finance/NoRevenue";
import { PaymentMethodRanking } from "../components/finance/PaymentMethodRanking";
import { HydrationGate } from "../components/shell/HydrationGate";
import { CardList } from "../components/ui/CardList";
import { Headline, Tiles } from "../components/ui/Figures";
import { SummaryPanel } from "../components/ui/Panel";
import { PeriodStepper } from "../components/ui/PeriodStepper";
import { StackScreen } from "../components/ui/Screen";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import type { BookScreenProps } from "../navigation/routes";

export function CloseOutScreen({
	navigation,
	route: {
		params: { day },
	},
}: BookScreenProps<"CloseOut">): ReactNode {
	const { t, format } = useLocale();
	const { visits, open, revenueCents, tipsCents } = tallyOf(
		startingIn(useBook().appointments, spanOfDays(day)),
	);

	const header = (
		<>
			<SummaryPanel
				eyebrow={t("reports.visits", { count: visits.length })}
				title={format.dayTitle(day)}
				actions={
					<PeriodStepper
						unit="day"
						onStep={(delta) => navigation.setParams({ day: shiftDay(day, delta) })}
					/>
				}
			>
				<Headline label={t("finance.takings")} value={format.money(revenueCents)} />
			</SummaryPanel>
			<Tiles
				figures={[
					{ label: t("finance.figures.tipsCents"), value: format.money(tipsCents) },
					{ label: t("finance.stillOpen"), value: format.money(priceOfAll(open)) },
				]}
			/>
			<PaymentMethodRanking visits={visits} />
		</>
	);
	return (
		<StackScreen title={t("finance.closeOut")}>
			<HydrationGate>
				<CardList
					header={header}
					items={[...open, ...visits]}
					getSectionTitle={(appointment) =>
						t(isScheduled(appointment) ? "finance.stillOpen" : "clients.visits")
					}
					renderItem={(appointment) => <CloseOutCard appointment={appointment} />}
					empty={<NoRevenue />}
				/>
			</HydrationGate>
		</StackScreen>
	);
}
