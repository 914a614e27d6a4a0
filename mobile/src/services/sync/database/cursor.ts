import { instant } from "@halfmoon/domain/records/fields";
import * as z from "zod/mini";

/** A pull of the whole book, in two phases, which runs beside the pull of new changes. */
const downloadSchema = z.object({
	phase: z.enum(["recent", "history"]),
	/** The phase's own cursor. */
	since: z.nullable(instant),
	/** Divides the phases. It is fixed by the first page. */
	recentFrom: z.nullable(instant),
	received: z.number(),
	total: z.nullable(z.number()),
	/** The partitions that lack records until the download brings them. */
	missingPartitions: z.union([z.literal("all"), z.array(z.string())]),
	/** The device may hold versions that the server has lost. */
	mayResend: z.boolean(),
});

export const cursorSchema = z.object({
	id: z.literal("cursor"),
	/** The stamp up to which new changes have been pulled. */
	since: z.nullable(instant),
	epoch: z.nullable(z.string()),
	/** The server has lost the writes with these stamps. */
	stampGaps: z.array(z.object({ start: instant, end: instant })),
	download: z.nullable(downloadSchema),
	/** The server's clock less the device's, in milliseconds. */
	clockOffset: z.number(),
	lastSyncAt: z.nullable(instant),
	serverSchemaVersion: z.nullable(z.number()),
	/** Unsent edits were found unreadable in a book that this one was copied from. */
	hasLostEdits: z.boolean(),
});

export type Cursor = z.output<typeof cursorSchema>;
export type Download = z.output<typeof downloadSchema>;

/** Starts a download again, without forgetting what the `previous` one had yet to bring. */
export function restartDownload(
	previous: Download | null,
	{
		missingPartitions = [],
		mayResend = false,
	}: Partial<Pick<Download, "missingPartitions" | "mayResend">>,
): Download {
	const stillMissing = previous?.missingPartitions ?? [];
	return {
		phase: "recent",
		since: null,
		recentFrom: null,
		received: 0,
		total: null,
		mayResend: mayResend || (previous?.mayResend ?? false),
		missingPartitions:
			missingPartitions === "all" || stillMissing === "all"
				? "all"
				: [...new Set([...stillMissing, ...missingPartitions])],
	};
}

export const INITIAL_CURSOR: Cursor = {
	id: "cursor",
	since: null,
	epoch: null,
	stampGaps: [],
	download: restartDownload(null, { missingPartitions: "all" }),
	clockOffset: 0,
	lastSyncAt: null,
	serverSchemaVersion: null,
	hasLostEdits: false,
};
