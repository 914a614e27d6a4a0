import { DataTypes } from "sequelize";
import type { Migration } from "./migration";
import { createCollectionTable, defineRequiredColumn } from "./tables";

const { JSONB, TEXT, UUID } = DataTypes;

export const messages: Migration = {
	name: "010-messages",
	async up({ context }) {
		const { schema, transaction } = context;
		await schema.addColumn("owners", "time_zone", TEXT, { transaction });
		await schema.addColumn("owners", "notice_templates", JSONB, { transaction });
		await schema.addColumn("follow_up_marks", "client_id", UUID, { transaction });
		await schema.addColumn("follow_up_marks", "outcome", TEXT, { transaction });
		await createCollectionTable(context, "client_channels", {
			client_id: defineRequiredColumn(UUID),
			channel: defineRequiredColumn(TEXT),
		});
	},
};
