import { DataTypes } from "sequelize";
import type { Migration } from "./migration";
import { defineRequiredColumn } from "./tables";

const BOOK_TABLES = [
	"clients",
	"services",
	"appointments",
	"series_patterns",
	"supplies",
	"stock_movements",
	"time_off",
	"follow_up_marks",
	"expenses",
	"salon_shares",
	"conflicts",
	"tombstones",
];

export const storageUsage: Migration = {
	name: "006-storage-usage",
	async up({ context: { schema, transaction } }) {
		const storedBytes = { ...defineRequiredColumn(DataTypes.BIGINT), defaultValue: 0 };
		await schema.addColumn("owners", "stored_bytes", storedBytes, { transaction });
		await schema.addIndex("applied_actions", ["owner_id", "applied_at"], { transaction });

		// A row's JSON approximates `getStoredBytes`, by which each write adjusts the total.
		const tableSizes = BOOK_TABLES.map(
			(table) => `(SELECT coalesce(sum(octet_length(to_json(${table})::text)), 0)
				FROM ${table} WHERE owner_id = owners.id)`,
		);
		await schema.sequelize.query(`UPDATE owners SET stored_bytes = ${tableSizes.join(" + ")}`, {
			transaction,
		});
	},
};
