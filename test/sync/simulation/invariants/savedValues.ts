import { findRecord } from "@halfmoon/domain/book/book";
import { groupBy } from "@halfmoon/domain/book/groupBy";
import { declarations } from "@halfmoon/domain/records/collections";
import { findFieldGroups } from "@halfmoon/domain/sync/fieldGroups";
import { formatValue } from "../trace";
import { filterMatchingCopies, isHeldInConflict } from "./copies";
import { hasValue, listChangedValues } from "./fieldValues";
import { isReportedLoss } from "./reportedLosses";

/** A conflict that an undo brings back holds nothing new, and the server may supersede it. */
const isConflictCopy = ({ kind, after }) => kind === "conflicts" && after !== null;

/** Each field value and deletion of each action that did not fail. */
function listSavedValues({ actions }) {
	return actions
		.filter(({ outcome }) => outcome !== "failed")
		.flatMap((action) =>
			action.edits.flatMap((edit) =>
				listChangedValues(edit).map((value) => ({ ...value, id: edit.id, edit, action })),
			),
		);
}

/** The conflicts that are open or that the owner resolved, each with the book that showed it. */
function listShownConflicts({ phones: [phone], history }) {
	const { book: shownBook } = phone.appStore.book.getState();
	const finalBook = shownBook.storedBook ?? shownBook;
	const resolved = history.actions
		.filter(({ outcome }) => outcome !== "failed")
		.flatMap(({ edits, book }) =>
			edits
				.filter(({ kind, before }) => kind === "conflicts" && before)
				.map(({ before }) => ({ conflict: before, book })),
		);
	return [
		...finalBook.conflicts.all().map((conflict) => ({ conflict, book: finalBook })),
		...resolved,
	];
}

/** A card offers the fields that its conflict names, or else the whole record. */
function isOffered({ conflict, book }, saved) {
	const { kind, id, path } = saved;
	const offersWholeRecord = conflict.fields.length === 0 || !findRecord(book, kind, id);
	return (
		isHeldInConflict(conflict, saved) &&
		(offersWholeRecord || findFieldGroups(kind, conflict.fields).flat().includes(path))
	);
}

/** Checks the `values` that were saved for one record, of which the server has held `rows`. */
function listLostValues(world, values, rows, conflicts) {
	const currentRow = rows.find(({ endTick }) => endTick === Infinity);
	const isPresent = (saved) => currentRow && hasValue(currentRow.version.record, saved);
	const isHeld = (saved) => conflicts.some((shown) => isOffered(shown, saved));
	const wasStored = (saved) => filterMatchingCopies(saved, rows).length > 0;

	/** False if `other` is part of what the saver of `saved` built on. */
	const mayFollow = ({ action: other }, { action }) =>
		other.tick > action.tick ||
		(other.phone !== action.phone && !(other.deliveredStamp <= action.seenStamp));
	const wasRejected = (saved) =>
		!wasStored(saved) &&
		world.history.sentWrites.some(({ id, record }) => id === saved.id && hasValue(record, saved));
	/** The list of rejected edits shows her own value, even where a later one hides it in the book. */
	const correctsRejectedEdit = (action, saved) =>
		action.phone === saved.action.phone && wasRejected(saved);
	const hadSeen = ({ edit, action }, saved) =>
		hasValue(edit.before, saved) ||
		correctsRejectedEdit(action, saved) ||
		declarations[saved.kind].reportsConflicts === false;

	/** A replacement counts only if it is accounted for itself, so a chain must end in the book. */
	function isAccountedFor(saved, isExcused, visited = new Set()) {
		if (isPresent(saved) || isHeld(saved) || isConflictCopy(saved.edit) || isExcused(saved))
			return true;
		visited.add(saved);
		return values.some(
			(other) =>
				!visited.has(other) &&
				(other.path === saved.path || !other.edit.after || !saved.edit.after) &&
				mayFollow(other, saved) &&
				hadSeen(other, saved) &&
				isAccountedFor(other, isExcused, visited),
		);
	}

	return values
		.filter(({ action }) => action.outcome === "saved")
		.filter((saved) => !isAccountedFor(saved, () => false))
		.filter((saved) => {
			// A replacement that was lost before it reached the server cannot have replaced anything there.
			const isExcused = (last) =>
				(wasStored(last) || !wasStored(saved)) && isReportedLoss(world, last);
			return !isAccountedFor(saved, isExcused);
		});
}

/**
 * Field by field, every saved value and deletion is present, was replaced by someone who had seen
 * it, or is held in a conflict. Otherwise every copy of it was destroyed, and the owner was told.
 */
export function* findLostValues(world) {
	const rowsByKey = groupBy(world.history.serverRows, ({ key }) => key);
	const conflictsByRecord = groupBy(listShownConflicts(world), ({ conflict }) => conflict.recordId);
	for (const [key, values] of groupBy(listSavedValues(world.history), ({ edit }) => edit.key)) {
		const conflicts = conflictsByRecord.get(values[0].id) ?? [];
		for (const lost of listLostValues(world, values, rowsByKey.get(key) ?? [], conflicts)) {
			yield `${lost.action.phone.name}'s ${lost.action.name} lost ${key} ${formatValue(lost)}`;
		}
	}
}
