import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import type { Book } from "@halfmoon/domain/book/book";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { StatementLine } from "@halfmoon/domain/payments/accounts";
import type { MoneyRecord } from "@halfmoon/domain/payments/moneyRecords";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { describeMoneyRecord, joinDetails } from "../../features/payments/describeMoneyRecord";
import { useOpenMoneyRecord } from "../../features/payments/useOpenMoneyRecord";
import { useBookNavigation } from "../../navigation/routes";
import { useTheme } from "../../theme/theme";
import { SyncErrorBadge } from "../sync/SyncErrorBadge";
import { RecordCard } from "../ui/RecordCard";
import { Hint } from "../ui/Text";

/** Undefined for a visit or a fee, whose source is an appointment. */
function findSourceRecord(book: Book, sourceId: string): MoneyRecord | undefined {
	const entry = book.accountEntries.get(sourceId);
	if (entry) return { kind: "accountEntries", record: entry };
	const sale = book.productSales.get(sourceId);
	return sale && { kind: "productSales", record: sale };
}

/** One change to a client's balance. It opens the record that made it. */
export function StatementCard({ line }: { line: StatementLine }): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const { colors } = useTheme();
	const book = useBook();
	const navigation = useBookNavigation();
	const openRecord = useOpenMoneyRecord();
	const { type, sourceId, occurredAt, amountCents, balanceCents } = line;
	const source = findSourceRecord(book, sourceId);
	const text = source && describeMoneyRecord(book, source, locale);
	const appointment = source ? undefined : book.appointments.get(sourceId);

	return (
		<RecordCard
			title={text?.title ?? t(`ledger.types.${type}`)}
			figure={format.signedMoney(amountCents)}
			lines={[
				joinDetails(format.date(toLocalDate(occurredAt)), text?.method),
				appointment && namesOfLines(appointment.services),
				type === "transfer" && text?.clientNames,
				source?.kind === "accountEntries" && source.record.note,
			]}
			stripe={amountCents > 0 ? colors.completed : colors.border}
			badges={
				<>
					<Hint>{`${t("payments.balanceLabels.settled")} ${format.money(balanceCents)}`}</Hint>
					<SyncErrorBadge id={sourceId} />
				</>
			}
			onPress={() =>
				source ? openRecord(source) : navigation.navigate("AppointmentEditor", { id: sourceId })
			}
		/>
	);
}
