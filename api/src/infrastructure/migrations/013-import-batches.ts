import { DataTypes } from "sequelize";
import type { Migration } from "./migration";
import { createCollectionTable, defineRequiredColumn, INSTANT } from "./tables";

const { JSONB, TEXT, UUID } = DataTypes;

export const importBatches: Migration = {
	name: "013-import-batches",
	async up({ context }) {
		await createCollectionTable(context, "import_batches", {
			import_id: defineRequiredColumn(UUID),
			file_name: defineRequiredColumn(TEXT),
			entries: defineRequiredColumn(JSONB),
			created_at: defineRequiredColumn(INSTANT),
		});
	},
};
