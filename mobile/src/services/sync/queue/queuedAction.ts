import type { Instant } from "@halfmoon/domain/calendar/interval";
import { toDependencyWrite } from "@halfmoon/domain/sync/applyActions";
import type { Version, Write } from "@halfmoon/domain/sync/version";
import type { ActionErrorBody } from "@halfmoon/domain/wire/messages";

export interface QueuedWrite extends Write {
	/** The `updatedAt` of the edited version, which the write must stay later than. */
	previousUpdatedAt?: Instant;
}

/** What one Save, or one tap, changed. The server applies it once, whole or not at all. */
export interface QueuedAction {
	id: string;
	/** Orders the queue. */
	sequence: number;
	/** An import is sent after other edits. A resend gives a restored server what it lost. */
	origin: "edit" | "import" | "resend";
	/** The device's uncorrected clock when the action was made. */
	madeAt: number;
	writes: readonly QueuedWrite[];
	/** Copies of the clients that it touches and of their future appointments, once one is deleted. */
	dependencies?: readonly Version[];
	/** Set once the server has rejected the action. It is then kept, but not sent. */
	error?: ActionErrorBody;
}

export type NewAction = Omit<QueuedAction, "sequence">;

export function isQueuedAction(value: unknown): value is QueuedAction {
	const { id, sequence, writes } = Object(value);
	return typeof id === "string" && typeof sequence === "number" && Array.isArray(writes);
}

/** The action's writes, after those that stand for its dependencies. */
export function listAllWrites({ writes, dependencies = [] }: NewAction): readonly Write[] {
	if (dependencies.length === 0) return writes;
	return [...dependencies.map((dependency) => toDependencyWrite(dependency, writes)), ...writes];
}

/** The clients whom the action edits or books. */
export function listClientIds({ writes }: QueuedAction): string[] {
	const ids = writes.flatMap(({ kind, id, record }) => {
		if (kind === "clients" && record) return id;
		return kind === "appointments" && record ? String(record.clientId) : [];
	});
	return [...new Set(ids)];
}
