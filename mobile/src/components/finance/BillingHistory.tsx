import type { Month } from "@halfmoon/domain/calendar/days";
import { getMonthTally } from "@halfmoon/domain/finance/tally";
import { memo, type ReactNode, useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";

const PAGE_SIZE = 12;

export const BillingHistory = memo(function BillingHistory({
	months,
}: {
	months: readonly Month[];
}): ReactNode {
	const { t, format } = useLocale();
	const navigation = useBookNavigation();
	const appointments = useBookPart("appointments");
	const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

	return (
		<Panel title={t("finance.history")}>
			<RowGroup>
				{months.slice(0, visibleCount).map((month) => {
					const { revenueCents, visits } = getMonthTally(appointments, month);
					return (
						<ListRow
							key={month}
							label={format.month(month)}
							figure={format.money(revenueCents)}
							detail={t("finance.completedCount", { count: visits.length })}
							onPress={() => navigation.navigate("MonthVisits", { month })}
						/>
					);
				})}
			</RowGroup>
			{months.length > visibleCount && (
				<Button
					kind="plain"
					label={t("finance.earlierMonths")}
					onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
				/>
			)}
		</Panel>
	);
});
