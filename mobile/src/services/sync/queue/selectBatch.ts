import { sumOf } from "@halfmoon/domain/money/sum";
import { getRecordKey } from "@halfmoon/domain/sync/version";
import { batchLimits } from "@halfmoon/domain/wire/actions";
import { measureWrite } from "./batchSize";
import { listClientIds, type QueuedAction } from "./queuedAction";

/** Yields the ready actions that depend on no earlier action that is being held back. */
function* iterateSendableActions(
	actions: readonly QueuedAction[],
	isReady: (action: QueuedAction) => boolean,
): Generator<QueuedAction> {
	const blockedRecords = new Set<string>();
	const unsentClientIds = new Set<string>();
	for (const action of actions) {
		const isBlocked =
			blockedRecords.size > 0 &&
			(action.writes.some((write) => blockedRecords.has(getRecordKey(write))) ||
				listClientIds(action).some((id) => unsentClientIds.has(id)));
		if (!isBlocked && isReady(action)) {
			yield action;
			continue;
		}
		for (const write of action.writes) {
			blockedRecords.add(getRecordKey(write));
			if (write.kind === "clients" && typeof write.base === "string") unsentClientIds.add(write.id);
		}
	}
}

function fillBatch(actions: Iterable<QueuedAction>, maxBytes: number): QueuedAction[] {
	const batch: QueuedAction[] = [];
	let [bytes, writeCount] = [0, 0];
	for (const action of actions) {
		bytes += sumOf([...action.writes, ...(action.dependencies ?? [])], measureWrite);
		writeCount += action.writes.length;
		if (batch.length > 0 && (bytes > maxBytes || writeCount > batchLimits.writes)) break;
		batch.push(action);
	}
	return batch;
}

/** The next actions to send, in order. Imports wait until the owner's other edits have gone. */
export function selectBatch(
	actions: readonly QueuedAction[],
	isReady: (action: QueuedAction) => boolean,
	maxBytes: number,
): QueuedAction[] {
	const isReadyEdit = (action: QueuedAction): boolean =>
		action.origin !== "import" && isReady(action);
	const hasEdits = actions.some(({ origin }) => origin !== "import");
	const edits = hasEdits ? fillBatch(iterateSendableActions(actions, isReadyEdit), maxBytes) : [];
	return edits.length > 0 ? edits : fillBatch(iterateSendableActions(actions, isReady), maxBytes);
}
