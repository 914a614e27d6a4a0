import { DataTypes } from "sequelize";
import { createCollectionTable, INSTANT, OWNER_KEY, defineRequiredColumn } from "./tables";
import type { Migration } from "./migration";

const { DOUBLE, JSONB, TEXT, UUID } = DataTypes;

const RECORD_TABLES = [
	"owners",
	"clients",
	"services",
	"appointments",
	"supplies",
	"time_off",
	"follow_up_marks",
	"expenses",
	"salon_shares",
];

export const fieldMerge: Migration = {
	name: "004-field-merge",
	async up({ context }) {
		const { schema, transaction } = context;
		// The API now builds this query from its list of collections.
		await schema.sequelize.query("DROP VIEW changes", { transaction });
		for (const table of RECORD_TABLES) {
			await schema.addColumn(table, "field_times", JSONB, { transaction });
		}
		await schema.addIndex("appointments", ["owner_id", "client_id"], { transaction });

		const stampGaps = { ...defineRequiredColumn(JSONB), defaultValue: [] };
		await schema.addColumn("owners", "stamp_gaps", stampGaps, { transaction });
		await schema.sequelize.query(
			`CREATE OR REPLACE VIEW callers AS
				SELECT token_hash, issued_at, session_id, owner_id, head, epoch, stamp_gaps
				FROM grants JOIN owners ON owners.id = owner_id`,
			{ transaction },
		);

		await schema.createTable(
			"applied_actions",
			{
				owner_id: OWNER_KEY,
				id: { type: UUID, primaryKey: true },
				applied_at: defineRequiredColumn(INSTANT),
			},
			{ transaction },
		);
		await createCollectionTable(context, "stock_movements", {
			supply_id: defineRequiredColumn(UUID),
			reason: defineRequiredColumn(TEXT),
			delta: defineRequiredColumn(DOUBLE),
			occurred_at: defineRequiredColumn(INSTANT),
		});
		await createCollectionTable(context, "conflicts", {
			reason: defineRequiredColumn(TEXT),
			action_id: defineRequiredColumn(UUID),
			record_type: defineRequiredColumn(TEXT),
			record_id: defineRequiredColumn(UUID),
			record: JSONB,
			fields: defineRequiredColumn(JSONB),
			occurred_at: defineRequiredColumn(INSTANT),
		});
	},
};
