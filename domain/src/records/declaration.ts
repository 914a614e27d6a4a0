import type * as z from "zod/mini";

export interface Versioned {
	id: string;
	updatedAt: string;
}

type FieldName<T> = keyof T & string;

/** How one type of record is sharded, merged and read. Every option has a default. */
export interface RecordOptions<T> {
	/**
	 * For a collection that grows with history: an instant or day that shards it by month. Old months
	 * are downloaded and loaded last.
	 */
	dateField?: FieldName<T>;
	/** Fields that only make sense together, and so merge as one. */
	fieldGroups?: readonly (readonly FieldName<T>[])[];
	/** Objects and arrays whose entries merge separately, each given with all entries null. */
	nestedFields?: Partial<Record<FieldName<T>, object>>;
	/** Fields that are not merged, but computed from the merged record. */
	derivedFields?: Partial<Record<FieldName<T>, (record: T) => unknown>>;
	/**
	 * A state that records a fact. It wins over a concurrent deletion, and over concurrent changes to
	 * the groups of `lockedFields`, whichever is later.
	 */
	finalState?: {
		isFinal(record: T): boolean;
		lockedFields: readonly FieldName<T>[];
		/**
		 * A field of each group that a checkout sets. Where two devices reach the state with different
		 * charges, the charge and the state are those of the device whose payment wins.
		 */
		checkoutFields: Record<"state" | "charge" | "payment", FieldName<T>>;
	};
	/** Fields that any device fills in while they are null. The first value stays, with no conflict. */
	autoFilledFields?: readonly FieldName<T>[];
	/** False where a value that loses a merge is not worth the owner's attention. */
	reportsConflicts?: boolean;
	/** What the app shows in place of a value from a newer schema. The default is null. */
	fallbacks?: Partial<T>;
}

export interface Declaration<T> extends RecordOptions<T> {
	readonly schema: z.ZodMiniType<T> & { shape: object };
	/** Records are grouped in shards so that an edit copies and recounts only one. */
	getShardKey(record: T): string;
}

/** The shard of a dated record: the UTC month of its `dateField`. */
export function toMonthShardKey(date: string): string {
	return date.slice(0, 7);
}

/** The shard of an undated record. */
export function toIdShardKey(id: string): string {
	return String(id).charAt(0);
}

/** `loadSchema` runs on first use, since a launch validates nothing and building schemas is slow. */
export function declareRecord<T extends Versioned>(
	loadSchema: () => Declaration<T>["schema"],
	options: RecordOptions<NoInfer<T>> = {},
): Declaration<T> {
	const { dateField } = options;
	let schema: Declaration<T>["schema"] | undefined;
	return {
		...options,
		get schema() {
			return (schema ??= loadSchema());
		},
		getShardKey: (record) =>
			dateField ? toMonthShardKey(String(record[dateField])) : toIdShardKey(record.id),
	};
}
