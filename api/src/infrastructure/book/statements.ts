// Builds, from a model's attributes, the SQL that Sequelize's query API cannot express: parts of a
// UNION or of a data-modifying WITH. Only model definitions reach the text. `$1` is the owner's id.

import { DataTypes, type DataType, type Model, type ModelStatic } from "sequelize";
import { memoizeByKey } from "@halfmoon/domain/book/memoize";
import type { FieldValues } from "@halfmoon/domain/sync/version";

interface TableStatements {
	/** Selects the owner's rows under their attribute names. Append conditions with `AND`. */
	select: string;
	/** The FROM and WHERE clauses that match the owner's rows. Append conditions with `AND`. */
	from: string;
	/** An SQL expression for the current row as JSON text, without `omittedAttributes`. */
	buildRowJson(omittedAttributes: readonly string[]): string;
	/** `parameter` is the placeholder of a result of `serializeRows`. */
	buildUpsert(parameter: string): string;
	/** Serializes each row as an array of its values, in column order. */
	serializeRows(rows: readonly FieldValues[]): string;
	columnCount: number;
}

/** A row's stamp in epoch milliseconds, which cost less to produce and compare than text. */
export const STAMP_MS = "(date_part('epoch', stamp) * 1000)::bigint";

/** An SQL expression for `column` as ISO 8601 text, which costs far less than a `Date` for each value. */
function formatAsInstant(column: string): string {
	return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function selectColumn(column: string, type: DataType): string {
	return type instanceof DataTypes.DATE ? formatAsInstant(column) : column;
}

/** An SQL expression whose text is the JSON of `column`. It is null where the column is. */
function formatAsJson(column: string, type: DataType): string {
	const { BIGINT, BOOLEAN, DATE, INTEGER, JSONB, UUID } = DataTypes;
	const isJsonText = [BIGINT, BOOLEAN, INTEGER, JSONB].some((each) => type instanceof each);
	if (isJsonText) return `${column}::text`;
	const needsOnlyQuotes = type instanceof DATE || type instanceof UUID;
	return needsOnlyQuotes
		? `'"' || ${selectColumn(column, type)}::text || '"'`
		: `to_json(${column})`;
}

/** An SQL expression for element `index` of the JSON array `row_values`, as a value of `type`. */
function selectRowValue(index: number, type: DataType): string {
	if (type instanceof DataTypes.JSONB) return `nullif(row_values -> ${index}, 'null')`;
	return `(row_values ->> ${index})::${String(type)}`;
}

// `memoizeByReference` reads the time zone, which loads about 8 MB of ICU data into the process.
export const getTableStatements = memoizeByKey((model: ModelStatic<Model>): TableStatements => {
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
	const values = attributes.map(({ type }, index) => selectRowValue(index, type));

	return {
		select: `SELECT ${aliases.join()} FROM ${table} WHERE ${ownerCondition}`,
		from: `FROM ${table} WHERE ${ownerCondition}`,
		// `row_to_json` would look up each column's type and escape its name again for every row.
		// `concat` takes 100 arguments, which is enough for 49 columns.
		buildRowJson(omittedAttributes) {
			const members = attributes
				.filter(({ name }) => !omittedAttributes.includes(name))
				.map(({ name, field, type }, index) => {
					const prefix = `${index === 0 ? "{" : ","}"${name}":`;
					return `'${prefix}', coalesce(${formatAsJson(`"${field}"`, type)}, 'null')`;
				});
			return `concat(${members.join()}, '}')`;
		},
		buildUpsert: (parameter) => `
			INSERT INTO ${table} (${columns.join()})
			SELECT ${values.join()} FROM jsonb_array_elements(${parameter}) AS row_values
			ON CONFLICT (${keyColumns.join()}) DO UPDATE SET ${assignments.join()}`,
		serializeRows: (rows) =>
			JSON.stringify(rows.map((row) => attributes.map(({ name }) => row[name]))),
		columnCount: columns.length,
	};
});
