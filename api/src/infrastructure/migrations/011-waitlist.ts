import { DataTypes } from "sequelize";
import type { Migration } from "./migration";
import { createCollectionTable, defineRequiredColumn, INSTANT } from "./tables";

const { DATEONLY, JSONB, TEXT, UUID } = DataTypes;

export const waitlist: Migration = {
	name: "011-waitlist",
	async up({ context }) {
		await createCollectionTable(context, "waitlist_entries", {
			client_id: defineRequiredColumn(UUID),
			appointment_id: UUID,
			service_ids: JSONB,
			member_id: UUID,
			first_day: defineRequiredColumn(DATEONLY),
			last_day: DATEONLY,
			weekdays: JSONB,
			start_time: defineRequiredColumn(TEXT),
			end_time: defineRequiredColumn(TEXT),
			created_at: defineRequiredColumn(INSTANT),
		});
	},
};
