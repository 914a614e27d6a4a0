import { DataTypes } from "sequelize";
import { createCollectionTable, defineRequiredColumn, INSTANT } from "./tables";
import type { Migration } from "./migration";

const { INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const seriesPatterns: Migration = {
	name: "005-series-patterns",
	up: ({ context }) =>
		createCollectionTable(context, "series_patterns", {
			series_id: defineRequiredColumn(UUID),
			client_id: defineRequiredColumn(UUID),
			start: defineRequiredColumn(INSTANT),
			every_weeks: defineRequiredColumn(INTEGER),
			services: defineRequiredColumn(JSONB),
			custom_price_cents: INTEGER,
			notes: TEXT,
		}),
};
