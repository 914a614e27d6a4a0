import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useCommitBooking } from "../../features/appointments/useCommitBooking";
import { Button } from "../ui/Button";

/** Sets a scheduled appointment's status to `completed` or `no_show`. */
export function AttendanceButtons({ appointment }: { appointment: Appointment }): ReactNode {
	const t = useText();
	const commitBooking = useCommitBooking();
	return (["completed", "no_show"] as const).map((status) => (
		<Button
			key={status}
			kind={status === "completed" ? "secondary" : "plain"}
			label={t(`booking.setStatus.${status}`)}
			onPress={() => void commitBooking({ originalRecord: appointment, status })}
		/>
	));
}
