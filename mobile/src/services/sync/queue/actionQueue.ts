import { deriveId } from "@halfmoon/domain/book/derivedIds";
import { groupBy } from "@halfmoon/domain/book/groupBy";
import { memoizeByReference } from "@halfmoon/domain/book/memoize";
import { mergeWrite } from "@halfmoon/domain/sync/merge";
import {
	getRecordKey,
	type RecordRef,
	type Version,
	type Write,
} from "@halfmoon/domain/sync/version";
import type { StoreTable } from "../../storage/storeTable";
import { splitByBatchLimit } from "./batchSize";
import { listAllWrites, type NewAction, type QueuedAction } from "./queuedAction";

interface QueueIndex {
	revision: number;
	actions: readonly QueuedAction[];
	writesByRecord: ReadonlyMap<string, readonly { action: QueuedAction; write: Write }[]>;
	recordIds?: ReadonlySet<string>;
}

/** Resends come first, because the device's other actions were made on top of what they restore. */
function compareActions(a: QueuedAction, b: QueuedAction): number {
	return Number(b.origin === "resend") - Number(a.origin === "resend") || a.sequence - b.sequence;
}

const listIndexEntries = memoizeByReference((action: QueuedAction) =>
	listAllWrites(action).map((write) => ({ action, write, key: getRecordKey(write) })),
);

/** The actions that the server has not acknowledged, in the order in which they apply. */
export class ActionQueue {
	private index: QueueIndex | undefined;
	private lastSequence: number | undefined;

	constructor(readonly table: StoreTable<QueuedAction>) {}

	listActions(): readonly QueuedAction[] {
		return this.getIndex().actions;
	}

	/** The actions that are only in `previousActions`, an earlier `listActions()`, or only in the queue. */
	listActionsChangedSince(previousActions: readonly QueuedAction[]): QueuedAction[] {
		const actions = this.listActions();
		if (actions === previousActions) return [];
		const [previous, current] = [new Set(previousActions), new Set(actions)];
		return [
			...previousActions.filter((action) => !current.has(action)),
			...actions.filter((action) => !previous.has(action)),
		];
	}

	/** The ids of the records that the queue writes to, in any collection. */
	getRecordIds(): ReadonlySet<string> {
		const index = this.getIndex();
		return (index.recordIds ??= new Set(index.actions.flatMap(listAllWrites).map(({ id }) => id)));
	}

	listActionsForRecord(ref: RecordRef): QueuedAction[] {
		return (
			this.getIndex()
				.writesByRecord.get(getRecordKey(ref))
				?.map(({ action }) => action) ?? []
		);
	}

	/** `stored` with the queued writes merged over it: all of them, or those before `untilAction`. */
	overlayWrites(
		ref: RecordRef,
		stored: Version | undefined,
		untilAction?: QueuedAction,
	): Version | undefined {
		let version = stored;
		for (const { action, write } of this.getIndex().writesByRecord.get(getRecordKey(ref)) ?? []) {
			if (untilAction && compareActions(action, untilAction) >= 0) break;
			version = mergeWrite(version, write).version;
		}
		return version;
	}

	/** An action past the batch limit is added as several. */
	addAction(action: NewAction): void {
		this.lastSequence ??= this.listActions().reduce(
			(last, { sequence }) => Math.max(last, sequence),
			0,
		);
		for (const [index, writes] of splitByBatchLimit(action.writes).entries()) {
			const id = index === 0 ? action.id : deriveId(action.id, String(index));
			this.table.set({ ...action, id, writes, sequence: ++this.lastSequence });
		}
	}

	private getIndex(): QueueIndex {
		const { revision } = this.table;
		if (this.index?.revision === revision) return this.index;
		const actions = this.table.listRows().sort(compareActions);
		const writesByRecord = groupBy(actions.flatMap(listIndexEntries), ({ key }) => key);
		this.index = { revision, actions, writesByRecord };
		return this.index;
	}
}
