import * as z from "zod/mini";
import * as field from "../records/fields";

/** A page ends at whichever limit it reaches first, but always holds at least one change. */
export const pageLimits = {
	changes: 500,
	/** With `datedFrom`. The first booking waits for these pages, which hold mostly small records. */
	recentChanges: 2_000,
	minBytes: 8_000,
	defaultBytes: 160_000,
	maxBytes: 640_000,
} as const;

export const pullQuerySchema = z.object({
	since: z.optional(field.instant),
	/** Leaves out tombstones, and the records of dated collections that are dated earlier. */
	datedFrom: z.optional(field.instant),
	/** Returns only what the same `datedFrom` leaves out. */
	datedBefore: z.optional(field.instant),
	maxBytes: z.optional(
		z.pipe(
			z.coerce.number(),
			z.int().check(z.gte(pageLimits.minBytes), z.lte(pageLimits.maxBytes)),
		),
	),
});

export type PullQuery = z.output<typeof pullQuerySchema>;

/** How long `GET /sync/wait` holds a request while nothing changes. */
export const LONG_POLL_MS = 15_000;
