import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { MoneyRecord } from "@halfmoon/domain/payments/moneyRecords";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { describeMoneyRecord, joinDetails } from "../../features/payments/describeMoneyRecord";
import { useOpenMoneyRecord } from "../../features/payments/useOpenMoneyRecord";
import { ListRow, RowGroup } from "../ui/Rows";

interface MoneyRecordRowsProps {
	items: readonly MoneyRecord[];
	/** What tells the rows apart: the date for one client's records, the client for one day's. */
	detail?: "date" | "client";
}

/** A short list for a panel. A row opens its record. */
export function MoneyRecordRows({ items, detail = "date" }: MoneyRecordRowsProps): ReactNode {
	const locale = useLocale();
	const book = useBook();
	const openRecord = useOpenMoneyRecord();
	if (items.length === 0) return null;

	const renderRow = (item: MoneyRecord): ReactNode => {
		const { title, amount, clientNames, method } = describeMoneyRecord(book, item, locale);
		const date = locale.format.date(toLocalDate(item.record.occurredAt));
		return (
			<ListRow
				key={item.record.id}
				label={title}
				detail={joinDetails(detail === "date" ? date : clientNames, method)}
				figure={amount}
				onPress={() => openRecord(item)}
			/>
		);
	};
	return <RowGroup>{items.map(renderRow)}</RowGroup>;
}
