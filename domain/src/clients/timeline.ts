import { isScheduled } from "../appointments/lookup";
import { groupBy } from "../book/groupBy";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";

export interface TimelineRow {
	section: "upcoming" | "history";
	appointment: Appointment;
	/** The later dates of its series that the row also stands for. */
	laterAppointments: readonly Appointment[];
}

/**
 * Arranges a client's `appointments`, given oldest first: upcoming ones, soonest first, then the
 * history, newest first. The future dates of a series share a row, and its cancelled ones another.
 */
export function buildTimeline(appointments: readonly Appointment[], now: Instant): TimelineRow[] {
	const groups = groupBy(appointments, ({ id, seriesId, status, end }) => {
		const isFoldable = seriesId && end > now && (status === "scheduled" || status === "cancelled");
		return isFoldable ? `${seriesId} ${status}` : id;
	});
	const rows = Array.from(groups.values(), ([appointment, ...laterAppointments]): TimelineRow => ({
		section: isScheduled(appointment) && appointment.end > now ? "upcoming" : "history",
		appointment,
		laterAppointments,
	}));
	return [
		...rows.filter(({ section }) => section === "upcoming"),
		...rows.filter(({ section }) => section === "history").reverse(),
	];
}

/** Follows each row whose appointment is in `expandedIds` with a row for each of its later dates. */
export function expandTimeline(
	rows: readonly TimelineRow[],
	expandedIds: ReadonlySet<string>,
): TimelineRow[] {
	return rows.flatMap((row) => {
		const later = expandedIds.has(row.appointment.id) ? row.laterAppointments : [];
		return [row, ...later.map((appointment) => ({ ...row, appointment, laterAppointments: [] }))];
	});
}
