import * as z from "zod/mini";

/** Compiling a schema costs about as much as this many parses, so a single Save does not pay for it. */
export const PARSES_BEFORE_COMPILING = 50;

const usageBySchema = new WeakMap<z.ZodMiniType, { parseCount: number; schema: z.ZodMiniType }>();

/**
 * Returns `schema` for its first uses, and then its `z.compile` form, which gives the same results
 * with a fifth of the work on an engine without a JIT. Call it once for each parse.
 */
export function selectFastestSchema<Schema extends z.ZodMiniType>(schema: Schema): Schema {
	let usage = usageBySchema.get(schema);
	if (!usage) {
		usage = { parseCount: 0, schema };
		usageBySchema.set(schema, usage);
	}
	if (usage.parseCount++ === PARSES_BEFORE_COMPILING) usage.schema = z.compile(schema);
	return usage.schema as Schema;
}
