// Keeps every scheduled future appointment with its client, whichever of a deletion and a
// concurrent booking or edit reaches the server first.

import { holdsSlot, isUpcoming } from "../appointments/lookup";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import { getPatternId } from "../records/seriesPattern";
import type { MergeResult } from "./merge";
import { ActionError } from "./validateWrite";
import {
	createTombstone,
	getLatestTime,
	getRecordKey,
	getTypedRecord,
	type RecordRef,
	type Version,
	type Write,
} from "./version";
import type { WorkingSet } from "./workingSet";

/** The outcome for one record of an action, before it is stored. */
export interface PendingMerge extends MergeResult {
	stored: Version | undefined;
	/** Undefined for an appointment that is deleted only because its client is. */
	write?: Write;
}

/** By record key. */
export type PendingMerges = Map<string, PendingMerge>;

function toClientRef({ clientId }: Appointment): RecordRef {
	return { kind: "clients", id: clientId };
}

/** Appointments that start later than this go with a client who is deleted at `deletedAt`. */
function getDeletionCutoff(deletedAt: Instant, now: Instant): Instant {
	return deletedAt < now ? deletedAt : now;
}

/** True if the appointment was already booked for this client, and this merge does not renew it. */
function isExistingBooking({ stored }: PendingMerge, merged: Appointment, now: Instant): boolean {
	const previous = getTypedRecord("appointments", stored);
	if (previous?.clientId !== merged.clientId) return false;
	return isUpcoming(previous, now) || !isUpcoming(merged, now);
}

function isAffectedByDeletion(
	{ stored }: PendingMerge,
	appointment: Appointment,
	deletedAt: Instant,
): boolean {
	const wasDeletedWithClient = stored?.record === null && stored.updatedAt === deletedAt;
	const isLater = appointment.start > deletedAt || appointment.createdAt > deletedAt;
	return wasDeletedWithClient || (holdsSlot(appointment) && isLater);
}

/**
 * A tombstone holds no personal data, so an action that edits or books a deleted client is rejected
 * with `client_missing` until the device sends its copies of her and her appointments with it.
 */
export async function requireClients(
	records: WorkingSet,
	merges: PendingMerges,
	{ hasDependencies, now }: { hasDependencies: boolean; now: Instant },
): Promise<void> {
	for (const merge of merges.values()) {
		const { write, stored, version } = merge;
		if (!write?.record) continue;
		const record = { kind: write.kind, id: write.id };
		const editsDeletedClient =
			write.kind === "clients" && stored?.record === null && typeof write.base === "object";
		if (editsDeletedClient && !hasDependencies) {
			throw new ActionError({ code: "client_missing", record });
		}

		const appointment = getTypedRecord("appointments", version.record ? version : write);
		if (!appointment || isExistingBooking(merge, appointment, now)) continue;
		const clientRef = toClientRef(appointment);
		if (merges.has(getRecordKey(clientRef))) continue;
		await records.load([clientRef]);
		const client = records.get(clientRef);
		if (client?.record) continue;

		const isOrphaned = isUpcoming(appointment, now);
		const isAffected = client && isAffectedByDeletion(merge, appointment, client.updatedAt);
		if (!hasDependencies && (isOrphaned || isAffected)) {
			throw new ActionError({ code: "client_missing", record });
		}
		if (isOrphaned && version.record) {
			throw new ActionError({ code: "invalid", record, fields: { clientId: "required" } });
		}
	}
}

/** Reverts the deletions of the client and of her records, and reports them as lost. */
function cancelClientDeletion(merges: PendingMerges, client: PendingMerge): void {
	for (const [key, merge] of merges) {
		const { stored, write } = merge;
		const isHers = stored?.record?.clientId === client.version.id;
		if (stored?.record && write?.record === null && (merge === client || isHers)) {
			const loss = { record: null, fields: [] };
			merges.set(key, { stored, write, version: stored, applied: false, loss });
		}
	}
}

/** True if another device booked her, or edited her bookings, after this deletion was made. */
function hasLaterActivity(appointments: readonly Version[], deletedAt: Instant): boolean {
	return appointments.some(({ updatedAt }) => updatedAt >= deletedAt);
}

/** Deletes the upcoming appointments that the deleted client still has, and reports them as lost. */
function deleteUpcomingAppointments(
	merges: PendingMerges,
	candidates: readonly PendingMerge[],
	tombstone: Version,
	cutoff: Instant,
): void {
	for (const merge of candidates) {
		const { version } = merge;
		const appointment = getTypedRecord("appointments", version);
		if (appointment?.clientId !== tombstone.id || !isUpcoming(appointment, cutoff)) continue;
		merges.set(getRecordKey(version), {
			...merge,
			version: createTombstone(version, getLatestTime([tombstone.updatedAt, version.updatedAt])),
			applied: false,
			loss: { record: appointment, fields: [] },
		});
	}
}

/** Deletes the patterns of the deleted client's series in `merges`, since they hold her notes. */
async function deleteSeriesPatterns(
	records: WorkingSet,
	merges: PendingMerges,
	tombstone: Version,
): Promise<void> {
	const seriesIds = new Set([...merges.values()].map(({ loss }) => loss?.record?.seriesId));
	const refs = [...seriesIds]
		.filter((seriesId) => typeof seriesId === "string")
		.map((seriesId): RecordRef => ({ kind: "seriesPatterns", id: getPatternId(seriesId) }));
	await records.load(refs);
	for (const ref of refs) {
		const stored = records.get(ref);
		const { version = stored, write } = merges.get(getRecordKey(ref)) ?? {};
		if (version?.record?.clientId !== tombstone.id) continue;
		merges.set(getRecordKey(ref), {
			stored,
			write,
			version: createTombstone(version, getLatestTime([tombstone.updatedAt, version.updatedAt])),
			applied: false,
			loss: { record: version.record, fields: [] },
		});
	}
}

/** Once any part of a client's deletion is a conflict, it must be able to restore all of them. */
function completeDeletionLosses(merges: PendingMerges, clientId: string): void {
	const deletions = [...merges.values()].filter(
		({ stored, version }) =>
			version.record === null &&
			(getTypedRecord("clients", stored)?.id === clientId || stored?.record?.clientId === clientId),
	);
	if (!deletions.some(({ loss }) => loss)) return;
	for (const merge of deletions)
		merge.loss ??= { record: merge.stored?.record ?? null, fields: [] };
}

/** Updates `merges` so that a client and her future appointments stay or are deleted together. */
export async function resolveClientDeletions(
	records: WorkingSet,
	merges: PendingMerges,
	now: Instant,
): Promise<void> {
	const clients = [...merges.values()].filter(({ version }) => version.kind === "clients");
	for (const client of clients) {
		const { write, stored, version } = client;
		const isDeletion = write?.record === null && Boolean(stored?.record);
		if (!isDeletion && version.record) continue;

		const deletedAt = isDeletion ? write.updatedAt : version.updatedAt;
		const cutoff = getDeletionCutoff(deletedAt, now);
		const appointments = isDeletion ? await records.listClientAppointments(version.id, cutoff) : [];
		if (version.record || hasLaterActivity(appointments, deletedAt)) {
			cancelClientDeletion(merges, client);
			continue;
		}
		const unwritten = appointments
			.filter((appointment) => !merges.has(getRecordKey(appointment)))
			.map((appointment) => ({ stored: appointment, version: appointment, applied: false }));
		deleteUpcomingAppointments(merges, [...merges.values(), ...unwritten], version, cutoff);
		await deleteSeriesPatterns(records, merges, version);
		completeDeletionLosses(merges, version.id);
	}
}
