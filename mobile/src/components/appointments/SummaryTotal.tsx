import { isScheduled } from "@halfmoon/domain/appointments/lookup";
import { getDepositCents } from "@halfmoon/domain/payments/deposits";
import { getFeeCents } from "@halfmoon/domain/payments/postings";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { memo, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBookSelector } from "../../features/book/useBook";
import { FooterTotal } from "./FooterTotal";

/** The footer amount of an unedited appointment. */
export const SummaryTotal = memo(function SummaryTotal({
	appointment,
}: {
	appointment: Appointment;
}): ReactNode {
	const { t, format } = useLocale();
	const depositCents = useBookSelector((book) => getDepositCents(book, appointment));
	const feeCents = getFeeCents(appointment);
	const { priceCents } = appointment;

	if (feeCents > 0)
		return <FooterTotal amount={format.money(feeCents)} detail={t("checkout.footer.fee")} />;
	if (!isScheduled(appointment))
		return <FooterTotal amount={format.money(priceCents)} detail={t("checkout.footer.price")} />;
	return (
		<FooterTotal
			amount={format.money(Math.max(0, priceCents - depositCents))}
			detail={t(depositCents > 0 ? "checkout.footer.leftToPay" : "checkout.footer.toPay")}
		/>
	);
});
