/** The session ended while an operation on its book was pending. */
export class BookClosedError extends Error {
	override readonly name = "BookClosedError";

	constructor() {
		super("The book is closed");
	}
}

/** A planner read records that the download has not brought yet, so its result was discarded. */
export class NotDownloadedError extends Error {
	override readonly name = "NotDownloadedError";

	constructor() {
		super("The planner read partitions that are not downloaded");
	}
}

/** The server's schema version predates merging by field, so nothing may be synced with it. */
export class ServerOutdatedError extends Error {
	override readonly name = "ServerOutdatedError";

	constructor(readonly schemaVersion: number) {
		super(`The server has schema version ${schemaVersion}`);
	}
}
