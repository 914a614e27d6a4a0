import { isUpcoming } from "@halfmoon/domain/appointments/lookup";
import { getSoonerEntryId } from "@halfmoon/domain/openings/waitlist";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useNow } from "../../features/book/useNow";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";

/** Opens the waitlist entry of an upcoming appointment, or starts one. */
export function SoonerButton({ appointment }: { appointment: Appointment }): ReactNode {
	const t = useText();
	const book = useBook();
	const now = useNow();
	const navigation = useBookNavigation();
	if (!isUpcoming(appointment, now)) return null;

	const id = getSoonerEntryId(appointment.id);
	const isWaiting = book.waitlistEntries.get(id)?.clientId === appointment.clientId;
	return (
		<Button
			kind="plain"
			icon={isWaiting ? "play-back" : "play-back-outline"}
			label={t(isWaiting ? "openings.waitingForSooner" : "openings.sooner")}
			onPress={() => navigation.navigate("WaitlistEditor", { id, appointmentId: appointment.id })}
		/>
	);
}
