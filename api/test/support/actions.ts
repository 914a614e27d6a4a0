import { randomUUID } from "node:crypto";

export const buildAction = (...writes) => ({ id: randomUUID(), writes });

export const buildCreation = (kind, record) => ({
	kind,
	id: record.id,
	updatedAt: record.updatedAt,
	record,
	base: "absent",
});

/** The write of a device that showed `original` and changed `fields`. */
export function buildEdit(kind, original, fields, updatedAt) {
	const changedFields = Object.keys(fields);
	const mapFields = (getValue) =>
		Object.fromEntries(changedFields.map((name) => [name, getValue(name)]));
	return {
		kind,
		id: original.id,
		updatedAt,
		record: { ...original, ...fields, updatedAt },
		changedFields,
		fieldTimes: { default: original.updatedAt, ...mapFields(() => updatedAt) },
		base: mapFields((name) => original[name]),
	};
}

export const buildDeletion = (kind, original, updatedAt) => ({
	kind,
	id: original.id,
	updatedAt,
	record: null,
	base: original,
});

/** Sends a write as a `PUT` or `DELETE` with `edit`, and returns the body of the reply. */
export async function sendWrite(session, write, actionId = randomUUID()) {
	const { kind, id, updatedAt, record, ...details } = write;
	const line = record ? `PUT /${kind}/${id}` : `DELETE /${kind}/${id}?updatedAt=${updatedAt}`;
	return (await session.send(line, { ...record, edit: { actionId, ...details } })).body;
}
