import { validateRecord } from "@halfmoon/domain/records/validate";
import { collections } from "@halfmoon/domain/records/collections";
import { ApiError } from "../../mobile/src/services/api/errors";

const LONGEST_LEAD_MS = 5 * 60_000;

export const instantAt = (ms) => new Date(ms).toISOString();

export const refusal = (status, code, details = {}) =>
	new ApiError(status, { code, message: code, ...details });

export function accepted(checked) {
	if (!checked.ok) throw refusal(422, "invalid", { fields: checked.errors });
	return checked.value;
}

/** One owner's rows, kept by the server's rules. */
export function createMemoryBook(owner, { clock, newId, pageSize }) {
	let head = clock.now();
	let epoch = newId();
	const { id: ownerId, updatedAt: createdAt } = owner;
	let rows = new Map([
		[
			`owner/${ownerId}`,
			{ kind: "owner", id: ownerId, updatedAt: createdAt, record: owner, stamp: head },
		],
	]);

	function write(kind, id, updatedAt, record) {
		if (Date.parse(updatedAt) > clock.now() + LONGEST_LEAD_MS) {
			throw refusal(409, "clock_ahead", { serverTime: instantAt(clock.now()) });
		}
		const stored = rows.get(`${kind}/${id}`);
		if (stored && stored.updatedAt >= updatedAt) {
			const kept = { updatedAt: stored.updatedAt, record: stored.record };
			return { id, applied: false, ...kept, replaced: null, replacedAt: null };
		}
		head = Math.max(clock.now(), head + 1);
		rows.set(`${kind}/${id}`, { kind, id, updatedAt, record, stamp: head });
		const before = { replaced: stored?.record ?? null, replacedAt: stored?.updatedAt ?? null };
		return { id, applied: true, updatedAt, record, ...before };
	}

	function page(since) {
		const after = since ? Date.parse(since) : -Infinity;
		const pending = [...rows.values()].filter(({ stamp }) => stamp > after);
		const listed = pending.sort((a, b) => a.stamp - b.stamp).slice(0, pageSize);
		const hasMore = pending.length > pageSize;
		const recordsOf = (kind) =>
			listed.filter((row) => row.kind === kind && row.record).map(({ record }) => record);
		return {
			...Object.fromEntries(collections.map((name) => [name, recordsOf(name)])),
			owner: recordsOf("owner")[0] ?? null,
			appointments: recordsOf("appointments").map(({ services, ...rest }) => rest),
			appointmentServices: recordsOf("appointments").flatMap(({ id, services }) =>
				services.map((line) => ({ ...line, appointmentId: id })),
			),
			deleted: listed
				.filter(({ record }) => !record)
				.map(({ kind, id, updatedAt }) => ({ collection: kind, id, updatedAt })),
			syncedAt: instantAt(hasMore ? listed.at(-1).stamp : head),
			hasMore,
			...(!since && { total: pending.length }),
			serverTime: instantAt(clock.now()),
			epoch,
		};
	}

	return {
		page,
		rows: () => [...rows.values()],
		get: (kind, id = ownerId) => rows.get(`${kind}/${id}`)?.record,
		put(kind, fields) {
			const fixed = kind === "owner" ? { id: ownerId, email: owner.email, createdAt } : {};
			const stored = rows.get(`${kind}/${fixed.id ?? fields.id}`)?.record;
			const record = accepted(validateRecord(kind, { ...stored, ...fields, ...fixed }));
			return write(kind, record.id, record.updatedAt, record);
		},
		delete: (kind, id, updatedAt) => write(kind, id, updatedAt, null),

		/** Returns a function that restores the book as it is now, by default under a new epoch. */
		backUp() {
			const backup = { rows: new Map(rows), head };
			return ({ keepEpoch = false } = {}) => {
				[rows, head, epoch] = [new Map(backup.rows), backup.head, keepEpoch ? epoch : newId()];
			};
		},
	};
}
