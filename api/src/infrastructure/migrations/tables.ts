import {
	DataTypes,
	type DataType,
	type ModelAttributeColumnOptions,
	type ModelAttributes,
} from "sequelize";
import type { MigrationContext } from "./migration";

// Released migrations call these, so what they create must not change.

export const INSTANT = "timestamptz(3)";

export const OWNER_KEY: ModelAttributeColumnOptions = {
	type: DataTypes.UUID,
	primaryKey: true,
	references: { model: "owners", key: "id" },
	onDelete: "CASCADE",
};

export function defineRequiredColumn(type: DataType): ModelAttributeColumnOptions {
	return { type, allowNull: false };
}

/** Creates the table of a synced collection: `columns`, and the columns and index that sync needs. */
export async function createCollectionTable(
	{ schema, transaction }: MigrationContext,
	name: string,
	columns: ModelAttributes,
): Promise<void> {
	await schema.createTable(
		name,
		{
			owner_id: OWNER_KEY,
			id: { type: DataTypes.UUID, primaryKey: true },
			...columns,
			updated_at: defineRequiredColumn(INSTANT),
			field_times: DataTypes.JSONB,
			stamp: defineRequiredColumn(INSTANT),
		},
		{ transaction },
	);
	await schema.addIndex(name, ["owner_id", "stamp"], { transaction });
}
