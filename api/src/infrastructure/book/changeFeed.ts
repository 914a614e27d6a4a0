import type { Instant } from "@halfmoon/domain/calendar/interval";
import { declarations, recordTypes } from "@halfmoon/domain/records/collections";
import { takeWithinBytes } from "@halfmoon/domain/wire/jsonSize";
import type { PullQuery } from "@halfmoon/domain/wire/pullQuery";
import type { Source } from "../models/bookModels";
import type { BindValue, OwnerRows } from "./ownerRows";
import { readPageEntries, type PageEntry } from "./pageEntries";
import { getTableStatements, STAMP_MS } from "./statements";

/** Selects the stamps later than `since`, up to and including `until`. */
export interface ChangeFilter extends Omit<PullQuery, "maxBytes"> {
	until: Instant;
}

type Change = Pick<PageEntry, "source" | "stampMs">;

const SOURCES: readonly Source[] = [...recordTypes, "deleted"];

/** A low estimate of a row's JSON size, by its number of columns. */
const MIN_BYTES_PER_COLUMN = 32;

function getDateField(source: Source): string | undefined {
	return source === "deleted" ? undefined : declarations[source].dateField;
}

function listSources({ datedFrom, datedBefore }: ChangeFilter): Source[] {
	return SOURCES.filter((source) => {
		if (getDateField(source)) return true;
		return source === "deleted" ? !datedFrom : !datedBefore;
	});
}

function buildCondition(
	{ tables }: OwnerRows,
	source: Source,
	{ since, until, datedFrom, datedBefore }: ChangeFilter,
	bindValue: BindValue,
): string {
	const dateField = getDateField(source);
	const dateColumn = dateField && tables[source].getAttributes()[dateField]?.field;
	const conditions = [
		`stamp <= ${bindValue(until)}`,
		since && `stamp > ${bindValue(since)}`,
		dateColumn && datedFrom && `"${dateColumn}" >= ${bindValue(datedFrom)}`,
		dateColumn && datedBefore && `"${dateColumn}" < ${bindValue(datedBefore)}`,
	];
	return conditions.filter(Boolean).join(" AND ");
}

function buildStampQueries(rows: OwnerRows, filter: ChangeFilter, bindValue: BindValue): string[] {
	return listSources(filter).map((source) => {
		const { from } = getTableStatements(rows.tables[source]);
		const condition = buildCondition(rows, source, filter, bindValue);
		return `SELECT text '${source}' AS source, stamp ${from} AND ${condition}`;
	});
}

export async function countChanges(rows: OwnerRows, filter: ChangeFilter): Promise<number> {
	const [result] = await rows.runQuery<{ count: number }>((bindValue) => {
		const queries = buildStampQueries(rows, filter, bindValue);
		return `SELECT count(*)::int AS count FROM (${queries.join(" UNION ALL ")}) AS changes`;
	});
	return result?.count ?? 0;
}

function compareChanges(a: Change, b: Change): number {
	return a.stampMs - b.stampMs;
}

async function listFirstChanges(
	rows: OwnerRows,
	filter: ChangeFilter,
	count: number,
): Promise<Change[]> {
	const groups = await rows.runQuery<{ source: Source; stamps: number[] }>((bindValue) => {
		const limit = `ORDER BY stamp LIMIT ${bindValue(count)}`;
		const queries = buildStampQueries(rows, filter, bindValue).map((sql) => `(${sql} ${limit})`);
		return `SELECT source, json_agg(${STAMP_MS}) AS stamps
			FROM (${queries.join(" UNION ALL ")} ${limit}) AS changes GROUP BY source`;
	});
	return groups
		.flatMap(({ source, stamps }) => stamps.map((stampMs) => ({ source, stampMs })))
		.sort(compareChanges);
}

/** The last stamp of `prefix`, unless it holds all of `changes`. */
function findCutStamp(changes: readonly Change[], prefix: readonly Change[]): Instant | undefined {
	const lastChange = prefix.length < changes.length ? prefix.at(-1) : undefined;
	return lastChange && new Date(lastChange.stampMs).toISOString();
}

/**
 * Reads the first changes across all tables, oldest first: at most `maxCount`, and as many as fit in
 * `maxBytes`. `until` is the stamp up to which they are complete. A row written meanwhile has left
 * the range for a later one.
 */
export async function readChanges(
	rows: OwnerRows,
	filter: ChangeFilter,
	{ maxCount, maxBytes }: { maxCount: number; maxBytes: number },
): Promise<{ entries: PageEntry[]; until: Instant }> {
	const changes = await listFirstChanges(rows, filter, maxCount + 1);
	// The rows of the changes that cannot fit are not read.
	const candidates = takeWithinBytes(
		changes.slice(0, maxCount),
		maxBytes,
		({ source }) => getTableStatements(rows.tables[source]).columnCount * MIN_BYTES_PER_COLUMN,
	);
	const range = { ...filter, until: findCutStamp(changes, candidates) ?? filter.until };

	const found: PageEntry[] = [];
	for (const source of new Set(candidates.map((change) => change.source))) {
		const sourceEntries = await readPageEntries(rows, source, (bindValue) =>
			buildCondition(rows, source, range, bindValue),
		);
		found.push(...sourceEntries);
	}
	found.sort(compareChanges);
	const entries = takeWithinBytes(found, maxBytes, ({ bytes }) => bytes);
	return { entries, until: findCutStamp(found, entries) ?? range.until };
}
