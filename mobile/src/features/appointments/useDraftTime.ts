import { takesNewTime } from "@halfmoon/domain/appointments/clashes";
import type { SlotQuery } from "@halfmoon/domain/appointments/freeTimes";
import { getLinesSpan } from "@halfmoon/domain/appointments/revise";
import { findBlockingAppointment } from "@halfmoon/domain/appointments/series";
import { type Interval, minutesIn } from "@halfmoon/domain/calendar/interval";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { useWatch } from "react-hook-form";
import { useBookSelector, useSpanIsRead } from "../book/useBook";
import { parseDraftLines, type DraftLine } from "./appointmentDraft";
import type { AppointmentEditor } from "./useAppointmentEditor";

interface DraftTime {
	span: Interval;
	services: DraftLine[];
	/** Finds other times for the draft. */
	query: SlotQuery & { memberId: string };
	/** The overlapping appointment that would block the save. */
	clashingAppointment: Appointment | undefined;
}

/** The draft's time span and clash, recomputed on each edit. */
export function useDraftTime({ form, id, stored }: AppointmentEditor): DraftTime {
	const [memberId, start, services] = useWatch({
		control: form.control,
		name: ["memberId", "start", "services"],
	});
	const span = getLinesSpan(start, parseDraftLines(services));
	const isLoaded = useSpanIsRead(span);
	const slot = { ...span, memberId, status: stored?.status ?? "scheduled" };
	const clashingAppointment = useBookSelector(({ appointments }) => {
		const current = appointments.get(id);
		return isLoaded && takesNewTime(current, slot)
			? findBlockingAppointment(appointments, current, slot)
			: undefined;
	});
	return {
		span,
		services,
		query: { id, memberId, start, minutes: minutesIn(span), services },
		clashingAppointment,
	};
}
