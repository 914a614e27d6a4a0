import { DataTypes } from "sequelize";
import type { Migration } from "./migration";
import { createCollectionTable, defineRequiredColumn, INSTANT } from "./tables";

export const clientMerges: Migration = {
	name: "015-client-merges",
	async up({ context }) {
		const { schema, transaction } = context;
		await schema.addColumn("clients", "omitted_details", DataTypes.TEXT, { transaction });
		await createCollectionTable(context, "client_merges", {
			client_id: defineRequiredColumn(DataTypes.UUID),
			duplicate_id: defineRequiredColumn(DataTypes.UUID),
			created_at: defineRequiredColumn(INSTANT),
		});
	},
};
