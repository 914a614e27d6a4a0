import type { Month } from "@halfmoon/domain/calendar/days";
import { billingMonths, tallyOfMonth } from "@halfmoon/domain/finance/tally";
import { type ReactNode, useMemo, useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { SectionTitle } from "../ui/Panel";
import { RecordCard } from "../ui/RecordCard";
import { NoRevenue } from "./NoRevenue";

const PAGE_SIZE = 12;

export function BillingHistory({ currentMonth }: { currentMonth: Month }): ReactNode {
	const { t, format } = useLocale();
	const navigation = useBookNavigation();
	const { appointments } = useBook();
	const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
	const months = useMemo(
		() => billingMonths(appointments, currentMonth),
		[appointments, currentMonth],
	);
	if (months.length === 0) return <NoRevenue />;

	return (
		<>
			<SectionTitle>{t("finance.history")}</SectionTitle>
			{months.slice(0, visibleCount).map((month) => {
				const { revenueCents, visits } = tallyOfMonth(appointments, month);
				return (
					<RecordCard
						key={month}
						title={format.month(month)}
						figure={format.money(revenueCents)}
						lines={[t("finance.completedCount", { count: visits.length })]}
						onPress={() => navigation.navigate("MonthVisits", { month })}
					/>
				);
			})}
			{months.length > visibleCount && (
				<Button
					label={t("finance.earlierMonths")}
					onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
				/>
			)}
		</>
	);
}
