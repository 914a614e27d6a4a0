import { DataTypes, type Sequelize, type Transaction, type WhereAttributeHash } from "sequelize";
import { collections, type RecordType } from "@halfmoon/domain/records/collections";
import type { FieldValues, Version } from "@halfmoon/domain/sync/version";
import type { BookModels, Source } from "../models/bookModels";

export type BookTables = BookModels & { sequelize: Sequelize };

/** Adds a bind parameter to a query, and returns its placeholder, such as `$2`. */
export type BindValue = (value: unknown) => string;

const MAX_APPLIED_ACTIONS = 100_000;
const ROWS_PER_DELETE = 20_000;

export function toVersion(source: Source, row: FieldValues): Version {
	const { stamp, fieldTimes = null, ...record } = row;
	const isTombstone = source === "deleted";
	return {
		kind: (isTombstone ? row.collection : source) as RecordType,
		id: row.id,
		updatedAt: row.updatedAt,
		record: isTombstone ? null : record,
		fieldTimes,
		stamp,
	} as Version;
}

/** Converts the driver's dates to ISO 8601 text, and its bigint strings to numbers. */
function toJsonValues(model: BookModels[Source], row: FieldValues): FieldValues {
	const attributes = model.getAttributes();
	const entries = Object.entries(row).map(([name, value]) => {
		if (value instanceof Date) return [name, value.toISOString()];
		const isBigint = value !== null && attributes[name]?.type instanceof DataTypes.BIGINT;
		return [name, isBigint ? Number(value) : value];
	});
	return Object.fromEntries(entries);
}

/** One owner's rows. Every query on them takes the owner's id from `scope` or `runQuery`. */
export class OwnerRows {
	constructor(
		readonly tables: BookTables,
		readonly ownerId: string,
	) {}

	scope(table: keyof BookModels, where?: WhereAttributeHash): WhereAttributeHash {
		return { ...where, [table === "owner" ? "id" : "ownerId"]: this.ownerId };
	}

	/** Runs the SQL that `buildSql` returns, in which `$1` is the owner's id. */
	async runQuery<Row extends object>(
		buildSql: (bindValue: BindValue) => string,
		transaction?: Transaction,
	): Promise<Row[]> {
		const bind: unknown[] = [this.ownerId];
		const sql = buildSql((value) => `$${bind.push(value)}`);
		// With `QueryTypes.SELECT`, Sequelize would copy every row.
		const [rows] = await this.tables.sequelize.query(sql, { bind, transaction });
		return rows as Row[];
	}

	async findVersions(
		source: Source,
		where: WhereAttributeHash,
		transaction?: Transaction,
	): Promise<Version[]> {
		const rows = await this.tables[source].findAll({
			attributes: { exclude: ["ownerId"] },
			where: this.scope(source, where),
			raw: true,
			transaction,
		});
		return (rows as unknown as FieldValues[]).map((row) =>
			toVersion(source, toJsonValues(this.tables[source], row)),
		);
	}

	/**
	 * Deletes the ids of actions applied before `cutoff`, and all but the latest
	 * `MAX_APPLIED_ACTIONS`. Repeating such an action makes at worst a conflict.
	 */
	async pruneAppliedActions(cutoff: Date, transaction: Transaction): Promise<void> {
		await this.runQuery(
			(bindValue) => `
				DELETE FROM applied_actions WHERE owner_id = $1 AND applied_at <= greatest(
					${bindValue(cutoff)},
					(SELECT applied_at FROM applied_actions WHERE owner_id = $1
						ORDER BY applied_at DESC OFFSET ${MAX_APPLIED_ACTIONS} LIMIT 1)
				)`,
			transaction,
		);
	}

	/** Deletes the records and tombstones in batches, so that no statement reaches the query timeout. */
	async deleteBook(transaction: Transaction): Promise<void> {
		for (const source of [...collections, "deleted" as const]) {
			const options = { where: this.scope(source), limit: ROWS_PER_DELETE, transaction };
			let deletedCount: number;
			do deletedCount = await this.tables[source].destroy(options);
			while (deletedCount === ROWS_PER_DELETE);
		}
	}
}
