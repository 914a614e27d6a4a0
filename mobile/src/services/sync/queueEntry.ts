import type { Change } from "@halfmoon/domain/book/changes";
import type { FieldErrors } from "@halfmoon/domain/records/problems";
import { keyOf, type Version } from "./versions";

/** In characters of JSON. Forgetting an earlier write costs at most a needless lost-edit notice. */
const EARLIER_SIZE = 32_000;

export interface QueueEntry {
	edit: Version;
	/** Higher than that of any entry it replaces. */
	revision: number;
	/** A resend gives a restored server a version that it once had. It does not show in the book. */
	origin: "owner" | "import" | "resend";
	/** The device's uncorrected clock when the edit was made. */
	madeAt: number;
	/** The server's copy that the edit was made on. */
	base: Version | null;
	/** Another device's version, heard of while the edit waited. */
	rival?: Version;
	/** Edits that this one replaced in the queue. Any of them may have landed. */
	earlier: Version[];
	/** Set once the server has refused the edit. It is then kept but not sent. */
	problems?: FieldErrors;
}

export type RejectedEdit = Change & { problems: FieldErrors };

export function entryKeyOf({ edit, origin }: QueueEntry): string {
	return origin === "resend" ? `resend/${keyOf(edit)}` : keyOf(edit);
}

/** The `earlier` of the entry that replaces this one. */
export function earlierThan({ earlier, edit }: QueueEntry): Version[] {
	const versions = [...earlier, edit];
	// The first was sent just as the connection went, so it is the likeliest to have landed.
	while (versions.length > 2 && JSON.stringify(versions).length > EARLIER_SIZE) {
		versions.splice(1, 1);
	}
	return versions;
}
