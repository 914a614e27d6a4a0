import { getMonthTally } from "@halfmoon/domain/finance/tally";
import type { ReactNode } from "react";
import { AppointmentCard } from "../components/appointments/AppointmentCard";
import { NoRevenue } from "../components/finance/NoRevenue";
import { HydrationGate } from "../components/shell/HydrationGate";
import { CardList } from "../components/ui/CardList";
import { Tiles } from "../components/ui/Figures";
import { StackScreen } from "../components/ui/Screen";
import { useLocale } from "../context/LocaleContext";
import { useBookPart } from "../features/book/useBook";
import type { BookScreenProps } from "../navigation/routes";

export function MonthVisitsScreen({
	route: {
		params: { month },
	},
}: BookScreenProps<"MonthVisits">): ReactNode {
	const { t, format } = useLocale();
	const { visits, revenueCents } = getMonthTally(useBookPart("appointments"), month);
	const figures = [
		{ label: t("finance.figures.revenueCents"), value: format.money(revenueCents) },
		{ label: t("finance.completed"), value: format.number(visits.length) },
	];
	return (
		<StackScreen title={format.month(month)}>
			<HydrationGate>
				<CardList
					header={<Tiles figures={figures} />}
					items={[...visits].reverse()}
					renderItem={(visit) => <AppointmentCard appointment={visit} />}
					empty={<NoRevenue />}
				/>
			</HydrationGate>
		</StackScreen>
	);
}
