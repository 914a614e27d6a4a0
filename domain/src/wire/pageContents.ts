import { recordTypes, type Collection } from "../records/collections";
import type { FieldValues, Version } from "../sync/version";
import { estimateJsonBytes } from "./jsonSize";
import type { Page } from "./messages";

type PageContents = Pick<Page, Collection | "owner" | "appointmentServices" | "deleted">;

/** The longest prefix of `changes` within `maxBytes`, and at least the first. */
export function takeWithinBytes<Change>(
	changes: readonly Change[],
	maxBytes: number,
	getBytes: (change: Change) => number = estimateJsonBytes,
): Change[] {
	let bytes = 0;
	const count = changes.findIndex((change) => (bytes += getBytes(change)) > maxBytes);
	return changes.slice(0, count === -1 ? changes.length : Math.max(1, count));
}

/** Sorts `versions` into a page's lists. An appointment's services go in a list of their own. */
export function buildPageContents(versions: readonly Version[], ownerId: string): PageContents {
	const lists = Object.fromEntries(recordTypes.map((kind) => [kind, [] as FieldValues[]]));
	const appointmentServices: FieldValues[] = [];
	const deleted: FieldValues[] = [];
	for (const { kind, id, updatedAt, record, fieldTimes, stamp } of versions) {
		if (!record) {
			deleted.push({ collection: kind, id, updatedAt, stamp });
		} else if (kind === "appointments") {
			const { services, ...appointment } = record;
			lists[kind]?.push(Object.assign(appointment, { ownerId, fieldTimes, stamp }));
			for (const line of services as FieldValues[]) {
				appointmentServices.push({ appointmentId: id, ...line });
			}
		} else {
			lists[kind]?.push({ ...record, ...(kind !== "owner" && { ownerId }), fieldTimes, stamp });
		}
	}
	const contents = { ...lists, owner: lists.owner?.[0] ?? null, appointmentServices, deleted };
	return contents as unknown as PageContents;
}
