import { compareByStart, isScheduled, isUpcoming } from "../appointments/lookup";
import type { Book } from "../book/book";
import type { Change } from "../book/changes";
import { groupBy } from "../book/groupBy";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import type { Client } from "../records/client";
import { hasSameMember } from "../records/teamMember";
import type { Message } from "./message";

interface VisitChange {
	kind: "booked" | "moved" | "handedOver" | "cancelled";
	visit: Appointment;
}

function listVisitChanges(
	before: Appointment | null,
	after: Appointment | undefined,
	now: Instant,
): VisitChange[] {
	const wasScheduled = before !== null && isScheduled(before);
	if (wasScheduled && after?.clientId === before.clientId) {
		if (after.end <= now) return [];
		if (after.status === "cancelled") return [{ kind: "cancelled", visit: before }];
		if (!isScheduled(after)) return [];
		if (!hasSameMember(before, after)) return [{ kind: "handedOver", visit: after }];
		return before.start === after.start ? [] : [{ kind: "moved", visit: after }];
	}

	const changes: VisitChange[] = [];
	if (after && isUpcoming(after, now)) changes.push({ kind: "booked", visit: after });
	if (wasScheduled && before.end > now) changes.push({ kind: "cancelled", visit: before });
	return changes;
}

function buildMessage(client: Client, changes: readonly VisitChange[]): Message {
	const standing = changes.filter(({ kind }) => kind !== "cancelled");
	const cancelledVisits = changes
		.filter(({ kind }) => kind === "cancelled")
		.map(({ visit }) => visit);
	const [first] = standing;
	if (!first) return { client, kind: "cancelled", visits: cancelledVisits };
	return { client, kind: first.kind, visits: standing.map(({ visit }) => visit), cancelledVisits };
}

/**
 * One message for each client whose plans an action changed, in the order of their visits.
 * `inverse` reverses the action, and so holds the appointments as they were.
 */
export function listChangeMessages(
	afterAction: Book,
	inverse: readonly Change[],
	now: Instant,
): Message[] {
	const changes = inverse
		.filter((change) => change.kind === "appointments")
		.flatMap(({ id, record }) => listVisitChanges(record, afterAction.appointments.get(id), now))
		.sort((a, b) => compareByStart(a.visit, b.visit));
	return [...groupBy(changes, ({ visit }) => visit.clientId)].flatMap(([clientId, ofClient]) => {
		const client = afterAction.clients.get(clientId);
		return client ? [buildMessage(client, ofClient)] : [];
	});
}
