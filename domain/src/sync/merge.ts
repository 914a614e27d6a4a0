import { isDerivedId } from "../book/derivedIds";
import {
	buildFieldTimes,
	CLOCK_FIELDS,
	copyFieldGroups,
	differsInGroup,
	findFieldGroups,
	getFieldTime,
	getFieldValue,
	listFieldGroups,
	type FieldGroup,
} from "./fieldGroups";
import {
	createTombstone,
	getDeclaration,
	getLatestTime,
	getTimeAfter,
	type FieldValues,
	type RecordRef,
	type Version,
	type Write,
} from "./version";

/** Values that lost a merge although the winner had not seen them. */
export interface MergeLoss {
	/** The record as it would be with those values. Null where a deletion lost. */
	record: FieldValues | null;
	/** Empty where the whole record lost. */
	fields: readonly string[];
}

export interface MergeResult {
	/** The stored version itself if the write changes nothing. */
	version: Version;
	/** True if every changed field of the write won. */
	applied: boolean;
	loss?: MergeLoss;
}

type Live<T> = T & { record: FieldValues };

function isLive<T extends Version>(version: T): version is Live<T> {
	return version.record !== null;
}

function isFinal({ kind }: RecordRef, record: FieldValues): boolean {
	return getDeclaration(kind).finalState?.isFinal(record) ?? false;
}

/** A record that is resent after a restore has field times if it was edited, and merges by them. */
function isDerivedCreation({ id, base, fieldTimes }: Write): boolean {
	return base === "absent" && isDerivedId(id) && fieldTimes === null;
}

/** The record as the writer saw it before the edit. */
function getSeenRecord({ record, base }: Write): FieldValues {
	return { ...record, ...(typeof base === "object" && base) };
}

/** The groups of `storedRecord` that hold values which the writer had not seen. */
export function listUnseenGroups(storedRecord: FieldValues, write: Write): FieldGroup[] {
	const seenRecord = getSeenRecord(write);
	return listFieldGroups(write.kind).filter((group) =>
		differsInGroup(storedRecord, seenRecord, group),
	);
}

function toVersion(write: Write, updatedAt: string = write.updatedAt): Version {
	const { kind, id, record } = write;
	if (!record) return createTombstone(write, updatedAt);
	const fieldTimes = buildFieldTimes(kind, updatedAt, (group) => getFieldTime(write, group));
	return { kind, id, updatedAt, record: { ...record, updatedAt }, fieldTimes };
}

function mergeDeletion(stored: Version, write: Write): MergeResult {
	const isLater = write.updatedAt > stored.updatedAt;
	if (!isLive(stored)) return { version: isLater ? toVersion(write) : stored, applied: isLater };

	const missedFinalState =
		write.base !== undefined &&
		isFinal(write, stored.record) &&
		!isFinal(write, getSeenRecord(write));
	if (!isLater || missedFinalState) {
		return { version: stored, applied: false, loss: { record: null, fields: [] } };
	}
	const fields = listUnseenGroups(stored.record, write).flat();
	const loss = fields.length > 0 ? { record: stored.record, fields } : undefined;
	return { version: toVersion(write), applied: true, loss };
}

function mergeOverTombstone(tombstone: Version, write: Live<Write>): MergeResult {
	const entersFinalState = isFinal(write, write.record) && !isFinal(write, getSeenRecord(write));
	if (isDerivedCreation(write) || !(write.updatedAt > tombstone.updatedAt || entersFinalState)) {
		const loss = { record: write.record, fields: write.changedFields };
		return { version: tombstone, applied: false, loss };
	}
	return {
		version: toVersion(write, getTimeAfter(write.updatedAt, [tombstone.updatedAt])),
		applied: true,
		loss: write.base === "deleted" ? undefined : { record: null, fields: [] },
	};
}

/** `stored` with a later `updatedAt`, and with its values and field times unchanged. */
function advanceUpdatedAt(stored: Live<Version>, updatedAt: string): Version {
	if (updatedAt <= stored.updatedAt) return stored;
	const { kind, id, record } = stored;
	const fieldTimes = buildFieldTimes(kind, updatedAt, (group) => getFieldTime(stored, group));
	return { kind, id, updatedAt, record: { ...record, updatedAt }, fieldTimes };
}

/**
 * The record already exists, and may have been edited since, so the creation changes no field. One
 * that undoes a deletion still advances `updatedAt`, because a restore can make that arrive later.
 */
function mergeRepeatedCreation(stored: Live<Version>, write: Live<Write>): MergeResult {
	const lostGroups = listUnseenGroups(stored.record, write).filter((group) =>
		group.some(
			(path) => !CLOCK_FIELDS.includes(path) && getFieldValue(write.record, path) !== null,
		),
	);
	const record = copyFieldGroups(write.kind, stored.record, write.record, lostGroups);
	const loss = lostGroups.length > 0 ? { record, fields: lostGroups.flat() } : undefined;
	const version = write.base === "deleted" ? advanceUpdatedAt(stored, write.updatedAt) : stored;
	return { version, applied: false, loss };
}

