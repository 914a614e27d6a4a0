import * as z from "zod/mini";
import type { Instant } from "../calendar/interval";
import type { Declaration } from "./declaration";
import * as field from "./fields";

const conflictReasons = ["concurrentEdit", "serverRestore"] as const;

/** What lost a merge of one record. It is deleted once the owner has resolved it. */
export interface SyncConflict<Type extends string = string> {
	id: string;
	/** `serverRestore` holds no values: it reports that edits since `occurredAt` may be missing. */
	reason: (typeof conflictReasons)[number];
	/** The action that caused it. The owner reviews the conflicts of one action together. */
	actionId: string;
	recordType: Type;
	recordId: string;
	/** The record as it would be with the losing values. Null where a deletion lost. */
	record: Record<string, unknown> | null;
	/** The fields of `record` that lost, such as `notes` or `templates.reminder`. */
	fields: string[];
	occurredAt: Instant;
	updatedAt: Instant;
}

/** `record` must pass the schema that `declarations` holds for `recordType`. */
export function createConflictSchema<Type extends string>(
	declarations: Record<Type, { schema: z.ZodMiniType<object> }>,
): Declaration<SyncConflict<Type>>["schema"] {
	const parseRecord = ({ recordType, record }: SyncConflict<Type>): SyncConflict["record"] => {
		const parsed = declarations[recordType].schema.safeParse(record).data;
		return parsed ? { ...parsed } : null;
	};
	return z
		.object({
			id: field.id,
			reason: z.enum(conflictReasons),
			actionId: field.id,
			recordType: z.literal(Object.keys(declarations) as Type[]) as z.ZodMiniType<Type>,
			recordId: field.id,
			record: field.orNull(z.record(z.string(), z.unknown())),
			fields: field.fieldPaths,
			occurredAt: field.instant,
			updatedAt: field.instant,
		})
		.check(
			field.ruleOn("record", "invalid", (conflict) => !conflict.record || !!parseRecord(conflict)),
			z.overwrite((conflict) => ({ ...conflict, record: parseRecord(conflict) })),
		);
}
