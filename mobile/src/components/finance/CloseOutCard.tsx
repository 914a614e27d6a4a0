import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { isScheduled } from "@halfmoon/domain/appointments/lookup";
import { getBill, type Bill } from "@halfmoon/domain/payments/bill";
import { planCheckout } from "@halfmoon/domain/payments/checkout";
import type { Appointment, PaymentMethod } from "@halfmoon/domain/records/appointment";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBookFields } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { useCommit } from "../../features/editing/useCommit";
import { appendAssigneeName } from "../../features/team/memberName";
import type { Locale } from "../../localization/locale";
import { AppointmentCard } from "../appointments/AppointmentCard";
import { AttendanceButtons } from "../appointments/AttendanceButtons";
import { MethodChips } from "../payments/MethodChips";
import { layout } from "../ui/layout";

/** The parts of `bill` that the card's price and selected method do not already show. */
function describePayment({ t, format }: Locale, bill: Bill): string {
	const { priceCents, accountCents, splitParts, remainderCents, remainderMethod, tipCents } = bill;
	const isUnpaid = remainderMethod === "account";
	const parts = [
		{ label: t("ledger.fromAccount"), cents: accountCents },
		...splitParts.map(({ method, amountCents }) => ({
			label: t(`finance.methods.${method}`),
			cents: amountCents,
		})),
		{
			label: t(
				isUnpaid ? "ledger.fields.paysLater" : `finance.methods.${remainderMethod ?? "none"}`,
			),
			cents: isUnpaid || remainderCents !== priceCents ? remainderCents : 0,
		},
		{ label: t("ledger.types.tip"), cents: tipCents },
	];
	return parts
		.filter(({ cents }) => cents > 0)
		.map(({ label, cents }) => `${label}\u00a0${format.money(cents)}`)
		.join(" · ");
}

/** Shows attendance buttons while `appointment` is scheduled, then the methods for what is left to pay. */
export const CloseOutCard = memo(function CloseOutCard({
	appointment,
}: {
	appointment: Appointment;
}): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const commit = useCommit();
	const { id, start, services, clientId, paymentMethod } = appointment;
	const { clientName, summary, paymentText, hasPaidRemainder } = useBookFields((book) => {
		const bill = getBill(book, appointment);
		return {
			clientName: getClientName(t, book, clientId),
			summary: `${format.time(start)} · ${appendAssigneeName(t, book, appointment, namesOfLines(services))}`,
			paymentText: describePayment(locale, bill),
			// A debt is settled on the day that it is paid, from the client's account, and not on this card.
			hasPaidRemainder: bill.remainderCents > bill.unpaidCents,
		};
	});
	if (isScheduled(appointment)) {
		return (
			<AppointmentCard
				appointment={appointment}
				lines={[summary]}
				footer={<AttendanceButtons appointment={appointment} />}
			/>
		);
	}

	const saveMethod = (remainderMethod: PaymentMethod | null): void =>
		void commit((currentBook, context) =>
			planCheckout(currentBook, context, id, { remainderMethod }),
		);
	const methodChips = (
		<View style={layout.fill}>
			<MethodChips
				label={t("finance.paidBy", { name: clientName })}
				value={paymentMethod}
				onChange={saveMethod}
			/>
		</View>
	);
	return (
		<AppointmentCard
			appointment={appointment}
			lines={[summary, paymentText]}
			footer={hasPaidRemainder ? methodChips : undefined}
		/>
	);
});