/** For two final sides. Returns `laterGroups`, with the charge and the state taken from one side. */
function alignCheckoutGroups(
	stored: Live<Version>,
	write: Live<Write>,
	laterGroups: FieldGroup[],
): FieldGroup[] {
	const fields = getDeclaration(write.kind).finalState?.checkoutFields;
	if (!fields) return laterGroups;
	const [state, charge, payment] = [fields.state, fields.charge, fields.payment].flatMap((name) =>
		findFieldGroups(write.kind, [name]),
	);
	if (!state || !charge || !payment) return laterGroups;
	const sharesState = getFieldTime(write, state) === getFieldTime(stored, state);
	if (sharesState || !differsInGroup(stored.record, write.record, charge)) return laterGroups;

	const changedGroups = findFieldGroups(write.kind, write.changedFields);
	const hasLaterCharge =
		(changedGroups.includes(state) || changedGroups.includes(charge)) &&
		getFieldTime(write, charge) > getFieldTime(stored, charge);
	const hasUnseenPayment = listUnseenGroups(stored.record, write).includes(payment);
	const writeWins = laterGroups.includes(payment) || (hasLaterCharge && !hasUnseenPayment);
	const otherGroups = laterGroups.filter((group) => group !== state && group !== charge);
	return writeWins ? [...otherGroups, state, charge] : otherGroups;
}

/** The later time wins each group. Where one side alone is final, it wins the locked groups. */
function listWinningGroups(
	stored: Live<Version>,
	write: Live<Write>,
	changedGroups: readonly FieldGroup[],
): FieldGroup[] {
	const { kind } = write;
	const laterGroups = changedGroups.filter(
		(group) => getFieldTime(write, group) > getFieldTime(stored, group),
	);
	if (write.base === undefined) return laterGroups;
	const isWriteFinal = isFinal(write, write.record);
	const isStoredFinal = isFinal(write, stored.record);
	if (isWriteFinal && isStoredFinal) return alignCheckoutGroups(stored, write, laterGroups);

	const isLocked =
		isWriteFinal !== isStoredFinal &&
		isFinal(write, copyFieldGroups(kind, stored.record, write.record, laterGroups));
	if (!isLocked) return laterGroups;

	const lockedGroups = findFieldGroups(kind, getDeclaration(kind).finalState?.lockedFields ?? []);
	const otherGroups = laterGroups.filter((group) => !lockedGroups.includes(group));
	return isWriteFinal ? [...otherGroups, ...lockedGroups] : otherGroups;
}

/** The write's changed fields, without those that it auto-fills after another device has. */
function listFieldsToMerge(stored: Live<Version>, write: Live<Write>): readonly string[] {
	if (write.base === undefined) return write.changedFields;
	const { autoFilledFields = [] } = getDeclaration(write.kind);
	const alreadyFilled = autoFilledFields.filter(
		(name) =>
			getFieldValue(getSeenRecord(write), name) === null &&
			getFieldValue(stored.record, name) !== null,
	);
	return write.changedFields.filter((path) => !alreadyFilled.includes(path));
}

function mergeFields(stored: Live<Version>, write: Live<Write>): MergeResult {
	const { kind, id } = write;
	const changedGroups =
		write.base === "absent"
			? listFieldGroups(kind)
			: findFieldGroups(kind, listFieldsToMerge(stored, write));
	const winningGroups = listWinningGroups(stored, write, changedGroups);
	const losingGroups = changedGroups.filter((group) => !winningGroups.includes(group));

	const updatedAt = getLatestTime([stored.updatedAt, write.updatedAt]);
	const record = {
		...copyFieldGroups(kind, stored.record, write.record, winningGroups),
		updatedAt,
	};
	const fieldTimes = buildFieldTimes(kind, updatedAt, (group) =>
		getFieldTime(winningGroups.includes(group) ? write : stored, group),
	);
	// A later write without a base advances `updatedAt` even if it sends no field.
	const isChanged = winningGroups.length > 0 || (!write.base && updatedAt > stored.updatedAt);
	const version = isChanged ? { kind, id, updatedAt, record, fieldTimes } : stored;
	const applied = isChanged && losingGroups.length === 0;
	if (write.base === undefined) return { version, applied };

	const differs = (group: FieldGroup): boolean =>
		differsInGroup(stored.record, write.record, group);
	const seenRecord = getSeenRecord(write);
	const lostByWrite = losingGroups.filter(differs);
	const lostByStored = winningGroups
		.filter(differs)
		.filter((group) => differsInGroup(stored.record, seenRecord, group));
	const fields = [...lostByWrite, ...lostByStored].flat();
	if (fields.length === 0) return { version, applied };

	const withStoredValues = copyFieldGroups(kind, record, stored.record, lostByStored);
	const lostRecord = copyFieldGroups(kind, withStoredValues, write.record, lostByWrite);
	return { version, applied, loss: { record: lostRecord, fields } };
}

function mergeVersions(stored: Version | undefined, write: Write): MergeResult {
	if (!stored) return { version: toVersion(write), applied: true };
	if (!isLive(write)) return mergeDeletion(stored, write);
	if (!isLive(stored)) return mergeOverTombstone(stored, write);
	if (write.base === "deleted" || isDerivedCreation(write)) {
		return mergeRepeatedCreation(stored, write);
	}
	return mergeFields(stored, write);
}

/**
 * Merges `write` into `stored`: last write wins for each field group, and a tie keeps the stored
 * value. The server stores the result, and the phone shows it while the write is queued.
 */
export function mergeWrite(stored: Version | undefined, write: Write): MergeResult {
	const result = mergeVersions(stored, write);
	const { reportsConflicts = true } = getDeclaration(write.kind);
	return reportsConflicts && write.base !== undefined ? result : { ...result, loss: undefined };
}
