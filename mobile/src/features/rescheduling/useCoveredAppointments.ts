import type { Appointment } from "@halfmoon/domain/records/appointment";
import { listCoveredAppointments } from "@halfmoon/domain/rescheduling/coveredAppointments";
import { useMemo, useState } from "react";
import { useBook } from "../book/useBook";
import { useToday } from "../book/useNow";

export interface CoveredItem {
	/** The appointment as it was when first listed. */
	original: Appointment;
	/** Its current version, while time off still covers it. */
	pending: Appointment | undefined;
}

/**
 * The appointments that the time off `timeOffId` covers, or that any does. A resolved one keeps its
 * place until the list unmounts, so that its client can be told.
 */
export function useCoveredAppointments(timeOffId: string | undefined): CoveredItem[] {
	const book = useBook();
	const today = useToday();
	const timeOff = useMemo(
		() => book.timeOff.all().filter(({ id }) => !timeOffId || id === timeOffId),
		[book.timeOff, timeOffId],
	);
	const covered = listCoveredAppointments(book, today, timeOff);

	const [listed, setListed] = useState(covered);
	const listedIds = new Set(listed.map(({ id }) => id));
	const unlisted = covered.filter(({ id }) => !listedIds.has(id));
	if (unlisted.length > 0) setListed([...listed, ...unlisted]);

	const coveredById = new Map(covered.map((appointment) => [appointment.id, appointment]));
	return listed.map((original) => ({ original, pending: coveredById.get(original.id) }));
}
