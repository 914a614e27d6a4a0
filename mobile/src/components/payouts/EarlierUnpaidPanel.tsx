import type { DayRange } from "@halfmoon/domain/payouts/payPeriod";
import type { PayoutStatement } from "@halfmoon/domain/payouts/statement";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";

interface EarlierUnpaidPanelProps extends Pick<PayoutStatement, "earlierUnpaid"> {
	onOpen(range: DayRange): void;
}

/** What is still due from before a statement's dates, if anything, as a link to those days. */
export function EarlierUnpaidPanel({ earlierUnpaid, onOpen }: EarlierUnpaidPanelProps): ReactNode {
	const { t, format } = useLocale();
	if (!earlierUnpaid) return null;
	const { firstDay, lastDay, dueCents } = earlierUnpaid;

	return (
		<Panel>
			<RowGroup>
				<ListRow
					icon="alert-circle-outline"
					tone="warning"
					label={t("payouts.earlierUnpaid", { amount: format.money(dueCents) })}
					detail={t("payouts.earlierUnpaidHint", { date: format.date(firstDay) })}
					onPress={() => onOpen({ firstDay, lastDay })}
				/>
			</RowGroup>
		</Panel>
	);
}
