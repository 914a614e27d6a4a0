import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { KeyedShard, Shard, Table } from "../book/table";
import { shiftInstant, type Instant, type Interval } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import { toMonthShardKey } from "../records/declaration";
import { limits } from "../records/limits";
import { hasSameMember, type Assigned } from "../records/teamMember";
import { compareStrings } from "../text/order";

export type Appointments = Table<Appointment>;

/** A time in one person's calendar. */
export type Slot = Interval & Assigned;

const LONGEST_VISIT_MIN = limits.servicesPerAppointment * limits.maxDurationMin;
const END_OF_TIME: Instant = "9999-12-31T00:00:00.000Z";

/** The one order of appointments, on which all devices agree. */
export function byStart(a: Appointment, b: Appointment): number {
	return (
		compareStrings(a.start, b.start) ||
		compareStrings(a.createdAt, b.createdAt) ||
		compareStrings(a.id, b.id)
	);
}

/** Scheduled and completed appointments take up their time; the others do not. */
export function holdsSlot({ status }: Pick<Appointment, "status">): boolean {
	return status === "scheduled" || status === "completed";
}

export function isCompleted({ status }: Appointment): boolean {
	return status === "completed";
}

export function isScheduled({ status }: Appointment): boolean {
	return status === "scheduled";
}

/** True if `appointment` is scheduled and starts later than `now`. */
export function isUpcoming(appointment: Appointment, now: Instant): boolean {
	return isScheduled(appointment) && appointment.start > now;
}

export const sortedShard = memoizeByReference((shard: Shard<Appointment>): readonly Appointment[] =>
	[...shard.values()].sort(byStart),
);

/** Each month's shard with its key, oldest first. */
export const shardsInOrder = memoizeByReference(
	(appointments: Appointments): readonly KeyedShard<Appointment>[] => appointments.listShards(),
);

/** Binary search for the first index in `sorted` whose appointment starts at or after `instant`. */
function findLowerBound(sorted: readonly Appointment[], instant: Instant): number {
	let [low, high] = [0, sorted.length];
	while (low < high) {
		const middle = Math.floor((low + high) / 2);
		if ((sorted[middle]?.start ?? END_OF_TIME) < instant) low = middle + 1;
		else high = middle;
	}
	return low;
}

/** Appointments of any status that start within the span, in order. */
export function listStartingIn(
	appointments: Appointments,
	{ start, end }: Interval,
): Appointment[] {
	const range = { first: toMonthShardKey(start), last: toMonthShardKey(end) };
	return appointments.listShards(range).flatMap(([, shard]) => {
		const sorted = sortedShard(shard);
		return sorted.slice(findLowerBound(sorted, start), findLowerBound(sorted, end));
	});
}

export function startingFrom(appointments: Appointments, start: Instant): Appointment[] {
	return listStartingIn(appointments, { start, end: END_OF_TIME });
}

/** The starts of all appointments that could overlap the span. */
function reachOf({ start, end }: Interval): Interval {
	return { start: shiftInstant(start, -LONGEST_VISIT_MIN), end };
}

/** Appointments of any status that overlap the span, in order. */
export function overlapping(appointments: Appointments, span: Interval): Appointment[] {
	return listStartingIn(appointments, reachOf(span)).filter(({ end }) => end > span.start);
}

/** Appointments of any status that overlap `slot` in the same person's calendar, in order. */
export function listMemberAppointments(appointments: Appointments, slot: Slot): Appointment[] {
	return overlapping(appointments, slot).filter((other) => hasSameMember(other, slot));
}

/** The first and last shard that `overlapping` looks in. */
export function monthsRead(span: Interval): [first: string, last: string] {
	return [toMonthShardKey(reachOf(span).start), toMonthShardKey(span.end)];
}

/** Unsorted, so that finding one client's appointments does not sort every month. */
const groupShardByClient = memoizeByReference((shard: Shard<Appointment>) =>
	groupBy(shard.values(), ({ clientId }) => clientId),
);

/** A client's appointments of any status, oldest first. */
export function listClientAppointments(
	appointments: Appointments,
	clientId: string,
): Appointment[] {
	return shardsInOrder(appointments)
		.flatMap(([, shard]) => groupShardByClient(shard).get(clientId) ?? [])
		.sort(byStart);
}

interface ClientIndex {
	month: string;
	shard: Shard<Appointment>;
	/** Filled in when a lookup first reaches this month. */
	byClient?: ReadonlyMap<string, readonly Appointment[]>;
}

/** Newest month first. */
const listClientIndexes = memoizeByReference((appointments: Appointments) =>
	shardsInOrder(appointments)
		.map(([month, shard]): ClientIndex => ({ month, shard }))
		.reverse(),
);

/** A client's latest completed appointment that starts earlier than `before`. */
export function findLastVisit(
	appointments: Appointments,
	clientId: string,
	before: Instant = END_OF_TIME,
): Appointment | undefined {
	for (const index of listClientIndexes(appointments)) {
		if (index.month > before) continue;
		index.byClient ??= groupShardByClient(index.shard);
		const visits = index.byClient
			.get(clientId)
			?.filter((visit) => isCompleted(visit) && visit.start < before);
		if (visits?.length) return visits.sort(byStart).at(-1);
	}
	return undefined;
}

const scheduledInShard = memoizeByReference((shard: Shard<Appointment>) =>
	[...shard.values()].filter(isScheduled).sort(byStart),
);

/** Every scheduled appointment, past ones too, in order. */
export function allScheduled(appointments: Appointments): Appointment[] {
	return shardsInOrder(appointments).flatMap(([, shard]) => scheduledInShard(shard));
}
