import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { MoneyRecord } from "@halfmoon/domain/payments/moneyRecords";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { describeMoneyRecord, joinDetails } from "../../features/payments/describeMoneyRecord";
import { useOpenMoneyRecord } from "../../features/payments/useOpenMoneyRecord";
import { SyncErrorBadge } from "../sync/SyncErrorBadge";
import { RecordCard } from "../ui/RecordCard";

export function MoneyRecordCard({
	item,
	hidesClient,
}: {
	item: MoneyRecord;
	hidesClient?: boolean;
}): ReactNode {
	const locale = useLocale();
	const openRecord = useOpenMoneyRecord();
	const { title, amount, clientNames, method } = describeMoneyRecord(useBook(), item, locale);
	const { kind, record } = item;
	return (
		<RecordCard
			title={title}
			figure={amount}
			lines={[
				joinDetails(
					locale.format.date(toLocalDate(record.occurredAt)),
					method,
					!hidesClient && clientNames,
				),
				kind !== "productSales" && record.note,
			]}
			badges={<SyncErrorBadge id={record.id} />}
			onPress={() => openRecord(item)}
		/>
	);
}
