import { sqlMigration } from "./migration";

function stampedTable(name: string, columns: string, key = "id"): string {
	return `
	CREATE TABLE ${name} (
		owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
		id uuid NOT NULL,
		${columns},
		updated_at timestamptz(3) NOT NULL,
		stamp timestamptz(3) NOT NULL,
		PRIMARY KEY (owner_id, ${key})
	);
	CREATE INDEX ON ${name} (owner_id, stamp);`;
}

const tables = [
	stampedTable(
		"clients",
		`name text NOT NULL,
		phone text,
		notes text,
		birthday text,
		created_at timestamptz(3) NOT NULL`,
	),
	stampedTable(
		"services",
		`name text NOT NULL,
		duration_min integer NOT NULL,
		price_cents integer NOT NULL,
		color text,
		archived boolean NOT NULL,
		cleanup_min integer,
		supply_use jsonb,
		created_at timestamptz(3) NOT NULL`,
	),
	stampedTable(
		"appointments",
		`client_id uuid NOT NULL,
		start timestamptz(3) NOT NULL,
		"end" timestamptz(3) NOT NULL,
		status text NOT NULL,
		price_cents integer NOT NULL,
		custom_price boolean,
		notes text,
		services jsonb NOT NULL,
		series_id uuid,
		series_every_weeks integer,
		payment_method text,
		tip_cents integer,
		completed_at timestamptz(3),
		supply_use jsonb,
		created_at timestamptz(3) NOT NULL`,
	),
	stampedTable(
		"supplies",
		`name text NOT NULL,
		unit text NOT NULL,
		quantity double precision NOT NULL,
		counted_at timestamptz(3),
		low_stock_threshold double precision,
		notes text`,
	),
	stampedTable(
		"time_off",
		`label text,
		first_day date NOT NULL,
		last_day date,
		start_time text NOT NULL,
		end_time text NOT NULL,
		weekdays jsonb`,
	),
	stampedTable(
		"follow_up_marks",
		`kind text NOT NULL,
		subject_id uuid NOT NULL,
		occasion text,
		until date NOT NULL`,
	),
	stampedTable(
		"expenses",
		`date date NOT NULL,
		amount_cents integer NOT NULL,
		category text NOT NULL,
		note text,
		monthly boolean NOT NULL,
		last_month text`,
	),
	stampedTable("salon_shares", "first_month text NOT NULL, basis_points integer NOT NULL"),
	stampedTable("tombstones", "collection text NOT NULL", "collection, id"),
];

export const book = sqlMigration(
	"002-book",
	`${tables.join("\n")}

	CREATE VIEW changes (owner_id, stamp, source) AS
		SELECT id, stamp, text 'owner' FROM owners
		UNION ALL SELECT owner_id, stamp, text 'clients' FROM clients
		UNION ALL SELECT owner_id, stamp, text 'services' FROM services
		UNION ALL SELECT owner_id, stamp, text 'appointments' FROM appointments
		UNION ALL SELECT owner_id, stamp, text 'supplies' FROM supplies
		UNION ALL SELECT owner_id, stamp, text 'timeOff' FROM time_off
		UNION ALL SELECT owner_id, stamp, text 'followUpMarks' FROM follow_up_marks
		UNION ALL SELECT owner_id, stamp, text 'expenses' FROM expenses
		UNION ALL SELECT owner_id, stamp, text 'salonShares' FROM salon_shares
		UNION ALL SELECT owner_id, stamp, text 'deleted' FROM tombstones;
	`,
);
