import { countLeadingItems } from "../book/binarySearch";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import { ALL_SHARDS, type KeyedShard, type Shard, type Table } from "../book/table";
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
const NO_APPOINTMENTS: readonly Appointment[] = [];
const END_OF_TIME: Instant = "9999-12-31T00:00:00.000Z";

/** The one order of appointments, on which all devices agree. */
export function compareByStart(a: Appointment, b: Appointment): number {
	if (a.start !== b.start) return a.start < b.start ? -1 : 1;
	return compareStrings(a.createdAt, b.createdAt) || compareStrings(a.id, b.id);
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
	[...shard.values()].sort(compareByStart),
);

/** Each month's shard with its key, oldest first. */
export const shardsInOrder = memoizeByReference(
	(appointments: Appointments): readonly KeyedShard<Appointment>[] => appointments.listShards(),
);

/** The first index in `sorted` whose appointment starts at or after `instant`. */
function findLowerBound(sorted: readonly Appointment[], instant: Instant): number {
	return countLeadingItems(sorted, ({ start }) => start < instant);
}

/** Joins what `select` returns for each shard. `concat` copies in bulk, which `flatMap` does not. */
function collectFromShards(
	shards: readonly KeyedShard<Appointment>[],
	select: (shard: Shard<Appointment>) => readonly Appointment[],
): Appointment[] {
	return NO_APPOINTMENTS.concat(...shards.map((keyedShard) => select(keyedShard[1])));
}

/** Appointments of any status that start within the span, in order. */
export function listStartingIn(
	appointments: Appointments,
	{ start, end }: Interval,
): Appointment[] {
	const range = { first: toMonthShardKey(start), last: toMonthShardKey(end) };
	return collectFromShards(appointments.listShards(range), (shard) => {
		const sorted = sortedShard(shard);
		return sorted.slice(findLowerBound(sorted, start), findLowerBound(sorted, end));
	});
}

export function startingFrom(appointments: Appointments, start: Instant): Appointment[] {
	return listStartingIn(appointments, { start, end: END_OF_TIME });
}

/** The starts of all appointments that could overlap the span. */
function getOverlapSearchSpan({ start, end }: Interval): Interval {
	return { start: shiftInstant(start, -LONGEST_VISIT_MIN), end };
}

/** Entry `i` is the latest end among the first `i + 1` appointments of `sortedShard`. */
const listLatestEnds = memoizeByReference((shard: Shard<Appointment>): readonly Instant[] => {
	let latestEnd = "";
	return sortedShard(shard).map(({ end }) => {
		if (end > latestEnd) latestEnd = end;
		return latestEnd;
	});
});

/** Appointments of any status that overlap the span, in order. */
export function listOverlapping(appointments: Appointments, span: Interval): Appointment[] {
	const [first, last] = monthsRead(span);
	return collectFromShards(appointments.listShards({ first, last }), (shard) => {
		const sorted = sortedShard(shard);
		const endedCount = countLeadingItems(listLatestEnds(shard), (end) => end <= span.start);
		return sorted.slice(endedCount, findLowerBound(sorted, span.end));
	}).filter(({ end }) => end > span.start);
}

/** Appointments of any status that overlap `slot` in the same person's calendar, in order. */
export function listMemberAppointments(appointments: Appointments, slot: Slot): Appointment[] {
	return listOverlapping(appointments, slot).filter((other) => hasSameMember(other, slot));
}

/** The first and last shard that `listOverlapping` looks in. */
export function monthsRead(span: Interval): [first: string, last: string] {
	return [toMonthShardKey(getOverlapSearchSpan(span).start), toMonthShardKey(span.end)];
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
	return collectFromShards(
		shardsInOrder(appointments),
		(shard) => groupShardByClient(shard).get(clientId) ?? NO_APPOINTMENTS,
	).sort(compareByStart);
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
		if (visits?.length) return visits.sort(compareByStart).at(-1);
	}
	return undefined;
}

/** Those of `clientIds` who have no completed appointment that starts earlier than `before`. */
export function findNewClientIds(
	appointments: Appointments,
	clientIds: Iterable<string>,
	before: Instant,
): Set<string> {
	const newIds = new Set(clientIds);
	const earlierShards = appointments.listShards({ ...ALL_SHARDS, last: toMonthShardKey(before) });
	for (const [, shard] of earlierShards.reverse()) {
		if (newIds.size === 0) break;
		shard.forEach((visit) => {
			if (newIds.has(visit.clientId) && isCompleted(visit) && visit.start < before)
				newIds.delete(visit.clientId);
		});
	}
	return newIds;
}

/**
 * Leaves out the visits that were paid in full by one method, which are most of a past month. Scans of
 * the whole history start from this list, so that they read each record only once between them.
 */
export const listNonRoutineAppointments = memoizeByReference(
	(shard: Shard<Appointment>): readonly Appointment[] => {
		const appointments: Appointment[] = [];
		shard.forEach((each) => {
			if (each.status !== "completed" || each.paysLater || each.paymentParts)
				appointments.push(each);
		});
		return appointments;
	},
);

const listScheduledInShard = memoizeByReference(
	(shard: Shard<Appointment>): readonly Appointment[] =>
		listNonRoutineAppointments(shard).filter(isScheduled).sort(compareByStart),
);

/** Every scheduled appointment, past ones too, in order. */
export const listAllScheduled = memoizeByReference(
	(appointments: Appointments): readonly Appointment[] =>
		collectFromShards(shardsInOrder(appointments), listScheduledInShard),
);
