import { holdsSlot, type Appointments, type Slot } from "../appointments/lookup";
import { ALL_SHARDS } from "../book/table";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import { toMonthShardKey } from "../records/declaration";
import { hasSameMember } from "../records/teamMember";

function coversSlot(appointment: Appointment | undefined, slot: Slot): boolean {
	if (!appointment || !holdsSlot(appointment) || !hasSameMember(appointment, slot)) return false;
	return appointment.start <= slot.start && appointment.end >= slot.end;
}

/** The slots ending after `now` that an appointment held in `before` and does not in `after`. */
export function listFreedSlots(before: Appointments, after: Appointments, now: Instant): Slot[] {
	const range = { ...ALL_SHARDS, first: toMonthShardKey(now) };
	const currentShards = new Map(after.listShards(range));
	return before.listShards(range).flatMap(([key, shard]) => {
		const currentShard = currentShards.get(key);
		if (currentShard === shard) return [];
		return [...shard.values()]
			.filter((held) => holdsSlot(held) && held.end > now)
			.filter((held) => !coversSlot(currentShard?.get(held.id), held))
			.map(({ start, end, memberId }) => ({ start, end, memberId }));
	});
}
