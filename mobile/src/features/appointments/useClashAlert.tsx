import type { Clash } from "@halfmoon/domain/appointments/clashes";
import { ClashingAppointmentCard } from "../../components/appointments/AppointmentCard";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";

export function useClashAlert(): (clash: Clash) => Promise<void> {
	const t = useText();
	const { showDialog } = usePrompts();
	return ({ conflictingAppointment }) =>
		showDialog({
			title: t("booking.taken"),
			detail: <ClashingAppointmentCard appointment={conflictingAppointment} />,
		});
}
