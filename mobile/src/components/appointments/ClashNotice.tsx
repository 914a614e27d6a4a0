import { flaggedClash } from "@halfmoon/domain/appointments/clashes";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { Panel } from "../ui/Panel";
import { Text } from "../ui/Text";
import { ClashingAppointmentCard } from "./AppointmentCard";

interface ClashNoticeProps {
	appointment: Appointment;
	onOpen(clashingAppointmentId: string): void;
}

/** Shown if a sync left `appointment` overlapping another. */
export function ClashNotice({ appointment, onOpen }: ClashNoticeProps): ReactNode {
	const t = useText();
	const clashingAppointment = flaggedClash(useBookPart("appointments"), appointment);
	if (!clashingAppointment) return null;
	return (
		<Panel>
			<Text variant="label" tone="warning">
				{t("booking.clashExplained")}
			</Text>
			<ClashingAppointmentCard
				appointment={clashingAppointment}
				onPress={() => onOpen(clashingAppointment.id)}
			/>
		</Panel>
	);
}
