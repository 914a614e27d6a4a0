import { type Day, getDaysSpan } from "@halfmoon/domain/calendar/days";
import { listMoneyRecords } from "@halfmoon/domain/payments/moneyRecords";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { Panel } from "../ui/Panel";
import { MoneyRecordRows } from "./MoneyRecordRows";
import { SaleButtons } from "./SaleButtons";

/** The money of `day` other than its visits. Without any, only the buttons show. */
export function DaySalesPanel({ day }: { day: Day }): ReactNode {
	const t = useText();
	const items = listMoneyRecords(useBook(), getDaysSpan(day));
	const buttons = <SaleButtons day={day} kind="plain" />;
	if (items.length === 0) return buttons;
	return (
		<Panel title={t("payments.sales")}>
			<MoneyRecordRows items={items} detail="client" />
			{buttons}
		</Panel>
	);
}
