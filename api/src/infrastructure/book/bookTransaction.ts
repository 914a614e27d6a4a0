import { literal, Op, type Transaction } from "sequelize";
import { isSameValue } from "@halfmoon/domain/book/equality";
import { groupBy } from "@halfmoon/domain/book/groupBy";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import {
	getRecordKey,
	type FieldValues,
	type RecordRef,
	type Version,
} from "@halfmoon/domain/sync/version";
import type { RecordSource, VersionChange } from "@halfmoon/domain/sync/workingSet";
import type { Source } from "../models/bookModels";
import type { OwnerRows } from "./ownerRows";

const NEXT_STAMP = literal(
	"greatest(date_trunc('milliseconds', clock_timestamp()), head + interval '1 millisecond')",
);

function getSource({ kind, record }: Version): Source {
	return record ? kind : "deleted";
}

function toRow({ kind, id, updatedAt, record, fieldTimes, stamp }: Version): FieldValues {
	return record ? { ...record, fieldTimes, stamp } : { collection: kind, id, updatedAt, stamp };
}

/** Reads and writes one owner's records while her row is locked. */
export class BookTransaction implements RecordSource {
	private constructor(
		private readonly rows: OwnerRows,
		private readonly transaction: Transaction,
		/** The stamp of the first row that this transaction stores. */
		readonly firstStamp: Date,
	) {}

	/**
	 * Locks the owner's row until `transaction` commits, so that stamps become visible in order.
	 * Returns undefined if the account has been deleted.
	 */
	static async lockBook(
		rows: OwnerRows,
		transaction: Transaction,
	): Promise<BookTransaction | undefined> {
		const [, [account]] = await rows.tables.accounts.update(
			{ head: NEXT_STAMP },
			{ where: rows.scope("owner"), returning: ["head"], transaction, validate: false },
		);
		return account && new BookTransaction(rows, transaction, account.head);
	}

	async readVersions(refs: readonly RecordRef[]): Promise<Version[]> {
		const { rows, transaction } = this;
		const versions: Version[] = [];
		for (const [kind, group] of groupBy(refs, (ref) => ref.kind)) {
			const ids = new Set(group.map(({ id }) => id));
			const records = await rows.findVersions(kind, { id: [...ids] }, transaction);
			for (const { id } of records) ids.delete(id);
			versions.push(...records);
			if (ids.size === 0) continue;
			const where = { collection: kind, id: [...ids] };
			versions.push(...(await rows.findVersions("deleted", where, transaction)));
		}
		return versions;
	}

	readClientAppointments(clientId: string, after: Instant): Promise<Version[]> {
		const isLater = { [Op.gt]: after };
		const where = { clientId, [Op.or]: [{ start: isLater }, { createdAt: isLater }] };
		return this.rows.findVersions("appointments", where, this.transaction);
	}

	readConflicts(recordIds: readonly string[]): Promise<Version[]> {
		return this.rows.findVersions("conflicts", { recordId: [...recordIds] }, this.transaction);
	}

	/** The subset of `actionIds` that an earlier transaction applied. */
	async findAppliedActions(actionIds: readonly string[]): Promise<Set<string>> {
		if (actionIds.length === 0) return new Set();
		const { rows, transaction } = this;
		const where = rows.scope("appliedActions", { id: [...actionIds] });
		const found = await rows.tables.appliedActions.findAll({ where, raw: true, transaction });
		return new Set(found.map(({ id }) => id));
	}

	async markActionsApplied(actionIds: readonly string[]): Promise<void> {
		const { rows, transaction, firstStamp } = this;
		await rows.tables.appliedActions.bulkCreate(
			actionIds.map((id) => ({ ownerId: rows.ownerId, id, appliedAt: firstStamp })),
			{ transaction, returning: false },
		);
	}

	/** Stores `changes` under consecutive stamps, and returns the stamps by record key. Call it once. */
	async storeChanges(changes: readonly VersionChange[]): Promise<Map<string, Instant>> {
		const { rows, transaction, firstStamp } = this;
		const stampedChanges = changes.map(({ before, after }, index) => ({
			before,
			after: { ...after, stamp: new Date(firstStamp.getTime() + index).toISOString() },
		}));
		await this.deleteReplacedRows(changes);
		for (const [source, group] of groupBy(stampedChanges, ({ after }) => getSource(after))) {
			await this.upsertRows(source, group);
		}
		if (changes.length > 1) {
			const head = new Date(firstStamp.getTime() + changes.length - 1);
			const options = { where: rows.scope("owner"), transaction, validate: false };
			await rows.tables.accounts.update({ head }, options);
		}
		return new Map(stampedChanges.map(({ after }) => [getRecordKey(after), after.stamp]));
	}

	/** A record and its tombstone are in different tables, so each replaces the other's row. */
	private async deleteReplacedRows(changes: readonly VersionChange[]): Promise<void> {
		const { rows, transaction } = this;
		const replaced = changes.flatMap(({ before, after }) =>
			before && getSource(before) !== getSource(after) ? before : [],
		);
		const groups = groupBy(replaced, (version) => `${getSource(version)}/${version.kind}`);
		for (const group of groups.values()) {
			const source = getSource(group[0]);
			const where = rows.scope(source, {
				id: group.map(({ id }) => id),
				...(source === "deleted" && { collection: group[0].kind }),
			});
			await rows.tables[source].destroy({ where, transaction });
		}
	}

	private async upsertRows(
		source: Source,
		changes: readonly [VersionChange, ...VersionChange[]],
	): Promise<void> {
		const { rows, transaction } = this;
		const model = rows.tables[source];
		const [{ before, after }] = changes;
		if (changes.length === 1 && before?.record && after.record) {
			// Sequelize's cost grows with each column, and most edits change one or two.
			const storedRow = toRow(before);
			const columns = Object.entries(toRow(after)).filter(
				([name, value]) => !isSameValue(value, storedRow[name]),
			);
			const where = rows.scope(source, { id: after.id });
			await model.update(Object.fromEntries(columns), { where, transaction, validate: false });
			return;
		}
		await model.bulkCreate(
			changes.map((change) => ({ ...toRow(change.after), ownerId: rows.ownerId })),
			{ updateOnDuplicate: Object.keys(model.getAttributes()), returning: false, transaction },
		);
	}
}
