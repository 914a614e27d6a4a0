import { isDerivedId } from "@halfmoon/domain/book/derivedIds";
import { groupBy } from "@halfmoon/domain/book/groupBy";

/** The records that one action creates reach the server in one transaction, or not at all. */
export function* findPartialActions({ history: { actions, serverRows, sentWrites, notices } }) {
	const rowsByKey = groupBy(serverRows, ({ key }) => key);
	const discardedIds = new Set(notices.flatMap(({ edit }) => edit?.recordIds ?? []));
	const editsByKey = groupBy(
		actions.toSorted((a, b) => (a.tick ?? 0) - (b.tick ?? 0)).flatMap(({ edits }) => edits),
		({ key }) => key,
	);
	const sentCreationIds = new Set(
		sentWrites.filter(({ base }) => base === "absent").map(({ id }) => id),
	);
	// If both queued copies of an action are destroyed, a later write still carries its whole record.
	const isCreatedByLaterAction = ({ id, key }) =>
		!sentCreationIds.has(id) && editsByKey.get(key).length > 1;
	for (const { phone, name, edits, isBulk, tick } of actions) {
		if (isBulk) continue;
		const arrivalTicks = edits
			.filter((edit) => !edit.before && edit.after && editsByKey.get(edit.key)[0] === edit)
			.filter(({ id }) => !isDerivedId(id) && !discardedIds.has(id))
			.filter((edit) => !isCreatedByLaterAction(edit))
			.map(({ key }) => rowsByKey.get(key)?.[0].startTick ?? Infinity)
			.filter((arrivalTick) => arrivalTick > tick);
		if (new Set(arrivalTicks).size > 1) yield `Only part of ${phone.name}'s ${name} was applied`;
	}
}
