import { DataTypes } from "sequelize";
import type { Migration } from "./migration";

export const expenseParts: Migration = {
	name: "008-expense-parts",
	async up({ context: { schema, transaction } }) {
		await schema.addColumn("expenses", "due_day", DataTypes.INTEGER, { transaction });
		await schema.addColumn("expenses", "original_expense_id", DataTypes.UUID, { transaction });
		await schema.addColumn("expenses", "refund_cents", DataTypes.BIGINT, { transaction });
	},
};
