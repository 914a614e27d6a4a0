import { DataTypes } from "sequelize";
import type { Migration } from "./migration";
import { createCollectionTable, defineRequiredColumn, INSTANT } from "./tables";

const { BOOLEAN, DATEONLY, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const team: Migration = {
	name: "009-team",
	async up({ context }) {
		const { schema, transaction } = context;
		for (const table of ["appointments", "series_patterns", "time_off"]) {
			await schema.addColumn(table, "member_id", UUID, { transaction });
		}
		await createCollectionTable(context, "team_members", {
			name: TEXT,
			service_ids: JSONB,
			hours: JSONB,
			archived: defineRequiredColumn(BOOLEAN),
			created_at: defineRequiredColumn(INSTANT),
		});
		await createCollectionTable(context, "past_hours", {
			member_id: UUID,
			last_day: defineRequiredColumn(DATEONLY),
			hours: JSONB,
		});
		await createCollectionTable(context, "commission_rates", {
			member_id: defineRequiredColumn(UUID),
			first_day: defineRequiredColumn(DATEONLY),
			basis_points: defineRequiredColumn(INTEGER),
		});
		await createCollectionTable(context, "payouts", {
			member_id: defineRequiredColumn(UUID),
			first_day: defineRequiredColumn(DATEONLY),
			last_day: defineRequiredColumn(DATEONLY),
			lines: defineRequiredColumn(JSONB),
			occurred_at: defineRequiredColumn(INSTANT),
		});
	},
};
