import { listCopies } from "./copies";

const findLastCopy = (copies) => copies.toSorted((a, b) => a.endTick - b.endTick).at(-1);

const isOnServer = ({ phone }) => !phone;

/** True if a restore notice that covers `row` is in the book, or the owner has dismissed one. */
function hasRestoreNotice({ history, serverBook }, row) {
	const dismissed = history.actions
		.filter(({ tick }) => tick > row.endTick)
		.flatMap(({ edits }) => edits.map(({ before }) => before));
	return [...serverBook.listRows().map(({ record }) => record), ...dismissed].some(
		(record) => record?.reason === "serverRestore" && record.occurredAt <= row.version.stamp,
	);
}

/** True if the phone that held `copy` has since said that unsent edits are lost, or would be. */
function hasUnsentEditsNotice({ notices }, { phone, endTick, destroyedBy }) {
	const ownNotices = notices.filter((notice) => notice.phone === phone);
	if (destroyedBy === "wipe") {
		const signOut = ownNotices.findLast(({ type, tick }) => type === "signOut" && tick < endTick);
		return signOut?.warnsOfUnsentEdits ?? false;
	}
	return ownNotices.some(
		({ type, tick, warnsOfUnsentEdits }) =>
			tick > endTick && (type === "lostEdits" || warnsOfUnsentEdits),
	);
}

/** A discard covers the fields at fault, or the whole write if it cannot be sent without them. */
function isDiscarded({ notices }, saved, { phone, paths, startTick, endTick, destroyedBy }) {
	// A running app keeps in memory an edit whose stored copy is corrupt.
	const lastTick = destroyedBy ? Infinity : endTick;
	return notices
		.filter((notice) => notice.type === "discard" && notice.phone === phone)
		.filter(
			({ tick, edit }) => startTick < tick && tick < lastTick && edit.recordIds.includes(saved.id),
		)
		.map(({ edit }) => Object.keys(edit.fieldErrors))
		.some(
			(invalidPaths) =>
				invalidPaths.includes(saved.path) || !paths?.some((path) => invalidPaths.includes(path)),
		);
}

/** True if a fault or the owner, and not the app, ended the last of `copies`, and she knows. */
function isDestroyedWithNotice(world, saved, copies) {
	const lastCopy = findLastCopy(copies);
	if (!lastCopy || lastCopy.endTick === Infinity) return false;
	if (isDiscarded(world.history, saved, lastCopy)) return true;
	if (!lastCopy.destroyedBy) return false;

	const lastRow = findLastCopy(copies.filter(isOnServer));
	if (!lastRow) return hasUnsentEditsNotice(world.history, lastCopy);
	return lastRow.destroyedBy !== undefined && hasRestoreNotice(world, lastRow);
}

/**
 * True if no copy of `saved` survived, and the owner was told. Once a value has lost a merge, the
 * copies that count are those of its conflict.
 */
export function isReportedLoss(world, saved) {
	const { inRecords, inConflicts } = listCopies(world.history, saved);
	return [inRecords, inConflicts].some((copies) => isDestroyedWithNotice(world, saved, copies));
}
