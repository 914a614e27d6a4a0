import { Op, type Transaction } from "sequelize";
import { groupBy } from "@halfmoon/domain/book/groupBy";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import {
	getRecordKey,
	stampVersion,
	type FieldValues,
	type RecordRef,
	type Version,
} from "@halfmoon/domain/sync/version";
import type { RecordSource, VersionChange } from "@halfmoon/domain/sync/workingSet";
import { SET_IDLE_TRANSACTION_TIMEOUT } from "../connectionPool";
import type { Source } from "../models/bookModels";
import { toVersion, type BindValue, type OwnerRows } from "./ownerRows";
import { getTableStatements } from "./statements";
import { getStoredBytes } from "./storedBytes";

const LOCK_OWNER = `
	SELECT
		greatest(date_trunc('milliseconds', clock_timestamp()), head + interval '1 millisecond')
			AS "firstStamp",
		head,
		stored_bytes AS "storedBytes",
		${SET_IDLE_TRANSACTION_TIMEOUT}
	FROM owners WHERE id = $1 FOR NO KEY UPDATE`;

function getSource({ kind, record }: Version): Source {
	return record ? kind : "deleted";
}

/** `ownerId` comes last, so that no key of `record` can override it. */
function toRow(
	{ kind, id, updatedAt, record, fieldTimes, stamp }: Version,
	ownerId: string,
): FieldValues {
	return { fieldTimes, stamp, ...(record ?? { collection: kind, id, updatedAt }), ownerId };
}

/** Matches the rows of `source` that hold `refs`, which are all of one kind. */
function buildRefCondition(
	source: Source,
	refs: readonly [RecordRef, ...RecordRef[]],
	bindValue: BindValue,
): string {
	const idCondition = `id IN (${refs.map(({ id }) => bindValue(id)).join(", ")})`;
	if (source !== "deleted") return idCondition;
	return `collection = ${bindValue(refs[0].kind)} AND ${idCondition}`;
}

/** Reads and writes one owner's records while her row is locked. */
export class BookTransaction implements RecordSource {
	private constructor(
		private readonly rows: OwnerRows,
		private readonly transaction: Transaction,
		/** The stamp of the first row that this transaction stores. */
		readonly firstStamp: Date,
		/** The owner's storage usage before this transaction. */
		readonly storedBytes: number,
		/** The owner's head before this transaction. */
		readonly previousHead: Instant,
	) {}

	/**
	 * Locks the owner's row until `transaction` commits, so that stamps become visible in order.
	 * Returns undefined if the account has been deleted.
	 */
	static async lockBook(
		rows: OwnerRows,
		transaction: Transaction,
	): Promise<BookTransaction | undefined> {
		const [owner] = await rows.runQuery<{ firstStamp: Date; head: Date; storedBytes: string }>(
			() => LOCK_OWNER,
			transaction,
		);
		if (!owner) return undefined;
		return new BookTransaction(
			rows,
			transaction,
			owner.firstStamp,
			Number(owner.storedBytes),
			owner.head.toISOString(),
		);
	}

	/** Reads every table concerned, tombstones included, in one query. */
	async readVersions(refs: readonly RecordRef[]): Promise<Version[]> {
		const { rows, transaction } = this;
		const found = await rows.runQuery<{ source: Source; row: FieldValues }>((bindValue) => {
			const queries: string[] = [];
			for (const [kind, group] of groupBy(refs, (ref) => ref.kind)) {
				for (const source of [kind, "deleted"] as const) {
					const { select } = getTableStatements(rows.tables[source]);
					queries.push(`
						SELECT text '${source}' AS source, to_json(matched) AS row
						FROM (${select} AND ${buildRefCondition(source, group, bindValue)}) AS matched`);
				}
			}
			return queries.join(" UNION ALL ");
		}, transaction);
		return found.map(({ source, row }) => toVersion(source, row));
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
		const found = await this.rows.runQuery<{ id: string }>(
			(bindValue) =>
				`SELECT id FROM applied_actions WHERE owner_id = $1 AND id = ANY(${bindValue(actionIds)})`,
			this.transaction,
		);
		return new Set(found.map(({ id }) => id));
	}

	/**
	 * Stores `changes` under consecutive stamps, marks `actionIds` as applied, and updates the owner's
	 * head and storage usage, in one statement. Returns the stamped versions by record key. Call it
	 * once.
	 */
	async storeChanges(
		changes: readonly VersionChange[],
		actionIds: readonly string[] = [],
	): Promise<Map<string, Version>> {
		if (changes.length === 0 && actionIds.length === 0) return new Map();
		const versions = changes.map(({ after }, index) =>
			stampVersion(after, new Date(this.firstStamp.getTime() + index).toISOString()),
		);
		const addedBytes = changes.reduce(
			(sum, { before, after }) => sum + getStoredBytes(after) - getStoredBytes(before),
			0,
		);

		await this.storeOwnerSettings(versions);
		await this.rows.runQuery((bindValue) => {
			const statements = [
				...this.buildDeletes(changes, bindValue),
				...this.buildUpserts(versions, bindValue),
				...this.buildActionInserts(actionIds, bindValue),
				`UPDATE owners SET
					head = greatest(head, ${bindValue(versions.at(-1)?.stamp ?? null)}),
					stored_bytes = greatest(0, stored_bytes + ${bindValue(addedBytes)})
				WHERE id = $1`,
			];
			return `WITH ${statements.map((sql, index) => `step${index} AS (${sql})`).join()} SELECT`;
		}, this.transaction);
		return new Map(versions.map((version) => [getRecordKey(version), version]));
	}

	/** The settings share a row with the head, and one statement cannot update a row twice. */
	private async storeOwnerSettings(versions: readonly Version[]): Promise<void> {
		const { rows, transaction } = this;
		const owner = versions.find(({ kind }) => kind === "owner");
		if (!owner) return;
		const options = { where: rows.scope("owner"), transaction, validate: false };
		await rows.tables.owner.update(toRow(owner, rows.ownerId), options);
	}

	/** A record and its tombstone are in different tables, so each replaces the other's row. */
	private buildDeletes(changes: readonly VersionChange[], bindValue: BindValue): string[] {
		const replaced = changes.flatMap(({ before, after }) =>
			before && getSource(before) !== getSource(after) ? before : [],
		);
		const groups = groupBy(replaced, (version) => `${getSource(version)}/${version.kind}`);
		return Array.from(groups.values(), (group) => {
			const source = getSource(group[0]);
			const { from } = getTableStatements(this.rows.tables[source]);
			return `DELETE ${from} AND ${buildRefCondition(source, group, bindValue)}`;
		});
	}

	private buildUpserts(versions: readonly Version[], bindValue: BindValue): string[] {
		const { tables, ownerId } = this.rows;
		const collectionVersions = versions.filter(({ kind }) => kind !== "owner");
		return Array.from(groupBy(collectionVersions, getSource), ([source, group]) => {
			const { buildUpsert, serializeRows } = getTableStatements(tables[source]);
			const json = serializeRows(group.map((version) => toRow(version, ownerId)));
			return buildUpsert(bindValue(json));
		});
	}

	private buildActionInserts(actionIds: readonly string[], bindValue: BindValue): string[] {
		if (actionIds.length === 0) return [];
		return [
			`INSERT INTO applied_actions (owner_id, id, applied_at)
			SELECT $1::uuid, unnest(${bindValue(actionIds)}::uuid[]), now()`,
		];
	}
}
