import { DataTypes } from "sequelize";
import type { Migration } from "./migration";
import { createCollectionTable, defineRequiredColumn, INSTANT } from "./tables";

const { BIGINT, DOUBLE, TEXT, UUID } = DataTypes;

// One statement for each table, because every `changeColumn` would rewrite the table again.
const ALTER_TABLES = `
	ALTER TABLE owners ADD business_address text, ADD business_phone text, ADD tax_number text;
	ALTER TABLE clients ADD alert text;
	ALTER TABLE services ALTER price_cents TYPE bigint;
	ALTER TABLE series_patterns ALTER custom_price_cents TYPE bigint;
	ALTER TABLE expenses ALTER amount_cents TYPE bigint;
	ALTER TABLE appointments
		ALTER price_cents TYPE bigint,
		ALTER tip_cents TYPE bigint,
		ADD payment_parts jsonb,
		ADD pays_later boolean,
		ADD tip_method text,
		ADD fee_cents bigint,
		ADD deposit_month text,
		ADD visit_note text;`;

export const payments: Migration = {
	name: "007-payments",
	async up({ context }) {
		await context.schema.sequelize.query(ALTER_TABLES, { transaction: context.transaction });
		await createCollectionTable(context, "account_entries", {
			client_id: defineRequiredColumn(UUID),
			type: defineRequiredColumn(TEXT),
			amount_cents: defineRequiredColumn(BIGINT),
			method: TEXT,
			appointment_id: UUID,
			to_client_id: UUID,
			note: TEXT,
			occurred_at: defineRequiredColumn(INSTANT),
		});
		await createCollectionTable(context, "product_sales", {
			name: defineRequiredColumn(TEXT),
			amount_cents: defineRequiredColumn(BIGINT),
			quantity: defineRequiredColumn(DOUBLE),
			method: TEXT,
			client_id: UUID,
			appointment_id: UUID,
			supply_id: UUID,
			occurred_at: defineRequiredColumn(INSTANT),
		});
		await createCollectionTable(context, "refunds", {
			amount_cents: defineRequiredColumn(BIGINT),
			method: TEXT,
			client_id: UUID,
			appointment_id: UUID,
			product_sale_id: UUID,
			note: TEXT,
			occurred_at: defineRequiredColumn(INSTANT),
		});
	},
};
