import { isScheduled, listStartingIn } from "@halfmoon/domain/appointments/lookup";
import { getDaysSpan } from "@halfmoon/domain/calendar/days";
import { tallyAppointments } from "@halfmoon/domain/finance/tally";
import type { ReactNode } from "react";
import { CloseOutCard } from "../components/finance/CloseOutCard";
import { CloseOutSummary } from "../components/finance/CloseOutSummary";
import { NoRevenue } from "../components/finance/NoRevenue";
import { DaySalesPanel } from "../components/payments/DaySalesPanel";
import { HydrationGate } from "../components/shell/HydrationGate";
import { CardList } from "../components/ui/CardList";
import { StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useBookPart } from "../features/book/useBook";
import type { BookScreenProps } from "../navigation/routes";

export function CloseOutScreen({
	navigation,
	route: {
		params: { day },
	},
}: BookScreenProps<"CloseOut">): ReactNode {
	const t = useText();
	const tally = tallyAppointments(listStartingIn(useBookPart("appointments"), getDaysSpan(day)));

	const header = (
		<>
			<CloseOutSummary
				day={day}
				tally={tally}
				onSelect={(selected) => navigation.setParams({ day: selected })}
			/>
			<DaySalesPanel day={day} />
		</>
	);
	return (
		<StackScreen title={t("finance.closeOut")}>
			<HydrationGate>
				<CardList
					header={header}
					items={[...tally.open, ...tally.visits]}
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
