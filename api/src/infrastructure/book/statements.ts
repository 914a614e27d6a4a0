// Builds, from a model's attributes, the SQL that Sequelize's query API cannot express: parts of a
// UNION or of a data-modifying WITH. Only model definitions reach the text. `$1` is the owner's id.

import { DataTypes, type DataType, type Model, type ModelStatic } from "sequelize";
import { memoizeByReference } from "@halfmoon/domain/book/memoize";
import type { FieldValues } from "@halfmoon/domain/sync/version";

interface TableStatements {
	/** Selects the owner's rows under their attribute names. Append conditions with `AND`. */
	select: string;
	/** The FROM and WHERE clauses that match the owner's rows. Append conditions with `AND`. */
	from: string;
	/** `parameter` is the placeholder of a result of `serializeRows`. */
	buildUpsert(parameter: string): string;
	serializeRows(rows: readonly FieldValues[]): string;
	columnCount: number;
}

/** An SQL expression for `column` as ISO 8601 text, which costs far less than a `Date` for each value. */
export function formatAsInstant(column: string): string {
	return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function selectColumn(column: string, type: DataType): string {
	if (type instanceof DataTypes.DATE) return formatAsInstant(column);
	// The driver returns a bigint as a string. A double holds every valid amount exactly.
	return type instanceof DataTypes.BIGINT ? `${column}::float8` : column;
}

export const getTableStatements = memoizeByReference(
	(model: ModelStatic<Model>): TableStatements => {
		const table = model.tableName;
		const attributes = Object.entries(model.getAttributes()).map(([name, attribute]) => ({
			...attribute,
			name,
			field: attribute.field ?? name,
		}));
		const columns = attributes.map(({ field }) => `"${field}"`);
		const keyColumns = attributes.filter((each) => each.primaryKey).map(({ field }) => field);
		const ownerCondition = keyColumns.includes("owner_id") ? "owner_id = $1" : "id = $1";
		const aliases = attributes
			.filter(({ name }) => name !== "ownerId")
			.map(({ name, field, type }) => `${selectColumn(`"${field}"`, type)} AS "${name}"`);
		const assignments = columns.map((column) => `${column} = excluded.${column}`);
		const toColumnValues = (row: FieldValues): FieldValues =>
			Object.fromEntries(attributes.map(({ name, field }) => [field, row[name]]));

		return {
			select: `SELECT ${aliases.join()} FROM ${table} WHERE ${ownerCondition}`,
			from: `FROM ${table} WHERE ${ownerCondition}`,
			buildUpsert: (parameter) => `
				INSERT INTO ${table} (${columns.join()})
				SELECT ${columns.join()} FROM jsonb_populate_recordset(NULL::${table}, ${parameter})
				ON CONFLICT (${keyColumns.join()}) DO UPDATE SET ${assignments.join()}`,
			serializeRows: (rows) => JSON.stringify(rows.map(toColumnValues)),
			columnCount: columns.length,
		};
	},
);
