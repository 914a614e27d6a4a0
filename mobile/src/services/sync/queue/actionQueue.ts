import { deriveId } from "@halfmoon/domain/book/derivedIds";
import { groupBy } from "@halfmoon/domain/book/groupBy";
import { mergeWrite } from "@halfmoon/domain/sync/merge";
import type { RecordRef, Version, Write } from "@halfmoon/domain/sync/version";
import type { StoreTable } from "../../storage/storeTable";
import { splitByBatchLimit } from "./batchSize";
import { listAllWrites, type NewAction, type QueuedAction } from "./queuedAction";

interface IndexEntry {
	action: QueuedAction;
	write: Write;
}

interface QueueIndex {
	revision: number;
	actions: readonly QueuedAction[];
	entriesById: ReadonlyMap<string, readonly IndexEntry[]>;
}

/** Resends come first, because the device's other actions were made on top of what they restore. */
function compareActions(a: QueuedAction, b: QueuedAction): number {
	return Number(b.origin === "resend") - Number(a.origin === "resend") || a.sequence - b.sequence;
}

function listIndexEntries(action: QueuedAction): IndexEntry[] {
	return listAllWrites(action).map((write) => ({ action, write }));
}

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

	/** True if a queued write, in any collection, is to a record with this `id`. */
	hasWritesTo(id: string): boolean {
		return this.getIndex().entriesById.has(id);
	}

	listActionsForRecord(ref: RecordRef): QueuedAction[] {
		return this.listEntries(ref).map(({ action }) => action);
	}

	/** `stored` with the queued writes merged over it: all of them, or those before `untilAction`. */
	overlayWrites(
		ref: RecordRef,
		stored: Version | undefined,
		untilAction?: QueuedAction,
	): Version | undefined {
		let version = stored;
		for (const { action, write } of this.listEntries(ref)) {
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

	private listEntries({ kind, id }: RecordRef): IndexEntry[] {
		const entries = this.getIndex().entriesById.get(id) ?? [];
		return entries.filter(({ write }) => write.kind === kind);
	}

	private getIndex(): QueueIndex {
		const { revision } = this.table;
		if (this.index?.revision === revision) return this.index;
		const actions = this.table.listRows().sort(compareActions);
		const entriesById = groupBy(actions.flatMap(listIndexEntries), ({ write }) => write.id);
		this.index = { revision, actions, entriesById };
		return this.index;
	}
}
