import { DataTypes } from "sequelize";
import type { Migration } from "./migration";

export const tipMembers: Migration = {
	name: "017-tip-members",
	async up({ context: { schema, transaction } }) {
		await schema.addColumn("account_entries", "member_id", DataTypes.UUID, { transaction });
	},
};
