import { findClash } from "../appointments/clashes";
import { isUpcoming, startingFrom } from "../appointments/lookup";
import type { Book } from "../book/book";
import { createPutChange, type Change } from "../book/changes";
import { isSameValue } from "../book/equality";
import { listHoursConflicts } from "../calendar/availability";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import { getMemberId } from "../records/teamMember";
import { assigneeSchema } from "../records/teamMemberSchema";
import { getMember, offersServices } from "./members";

export interface HandOver {
	fromMemberId: string;
	toMemberId: string;
}

/** Why a colleague cannot take an appointment: she is booked, away, or does not do its services. */
export type HandOverObstacle = "clash" | "hours" | "services";

export interface HandOverItem {
	appointment: Appointment;
	obstacle: HandOverObstacle | null;
}

export function listUpcomingAppointments(
	book: Book,
	memberId: string,
	now: Instant,
): Appointment[] {
	return startingFrom(book.appointments, now).filter(
		(appointment) => isUpcoming(appointment, now) && getMemberId(appointment) === memberId,
	);
}

function findObstacle(
	book: Book,
	before: Appointment,
	after: Appointment,
): HandOverObstacle | null {
	if (!offersServices(getMember(book, getMemberId(after)), after.services)) return "services";
	if (findClash(book.appointments, after)) return "clash";
	// Such as a late finish, which the owner agreed to when she booked it.
	const agreedConflicts = listHoursConflicts(book, before).filter(({ kind }) => kind !== "closed");
	const isAway = listHoursConflicts(book, after).some(
		(conflict) => !agreedConflicts.some((agreed) => isSameValue(agreed, conflict)),
	);
	return isAway ? "hours" : null;
}

/** Each upcoming appointment of `fromMemberId`, with what keeps `toMemberId` from taking it. */
export function previewHandOver(
	book: Book,
	{ fromMemberId, toMemberId }: HandOver,
	now: Instant,
): HandOverItem[] {
	const memberId = assigneeSchema.parse(toMemberId);
	let { appointments } = book;
	return listUpcomingAppointments(book, fromMemberId, now).map((appointment) => {
		const handedOver = { ...appointment, memberId };
		const obstacle = findObstacle({ ...book, appointments }, appointment, handedOver);
		if (!obstacle) appointments = appointments.with([[appointment.id, handedOver]]);
		return { appointment, obstacle };
	});
}

function canTakeSeries(items: readonly HandOverItem[], seriesId: string): boolean {
	const dates = items.filter(({ appointment }) => appointment.seriesId === seriesId);
	return dates.filter(({ obstacle }) => !obstacle).length > dates.length / 2;
}

/**
 * Hands over each upcoming appointment that the colleague can take. She also gets the pattern of a
 * series if she takes most of its remaining dates.
 */
export function planHandOver(book: Book, handOver: HandOver, now: Instant): Change[] {
	const memberId = assigneeSchema.parse(handOver.toMemberId);
	const items = previewHandOver(book, handOver, now);
	const appointments = items
		.filter(({ obstacle }) => !obstacle)
		.map(({ appointment }) => appointment);
	const patterns = book.seriesPatterns
		.all()
		.filter((pattern) => getMemberId(pattern) === handOver.fromMemberId)
		.filter((pattern) => canTakeSeries(items, pattern.seriesId));
	return [
		...appointments.map((appointment) =>
			createPutChange("appointments", { ...appointment, memberId }),
		),
		...patterns.map((pattern) => createPutChange("seriesPatterns", { ...pattern, memberId })),
	];
}
