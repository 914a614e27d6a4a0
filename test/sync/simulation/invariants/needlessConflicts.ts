import { hasValue, listChangedValues } from "./fieldValues";

/** Only these can make a conflict out of edits that were not concurrent. */
const CONFLICT_CAUSING_FAULTS = ["backUpOrRestore", "corruptValue", "setClock"];

const hasSeen = (action, other) => other.deliveredStamp <= action.seenStamp;

const areConcurrent = (a, b) => a.phone !== b.phone && !hasSeen(a, b) && !hasSeen(b, a);

function listClientIds({ kind, id, before, after }) {
	return kind === "clients" ? [id] : [before?.clientId, after?.clientId].filter(Boolean);
}

/** True if `edit` cannot stand together with the concurrent `other`, as to `fields`. */
function contradictsEdit(edit, other, fields) {
	if (!edit.after || !other.after) return edit.after !== other.after;
	const listValues = (each) => listChangedValues(each).filter(({ path }) => fields.includes(path));
	const setsEveryField = !other.before || other.after.status === "completed";
	return (
		(setsEveryField || listValues(other).length > 0) &&
		listValues(edit).some((value) => !hasValue(other.after, value))
	);
}

function hasConcurrentPair(edits, matches) {
	return edits.some((a) => edits.some((b) => areConcurrent(a.action, b.action) && matches(a, b)));
}

function isJustified({ recordId, fields }, allEdits) {
	const edits = allEdits.filter(({ id }) => id === recordId);
	return hasConcurrentPair(edits, (a, b) => contradictsEdit(a, b, fields));
}

/** True if one phone deleted the client while another edited or booked her. */
function isDeletionContested(clientId, allEdits) {
	const edits = allEdits.filter((edit) => listClientIds(edit).includes(clientId));
	return hasConcurrentPair(edits, (a, b) => a.id === clientId && !a.after && b.after);
}

/** Each conflict comes from two edits that contradict, made by phones that had not seen both. */
export function* findNeedlessConflicts({ history: { actions, serverRows, faultNames } }) {
	if (CONFLICT_CAUSING_FAULTS.some((name) => faultNames.has(name))) return;
	const allEdits = actions
		.filter(({ outcome }) => outcome !== "failed")
		.flatMap((action) => action.edits.map((edit) => ({ ...edit, action })));

	for (const { version, startTick } of serverRows) {
		const conflict = version.kind === "conflicts" && version.record;
		if (!conflict) continue;
		const { recordType: kind, recordId: id, fields } = conflict;
		const edits = allEdits.filter(({ action }) => action.tick < startTick);
		const clientIds = [
			...edits.filter((edit) => edit.id === id),
			...serverRows
				.filter((row) => row.version.id === id)
				.map((row) => ({ kind, id, after: row.version.record })),
		].flatMap(listClientIds);
		if (
			!isJustified(conflict, edits) &&
			!clientIds.some((each) => isDeletionContested(each, edits))
		)
			yield `The conflict on ${kind}/${id} [${fields}] is needless`;
	}
}
