import { Op, type Sequelize, type Transaction, type WhereAttributeHash } from "sequelize";
import type { RecordType } from "@halfmoon/domain/records/collections";
import type { FieldValues, Version } from "@halfmoon/domain/sync/version";
import type { AccountModels } from "../models/accountModels";
import type { BookModels, Source } from "../models/bookModels";

export type BookTables = BookModels & Pick<AccountModels, "accounts"> & { sequelize: Sequelize };

function toVersion(source: Source, row: FieldValues): Version {
	for (const name in row) {
		const value = row[name];
		if (value instanceof Date) row[name] = value.toISOString();
	}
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

/** One owner's rows. Every query on them takes its `where` from `scope`. */
export class OwnerRows {
	constructor(
		readonly tables: BookTables,
		readonly ownerId: string,
	) {}

	scope(table: keyof BookModels, where?: WhereAttributeHash): WhereAttributeHash {
		return { ...where, [table === "owner" ? "id" : "ownerId"]: this.ownerId };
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
		return (rows as unknown as FieldValues[]).map((row) => toVersion(source, row));
	}

	/** Forgets the ids of actions applied before `cutoff`. Repeating one makes at worst a conflict. */
	async deleteAppliedActions(cutoff: Date, transaction: Transaction): Promise<void> {
		const where = this.scope("appliedActions", { appliedAt: { [Op.lt]: cutoff } });
		await this.tables.appliedActions.destroy({ where, transaction });
	}
}
