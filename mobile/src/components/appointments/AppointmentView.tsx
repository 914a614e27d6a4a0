import { isCompleted } from "@halfmoon/domain/appointments/lookup";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { type ReactNode, useState } from "react";
import { useBookPart } from "../../features/book/useBook";
import { Checkout } from "../checkout/Checkout";
import type { AppointmentHostProps } from "./appointmentHostProps";
import { AppointmentSummary } from "./AppointmentSummary";

interface AppointmentViewProps extends AppointmentHostProps {
	initialAppointment: Appointment;
}

/** An existing appointment: its checkout if it is completed, and otherwise its summary. */
export function AppointmentView({ initialAppointment, ...host }: AppointmentViewProps): ReactNode {
	const stored = useBookPart("appointments").get(initialAppointment.id);
	// The last version stays on screen if the appointment is deleted while it is open.
	const [appointment, setAppointment] = useState(initialAppointment);
	if (stored && stored !== appointment) setAppointment(stored);

	// Not derived from the status: a completion on another device must not unmount an edited summary.
	const canCheckOut = stored !== undefined && isCompleted(stored);
	const [isCheckoutOpen, setIsCheckoutOpen] = useState(canCheckOut);
	if (isCheckoutOpen && !canCheckOut) setIsCheckoutOpen(false);

	return isCheckoutOpen ? (
		<Checkout {...host} visit={appointment} onEditVisit={() => setIsCheckoutOpen(false)} />
	) : (
		<AppointmentSummary
			{...host}
			appointment={appointment}
			onOpenCheckout={() => setIsCheckoutOpen(true)}
		/>
	);
}
