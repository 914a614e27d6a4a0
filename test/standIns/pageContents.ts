import { recordTypes } from "@halfmoon/domain/records/collections";

/** Sorts `versions` into a page's lists. An appointment's services go in a list of their own. */
export function buildPageContents(versions, ownerId) {
	const lists = Object.fromEntries(recordTypes.map((kind) => [kind, []]));
	const appointmentServices = [];
	const deleted = [];
	for (const { kind, id, updatedAt, record, fieldTimes, stamp } of versions) {
		if (!record) {
			deleted.push({ collection: kind, id, updatedAt, stamp });
		} else if (kind === "appointments") {
			const { services, ...appointment } = record;
			lists[kind].push({ ...appointment, ownerId, fieldTimes, stamp });
			for (const line of services) appointmentServices.push({ appointmentId: id, ...line });
		} else {
			lists[kind].push({ ...record, ...(kind !== "owner" && { ownerId }), fieldTimes, stamp });
		}
	}
	return { ...lists, owner: lists.owner[0] ?? null, appointmentServices, deleted };
}
