import type { Instant, Interval } from "@halfmoon/domain/calendar/interval";

/** A pull of the whole book, in two phases, which runs beside the pull of new changes. */
export interface Download {
	phase: "recent" | "history";
	/** The phase's own cursor. */
	since: Instant | null;
	/** Divides the phases. It is fixed by the first page. */
	recentFrom: Instant | null;
	received: number;
	total: number | null;
	/** The partitions that lack records until the download brings them. */
	missingPartitions: "all" | string[];
	/** The device may hold versions that the server has lost. */
	mayResend: boolean;
}

export interface Cursor {
	id: "cursor";
	/** The stamp up to which new changes have been pulled. */
	since: Instant | null;
	epoch: string | null;
	/** The server has lost the writes with these stamps. */
	stampGaps: Interval[];
	download: Download | null;
	/** The server's clock less the device's, in milliseconds. */
	clockOffset: number;
	lastSyncAt: Instant | null;
	serverSchemaVersion: number | null;
	/** Unsent edits were found unreadable in a book that this one was copied from. */
	hasLostEdits: boolean;
}

function isInstant(value: unknown): value is Instant {
	return typeof value === "string" && new Date(value).toJSON() === value;
}

function isDownload(value: unknown): value is Download {
	const { phase, since, recentFrom, received, total, missingPartitions, mayResend } = Object(value);
	const isPartitionList =
		Array.isArray(missingPartitions) && missingPartitions.every((name) => typeof name === "string");
	return (
		(phase === "recent" || phase === "history") &&
		[since, recentFrom].every((time) => time === null || isInstant(time)) &&
		typeof received === "number" &&
		(total === null || typeof total === "number") &&
		(missingPartitions === "all" || isPartitionList) &&
		typeof mayResend === "boolean"
	);
}

export function isCursor(value: unknown): value is Cursor {
	const cursor = Object(value);
	const { epoch, stampGaps, download, serverSchemaVersion } = cursor;
	return (
		cursor.id === "cursor" &&
		[cursor.since, cursor.lastSyncAt].every((time) => time === null || isInstant(time)) &&
		(epoch === null || typeof epoch === "string") &&
		Array.isArray(stampGaps) &&
		stampGaps.every((gap) => isInstant(gap?.start) && isInstant(gap?.end)) &&
		(download === null || isDownload(download)) &&
		typeof cursor.clockOffset === "number" &&
		(serverSchemaVersion === null || typeof serverSchemaVersion === "number") &&
		typeof cursor.hasLostEdits === "boolean"
	);
}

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
