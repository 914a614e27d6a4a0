import { DataTypes } from "sequelize";
import type { Migration } from "./migration";

export const serviceGroups: Migration = {
	name: "014-service-groups",
	async up({ context: { schema, transaction } }) {
		await schema.addColumn("services", "group_name", DataTypes.TEXT, { transaction });
		await schema.addColumn("services", "add_on", DataTypes.BOOLEAN, { transaction });
	},
};
