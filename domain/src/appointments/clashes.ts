import type { Book } from "../book/book";
import { applyChanges, type Change } from "../book/changes";
import { memoizeByReference } from "../book/memoize";
import { ALL_SHARDS, type Shard, type ShardRange } from "../book/table";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import { hasSameMember } from "../records/teamMember";
import {
	compareByStart,
	holdsSlot,
	listMemberAppointments,
	sortedShard,
	type Appointments,
	type Slot,
} from "./lookup";

export interface Clash {
	appointment: Appointment;
	/** The appointment that already has the time. */
	conflictingAppointment: Appointment;
}

/** The same person's first appointment that holds any of `slot`, other than `slot.id` itself. */
export function findClash(
	appointments: Appointments,
	slot: Slot & { id?: string },
): Appointment | undefined {
	return listMemberAppointments(appointments, slot).find(
		(other) => other.id !== slot.id && holdsSlot(other),
	);
}

/** Where two devices booked one time, the later appointment is flagged with the earlier one. */
export function flaggedClash(
	appointments: Appointments,
	appointment: Appointment,
): Appointment | undefined {
	const other = holdsSlot(appointment) ? findClash(appointments, appointment) : undefined;
	return other && compareByStart(other, appointment) < 0 ? other : undefined;
}

export function takesNewTime(
	before: Appointment | undefined,
	after: Slot & Pick<Appointment, "status">,
): boolean {
	if (!holdsSlot(after)) return false;
	if (!before || !holdsSlot(before) || !hasSameMember(before, after)) return true;
	return after.start < before.start || after.end > before.end;
}

/**
 * The first double booking that these changes would make. A clash that came from another device
 * does not block an edit that takes no new time, such as completing the visit.
 */
export function clashMadeBy(book: Book, changes: readonly Change[]): Clash | undefined {
	const { appointments } = applyChanges(
		book,
		changes.filter(({ kind }) => kind === "appointments"),
	);
	for (const { kind, id, record } of changes) {
		if (kind !== "appointments" || !record || !takesNewTime(book.appointments.get(id), record))
			continue;
		const conflictingAppointment = findClash(appointments, record);
		if (conflictingAppointment) return { appointment: record, conflictingAppointment };
	}
	return undefined;
}

/** By `memberId`, the latest end of that person's appointments. */
type LatestEnds = ReadonlyMap<string | null, Instant>;

/** Finds those of `inOrder` that begin before an earlier one of the same person has ended. */
function scanForClashes(
	inOrder: readonly Appointment[],
	earlierEnds: LatestEnds,
): { flagged: Appointment[]; latestEnds: LatestEnds } {
	const flagged: Appointment[] = [];
	const latestEnds = new Map(earlierEnds);
	for (const appointment of inOrder.filter(holdsSlot)) {
		const latestEnd = latestEnds.get(appointment.memberId) ?? "";
		if (appointment.start < latestEnd) flagged.push(appointment);
		if (appointment.end > latestEnd) latestEnds.set(appointment.memberId, appointment.end);
	}
	return { flagged, latestEnds };
}

const scanShard = memoizeByReference((shard: Shard<Appointment>) =>
	scanForClashes(sortedShard(shard), new Map()),
);

/** Every flagged appointment in the months of `range`, in order. */
export function listAllClashes(
	appointments: Appointments,
	range: ShardRange = ALL_SHARDS,
): Clash[] {
	let latestEnds: LatestEnds = new Map();
	return appointments.listShards(range).flatMap(([month, shard]) => {
		const spillsIn = [...latestEnds.values()].some((end) => end > month);
		const scan = spillsIn ? scanForClashes(sortedShard(shard), latestEnds) : scanShard(shard);
		latestEnds = scan.latestEnds;
		return scan.flagged.flatMap((appointment) => {
			const conflictingAppointment = flaggedClash(appointments, appointment);
			return conflictingAppointment ? { appointment, conflictingAppointment } : [];
		});
	});
}
