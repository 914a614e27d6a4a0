import { DataTypes } from "sequelize";
import type { Migration } from "./migration";

export const timeOffAgreements: Migration = {
	name: "012-time-off-agreements",
	async up({ context: { schema, transaction } }) {
		await schema.addColumn("appointments", "agreed_time_off_ids", DataTypes.JSONB, { transaction });
		await schema.addColumn("time_off", "created_at", DataTypes.DATE, { transaction });
	},
};
