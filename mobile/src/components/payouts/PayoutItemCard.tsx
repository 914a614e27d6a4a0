import { isUnsettled, type PayoutItem } from "@halfmoon/domain/payouts/payoutItems";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import {
	describeDifference,
	describeEarnings,
	describeWork,
	formatItemAmount,
} from "../../features/payouts/describePayoutItem";
import { useBookNavigation } from "../../navigation/routes";
import { RecordCard } from "../ui/RecordCard";
import { PayoutBadge } from "./PayoutBadge";

export function PayoutItemCard({ item }: { item: PayoutItem }): ReactNode {
	const locale = useLocale();
	const book = useBook();
	const navigation = useBookNavigation();
	const { appointmentId: id, clientId, start, nextSequence } = item;
	return (
		<RecordCard
			title={getClientName(locale.t, book, clientId)}
			figure={formatItemAmount(locale, item)}
			lines={[
				locale.format.dayAndTime(start),
				describeWork(locale, book, item),
				describeEarnings(locale, book, item),
				describeDifference(locale, item),
			]}
			lineRows={4}
			badges={nextSequence > 0 && <PayoutBadge status={isUnsettled(item) ? "changed" : "paid"} />}
			onPress={
				book.appointments.get(id) && (() => navigation.navigate("AppointmentEditor", { id }))
			}
		/>
	);
}
