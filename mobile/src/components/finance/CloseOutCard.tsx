import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { isCompleted, isScheduled } from "@halfmoon/domain/appointments/lookup";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useCommitBooking } from "../../features/appointments/useCommitBooking";
import { useBook } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { AppointmentCard } from "../appointments/AppointmentCard";
import { AttendanceButtons } from "../appointments/AttendanceButtons";
import { PaymentMethodChoice } from "../appointments/PaymentPanel";

/** Shows attendance buttons while `appointment` is scheduled, then the payment methods. */
export function CloseOutCard({ appointment }: { appointment: Appointment }): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const commitBooking = useCommitBooking();
	const { start, services, clientId, paymentMethod, tipCents } = appointment;
	const tip =
		tipCents && isCompleted(appointment)
			? t("finance.tip", { amount: format.money(tipCents) })
			: null;

	const footer = isScheduled(appointment) ? (
		<AttendanceButtons appointment={appointment} />
	) : (
		<PaymentMethodChoice
			label={t("finance.paidBy", { name: getClientName(t, book, clientId) })}
			value={paymentMethod}
			onChange={(method) =>
				void commitBooking({ originalRecord: appointment, fields: { paymentMethod: method } })
			}
		/>
	);
	return (
		<AppointmentCard
			appointment={appointment}
			lines={[`${format.time(start)} · ${namesOfLines(services)}`, tip]}
			footer={footer}
		/>
	);
}
