import { groupBy } from "@halfmoon/domain/book/groupBy";
import type { FieldValues, Version } from "@halfmoon/domain/sync/version";
import type { Page } from "@halfmoon/domain/wire/messages";

/** Every other list of a page is a collection, which this app may not know. */
const OTHER_LISTS = ["appointmentServices", "deleted", "stampGaps"];
const COLLECTION_NAME = /^\w+$/;

/** Separates a record in a reply from the fields that the server sends beside it. */
export function readVersion(
	kind: string,
	{ ownerId, fieldTimes = null, stamp, ...record }: FieldValues,
): Version {
	return { kind, id: record.id, updatedAt: record.updatedAt, record, fieldTimes, stamp } as Version;
}

function hasIdentity({ kind, id, updatedAt }: Version): boolean {
	return COLLECTION_NAME.test(kind) && typeof id === "string" && typeof updatedAt === "string";
}

/** Gives each appointment among `versions` its `lines`, in place. */
function attachServices(versions: readonly Version[], lines: Page["appointmentServices"]): void {
	const linesByAppointment = groupBy(lines, (line) => line.appointmentId);
	for (const { kind, id, record } of versions) {
		if (kind !== "appointments" || !record) continue;
		record.services = linesByAppointment.get(id)?.map(({ appointmentId, ...line }) => line) ?? [];
	}
}

export function listPageVersions(page: Page): Version[] {
	const lists = { ...page, owner: page.owner ? [page.owner] : [] };
	const records = Object.entries(lists).flatMap(([kind, list]) =>
		Array.isArray(list) && !OTHER_LISTS.includes(kind)
			? list.map((item) => readVersion(kind, Object(item)))
			: [],
	);
	attachServices(records, page.appointmentServices ?? []);
	const tombstones = (page.deleted ?? []).map(
		({ collection: kind, id, updatedAt, stamp }): Version => ({
			kind,
			id,
			updatedAt,
			record: null,
			fieldTimes: null,
			stamp,
		}),
	);
	return [...records, ...tombstones].filter(hasIdentity);
}
