import { planDeletion } from "../appointments/booking";
import { findClash, type Clash } from "../appointments/clashes";
import { findIntegrityError, type IntegrityError } from "../appointments/integrity";
import { hasSameServices } from "../appointments/lines";
import { isCompleted, isScheduled } from "../appointments/lookup";
import { withStatus } from "../appointments/status";
import type { Book } from "../book/book";
import {
	createPutChange,
	createRemoveChange,
	type Change,
	type EditContext,
	type Plan,
} from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { planClientDeletion } from "../clients/clients";
import {
	planAppointmentMoney,
	type MoneyAnswers,
	type MoneyQuestion,
} from "../payments/appointmentMoney";
import type { Appointment } from "../records/appointment";
import { datedCollections } from "../records/collections";
import type { FieldErrors } from "../records/problems";
import { validateRecord } from "../records/validate";
import { planServiceDeletion } from "../services/services";
import { copyFieldGroups, getFieldValue, type FieldGroup } from "../sync/fieldGroups";
import { getTypedRecord, type FieldValues } from "../sync/version";
import { appliesToEntry, isTextGroup, type ConflictChoice } from "./choices";
import { toConflictEntry, type ConflictEntry, type ConflictGroup } from "./conflictGroups";
import { joinTexts } from "./joinTexts";

export interface ResolutionRequest extends MoneyAnswers {
	/** The group as the owner saw it. A conflict that has joined it since stays for review. */
	group: ConflictGroup;
	choice: ConflictChoice;
	/** Her answer to `askRestoreAsCancelled`. */
	restoreAsCancelledAgreed?: boolean;
}

export type ResolutionError =
	| IntegrityError
	| MoneyQuestion
	| { kind: "invalid"; errors: FieldErrors }
	| { kind: "askRestoreAsCancelled"; clashes: Clash[] };

function toChange({ kind, id }: ConflictEntry, record: FieldValues | null): Change {
	return { kind, id, record } as Change;
}

function planOtherValues(book: Book, { now }: EditContext, entry: ConflictEntry): Change {
	const { kind, current, other, differingGroups } = entry;
	const record = copyFieldGroups(kind, current ?? {}, other ?? {}, differingGroups);
	const before = getTypedRecord("appointments", { kind, record: current });
	const after = getTypedRecord("appointments", { kind, record });
	// A completed visit with other services has used other supplies.
	if (before && after && isCompleted(after) && !hasSameServices(before, after))
		return createPutChange("appointments", withStatus(book, after, "completed", now));
	return toChange(entry, record);
}

function isCompletion(book: Book, change: Change): boolean {
	return (
		change.kind === "appointments" &&
		change.record?.status === "completed" &&
		book.appointments.get(change.id)?.status !== "completed"
	);
}

/** A visit that is moved, reopened or reassigned takes its money along, as in its own editor. */
function planOtherVersions(
	book: Book,
	context: EditContext,
	entries: readonly ConflictEntry[],
	request: ResolutionRequest,
): Plan<ResolutionError> {
	const changes = entries.map((entry) => planOtherValues(book, context, entry));
	// The device that completed or cancelled a visit has already settled its deposit.
	const completions = changes.filter((change) => isCompletion(book, change));
	const plan = planAppointmentMoney(
		book,
		changes.filter((change) => !completions.includes(change)),
		{ ...request, depositOutcome: "credit" },
		context.now,
	);
	return "error" in plan ? plan : [...completions, ...plan];
}

/** Joins the entry's texts. If other fields differ too, its conflict stays and holds only those. */
function planJoinedTexts(entry: ConflictEntry): Change[] {
	const { conflict, kind, current, other, differingGroups } = entry;
	const joinGroup = (record: FieldValues, group: FieldGroup): FieldValues => {
		const [path] = group;
		const [name = path, key] = path.split(".");
		const text = joinTexts(name, getFieldValue(record, path), getFieldValue(other ?? {}, path));
		return copyFieldGroups(kind, record, { [name]: key ? { [key]: text } : text }, [group]);
	};
	const record = differingGroups.filter(isTextGroup).reduce(joinGroup, current ?? {});
	const fields = differingGroups.filter((group) => !isTextGroup(group)).flat();
	const remainingConflicts =
		fields.length > 0 ? [createPutChange("conflicts", { ...conflict, fields })] : [];
	return [toChange(entry, record), ...remainingConflicts];
}

