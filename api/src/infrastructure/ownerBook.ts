import { isDeepStrictEqual } from "node:util";
import {
	literal,
	Op,
	type FindOptions,
	type Sequelize,
	type Transaction,
	type WhereAttributeHash,
} from "sequelize";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { RecordType, RecordOf } from "@halfmoon/domain/records/collections";
import type { Tombstone } from "@halfmoon/domain/wire/messages";
import { ApiError } from "../application/apiError";
import type { AccountModels } from "./models/accountModels";
import type { BookModels, Source } from "./models/bookModels";

type Tables = BookModels & Pick<AccountModels, "accounts"> & { sequelize: Sequelize };

/** What the book holds under one id. A null record is a tombstone. */
export interface Version<K extends RecordType> {
	updatedAt: Instant;
	record: RecordOf<K> | null;
}

/** The stamps later than `after`, up to and including `until`. */
export interface StampRange {
	after: Instant | undefined;
	until: Instant;
}

export interface Change {
	source: Source;
	stamp: Date;
}

const NEXT_STAMP = literal(
	"greatest(date_trunc('milliseconds', clock_timestamp()), head + interval '1 millisecond')",
);

function within({ after, until }: StampRange): WhereAttributeHash {
	return { stamp: { ...(after && { [Op.gt]: after }), [Op.lte]: until } };
}

/** Sequelize's cost per UPDATE grows with each column, and most edits change one or two. */
function pickChangedColumns(row: object, stored: object): object {
	const changed = Object.entries(row).filter(
		([name, value]) => !isDeepStrictEqual(value, Reflect.get(stored, name)),
	);
	return Object.fromEntries(changed);
}

/** One owner's records. Every query takes its `where` from `scope`. */
export class OwnerBook {
	constructor(
		private readonly tables: Tables,
		private readonly ownerId: string,
	) {}

	/** The first changes of a range across all tables, oldest first. */
	changesIn(range: StampRange, limit: number): Promise<Change[]> {
		const options = { attributes: ["source", "stamp"], order: ["stamp"], limit };
		return this.rows<Change>("changes", within(range), options);
	}

	countIn(range: StampRange): Promise<number> {
		return this.tables.changes.count({ where: this.scope("changes", within(range)) });
	}

	recordsIn<K extends RecordType>(kind: K, range: StampRange): Promise<RecordOf<K>[]> {
		return this.read<RecordOf<K>>(kind, within(range));
	}

	tombstonesIn(range: StampRange): Promise<Tombstone[]> {
		const attributes = ["collection", "id", "updatedAt"];
		return this.read<Tombstone>("deleted", within(range), { attributes });
	}

	async versionOf<K extends RecordType>(
		kind: K,
		id: string,
		transaction: Transaction,
	): Promise<Version<K> | undefined> {
		const [record] = await this.read<RecordOf<K>>(kind, { id }, { transaction });
		if (record) return { updatedAt: record.updatedAt, record };
		const [gone] = await this.read<Tombstone>("deleted", { collection: kind, id }, { transaction });
		return gone && { updatedAt: gone.updatedAt, record: null };
	}

	/** Stores the version that `choose` answers with, unless that is the stored one. */
	write<K extends RecordType>(
		kind: K,
		id: string,
		choose: (stored: Version<K> | undefined) => Version<K>,
	): Promise<{ before: Version<K> | undefined; after: Version<K> }> {
		return this.tables.sequelize.transaction(async (transaction) => {
			const stamp = await this.takeStamp(transaction);
			const before = await this.versionOf(kind, id, transaction);
			const chosen = choose(before);
			if (chosen === before) return { before, after: before };

			const placeOf = ({ record }: Version<K>): [Source, WhereAttributeHash] =>
				record ? [kind, { id }] : ["deleted", { collection: kind, id }];
			const [source, key] = placeOf(chosen);
			const where = this.scope(source, key);
			const { updatedAt, record } = chosen;
			const row = { ...record, updatedAt, stamp, ...where };
			const [oldSource, oldKey] = before ? placeOf(before) : [];

			if (oldSource === source) {
				const columns = pickChangedColumns(row, before?.record ?? {});
				await this.tables[source].update(columns, { where, transaction, validate: false });
			} else {
				await this.tables[source].create(row, { transaction, validate: false, returning: false });
				if (oldSource) {
					await this.tables[oldSource].destroy({
						where: this.scope(oldSource, oldKey),
						transaction,
					});
				}
			}
			return { before, after: { updatedAt, record: record && { ...record, ...where } } };
		});
	}

	private scope(table: keyof BookModels, where?: WhereAttributeHash): WhereAttributeHash {
		return { ...where, [table === "owner" ? "id" : "ownerId"]: this.ownerId };
	}

	/** Locks the owner's row until the commit, so that stamps become visible in order. */
	private async takeStamp(transaction: Transaction): Promise<Date> {
		const [, [account]] = await this.tables.accounts.update(
			{ head: NEXT_STAMP },
			{ where: this.scope("owner"), returning: ["head"], transaction, validate: false },
		);
		if (!account) throw new ApiError("unauthorized");
		return account.head;
	}

	private rows<Row>(
		table: keyof BookModels,
		where: WhereAttributeHash,
		options: FindOptions,
	): Promise<Row[]> {
		const query = { ...options, where: this.scope(table, where), raw: true };
		return this.tables[table].findAll(query) as Promise<Row[]>;
	}

	/** Rows as they are sent: without stamps, and with instants as text. */
	private async read<Row>(
		source: Source,
		where: WhereAttributeHash,
		options?: FindOptions,
	): Promise<Row[]> {
		const attributes = { exclude: ["stamp"] };
		const rows = await this.rows<Record<string, unknown>>(source, where, {
			attributes,
			...options,
		});
		for (const row of rows) {
			for (const name in row) {
				const value = row[name];
				if (value instanceof Date) row[name] = value.toISOString();
			}
		}
		return rows as Row[];
	}
}
