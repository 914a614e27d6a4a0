import { DataTypes } from "sequelize";
import type { Migration } from "./migration";

export const openingBalances: Migration = {
	name: "016-opening-balances",
	async up({ context: { schema, transaction } }) {
		await schema.addColumn("account_entries", "opening_balance", DataTypes.BOOLEAN, {
			transaction,
		});
	},
};