/** A new, unpaid appointment at the time to which a completed visit was moved. */
function planBookingAtOtherTime({ now, newId }: EditContext, entry: ConflictEntry): Change {
	const moved = entry.other as Appointment;
	return createPutChange("appointments", {
		id: deriveId("conflict booking", entry.conflict.id),
		clientId: moved.clientId,
		memberId: moved.memberId,
		start: moved.start,
		end: moved.end,
		services: moved.services.map((line) => ({ ...line, id: newId() })),
		priceCents: moved.priceCents,
		customPrice: moved.customPrice,
		notes: moved.notes,
		seriesId: moved.seriesId,
		seriesEveryWeeks: moved.seriesEveryWeeks,
		agreedTimeOffIds: moved.agreedTimeOffIds,
		status: "scheduled",
		paymentMethod: null,
		paymentParts: null,
		paysLater: null,
		tipCents: null,
		tipMethod: null,
		feeCents: null,
		depositMonth: null,
		visitNote: null,
		completedAt: null,
		supplyUse: null,
		createdAt: now,
		updatedAt: now,
	});
}

/** A scheduled appointment whose time has been taken comes back as cancelled, once she agrees. */
function planRestoration(
	book: Book,
	entries: readonly ConflictEntry[],
	{ restoreAsCancelledAgreed }: ResolutionRequest,
): Plan<ResolutionError> {
	let { appointments } = book;
	const clashes: Clash[] = [];
	const changes: Change[] = [];
	for (const entry of entries) {
		const change = toChange(entry, entry.other);
		const appointment = change.kind === "appointments" ? change.record : null;
		const conflictingAppointment =
			appointment && isScheduled(appointment) && findClash(appointments, appointment);
		if (conflictingAppointment) {
			clashes.push({ appointment, conflictingAppointment });
			changes.push(createPutChange("appointments", { ...appointment, status: "cancelled" }));
		} else {
			if (appointment) appointments = appointments.addRecords([appointment]);
			changes.push(change);
		}
	}
	return clashes.length > 0 && !restoreAsCancelledAgreed
		? { error: { kind: "askRestoreAsCancelled", clashes } }
		: changes;
}

/** Deletes by the same rules as the record's own screen, so a client's past visits stay. */
function planDeletions(
	book: Book,
	{ now }: EditContext,
	entries: readonly ConflictEntry[],
	{ paymentOutcome }: ResolutionRequest,
): Plan<ResolutionError> {
	const clientIds = new Set<unknown>(
		entries.filter(({ kind }) => kind === "clients").map(({ id }) => id),
	);
	const plans = entries.map(({ kind, id, current }): Plan<ResolutionError> => {
		if (kind === "clients") return planClientDeletion(book, id, now);
		if (kind === "services") return planServiceDeletion(book, id);
		if (kind === "owner" || clientIds.has(current?.clientId)) return [];
		if (kind === "appointments") return planDeletion(book, id, "thisOne", paymentOutcome);
		return [createRemoveChange(kind, id)];
	});
	return (
		plans.find((plan) => "error" in plan) ?? plans.flatMap((plan) => ("error" in plan ? [] : plan))
	);
}

function planChoice(
	book: Book,
	context: EditContext,
	entries: readonly ConflictEntry[],
	request: ResolutionRequest,
): Plan<ResolutionError> {
	switch (request.choice) {
		case "keepCurrent":
			return [];
		case "useOther":
			return planOtherVersions(book, context, entries, request);
		case "keepBoth":
			return entries.flatMap(planJoinedTexts);
		case "bookOtherTime":
			return entries.map((entry) => planBookingAtOtherTime(context, entry));
		case "restore":
			return planRestoration(book, entries, request);
		case "delete":
			return planDeletions(book, context, entries, request);
	}
}

/** The entries of `group` whose conflicts are still in `book`, compared with its records again. */
function listCurrentEntries(book: Book, group: ConflictGroup): ConflictEntry[] {
	const entries = group.entries
		.flatMap(({ conflict }) => book.conflicts.get(conflict.id) ?? [])
		.map((conflict) => toConflictEntry(book, conflict));
	// A missing record may be in an unread month. Listing the shards makes the commit load them all.
	for (const name of datedCollections) {
		if (entries.some(({ kind, current }) => kind === name && !current)) book[name].listShards();
	}
	return entries;
}

/** Applies the owner's choice to the entries that it concerns, and removes their conflicts. */
export function planConflictResolution(
	book: Book,
	context: EditContext,
	request: ResolutionRequest,
): Plan<ResolutionError> {
	const entries = listCurrentEntries(book, request.group);
	const chosenEntries = entries.filter((entry) =>
		appliesToEntry(request.choice, entry, context.now),
	);
	const changes = planChoice(book, context, chosenEntries, request);
	if ("error" in changes) return changes;

	for (const { kind, record } of changes) {
		const validated = record && validateRecord(kind, record);
		if (validated?.ok === false) return { error: { kind: "invalid", errors: validated.errors } };
	}
	const error = findIntegrityError(book, changes, context.now);
	if (error) return { error };

	const changedIds = new Set(changes.map(({ id }) => id));
	const removals = entries
		.filter((entry) => entry.state === "settled" || chosenEntries.includes(entry))
		.filter(({ conflict }) => !changedIds.has(conflict.id))
		.map(({ conflict }) => createRemoveChange("conflicts", conflict.id));
	return [...changes, ...removals];
}
