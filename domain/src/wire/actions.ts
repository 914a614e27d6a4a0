import * as z from "zod/mini";
import * as field from "../records/fields";

/** What one `POST /sync/batch` may hold, and so the largest action that is atomic. */
export const batchLimits = { writes: 500, bytes: 1_000_000 } as const;
/** The limit on every other request body. */
export const MAX_BODY_BYTES = 64 * 1024;

const fieldValuesSchema = z.record(z.string(), z.unknown());

const editShape = {
	fieldTimes: z.nullish(field.fieldTimes),
	changedFields: z.optional(field.fieldPaths),
	base: z.optional(z.union([fieldValuesSchema, z.enum(["absent", "deleted"])])),
};

/** The `edit` of a `PUT` or `DELETE`, which makes it an action of one write. */
export const editSchema = z.object({ actionId: field.id, ...editShape });

/** The record is validated later, once it is laid over the stored one. */
const writeSchema = z.object({
	kind: z.string(),
	id: field.id,
	updatedAt: z.optional(field.instant),
	record: z.nullable(fieldValuesSchema),
	...editShape,
});

function hasUniqueIds(items: readonly { kind?: string; id?: string }[]): boolean {
	const keys = items.flatMap(({ kind, id }) => (id ? `${kind}/${id}` : []));
	return new Set(keys).size === keys.length;
}

const actionSchema = z.object({
	/** An action with an id is applied once however often it is sent, and can make conflicts. */
	id: z.optional(field.id),
	writes: z.array(writeSchema).check(z.minLength(1), z.refine(hasUniqueIds)),
	/** The device's copies of the clients that `writes` touch, and of their future appointments. */
	dependencies: z.optional(z.array(writeSchema)),
});

export const batchSchema = z.object({
	actions: z.array(actionSchema).check(z.refine(hasUniqueIds)),
});

export type WriteRequest = z.output<typeof writeSchema>;
export type ActionRequest = z.output<typeof actionSchema>;
export type EditDetails = z.output<typeof editSchema>;
