import { Op, QueryTypes, type WhereAttributeHash } from "sequelize";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { declarations, recordTypes } from "@halfmoon/domain/records/collections";
import type { Version } from "@halfmoon/domain/sync/version";
import { compareStrings } from "@halfmoon/domain/text/order";
import type { PullQuery } from "@halfmoon/domain/wire/pullQuery";
import type { Source } from "../models/bookModels";
import type { OwnerRows } from "./ownerRows";

/** Selects the stamps later than `since`, up to and including `until`. */
export interface ChangeFilter extends Omit<PullQuery, "maxBytes"> {
	until: Instant;
}

const SOURCES: readonly Source[] = [...recordTypes, "deleted"];

function getDateField(source: Source): string | undefined {
	return source === "deleted" ? undefined : declarations[source].dateField;
}

function listSources({ datedFrom, datedBefore }: ChangeFilter): Source[] {
	return SOURCES.filter((source) => {
		if (getDateField(source)) return true;
		return source === "deleted" ? !datedFrom : !datedBefore;
	});
}

function buildWhere(source: Source, filter: ChangeFilter): WhereAttributeHash {
	const { since, until, datedFrom, datedBefore } = filter;
	const where = { stamp: { ...(since && { [Op.gt]: since }), [Op.lte]: until } };
	const dateField = getDateField(source);
	if (!dateField || !(datedFrom || datedBefore)) return where;
	const dateRange = {
		...(datedFrom && { [Op.gte]: datedFrom }),
		...(datedBefore && { [Op.lt]: datedBefore }),
	};
	return { ...where, [dateField]: dateRange };
}

/** The SQL form of `buildWhere`, since Sequelize has no UNION. Values are named replacements. */
function buildStampQuery({ tables }: OwnerRows, source: Source, filter: ChangeFilter): string {
	const model = tables[source];
	const dateField = getDateField(source);
	const dateColumn = dateField && model.getAttributes()[dateField]?.field;
	const conditions = [
		`${source === "owner" ? "id" : "owner_id"} = :ownerId`,
		"stamp <= :until",
		filter.since && "stamp > :since",
		dateColumn && filter.datedFrom && `"${dateColumn}" >= :datedFrom`,
		dateColumn && filter.datedBefore && `"${dateColumn}" < :datedBefore`,
	];
	const where = conditions.filter(Boolean).join(" AND ");
	return `SELECT text '${source}' AS source, stamp FROM ${model.tableName} WHERE ${where}`;
}

function selectRows<Row extends object>(
	{ tables, ownerId }: OwnerRows,
	sql: string,
	values: object,
): Promise<Row[]> {
	const replacements = { ...values, ownerId };
	return tables.sequelize.query<Row>(sql, { type: QueryTypes.SELECT, replacements });
}

export async function countChanges(rows: OwnerRows, filter: ChangeFilter): Promise<number> {
	const queries = listSources(filter).map((source) => buildStampQuery(rows, source, filter));
	const sql = `SELECT count(*)::int AS count FROM (${queries.join(" UNION ALL ")}) AS changes`;
	const [result] = await selectRows<{ count: number }>(rows, sql, filter);
	return result?.count ?? 0;
}

/**
 * Reads the first `limit` changes across all tables, oldest first. `until` is the stamp up to which
 * they are complete. A row written meanwhile has left the range for a later one.
 */
export async function readChanges(
	rows: OwnerRows,
	filter: ChangeFilter,
	limit: number,
): Promise<{ versions: Version[]; until: Instant }> {
	const queries = listSources(filter).map(
		(source) => `(${buildStampQuery(rows, source, filter)} ORDER BY stamp LIMIT :limit)`,
	);
	const stamps = await selectRows<{ source: Source; stamp: Date }>(
		rows,
		`${queries.join(" UNION ALL ")} ORDER BY stamp LIMIT :limit`,
		{ ...filter, limit: limit + 1 },
	);
	const lastStamp = stamps.length > limit ? stamps[limit - 1]?.stamp : undefined;
	const until = lastStamp?.toISOString() ?? filter.until;

	const sources = [...new Set(stamps.slice(0, limit).map(({ source }) => source))];
	const lists = await Promise.all(
		sources.map((source) => rows.findVersions(source, buildWhere(source, { ...filter, until }))),
	);
	const versions = lists.flat().sort((a, b) => compareStrings(a.stamp ?? "", b.stamp ?? ""));
	return { versions, until };
}
