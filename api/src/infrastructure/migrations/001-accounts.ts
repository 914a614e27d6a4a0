import { sqlMigration } from "./migration";

export const accounts = sqlMigration(
	"001-accounts",
	`
	CREATE TABLE owners (
		id uuid PRIMARY KEY,
		email text NOT NULL UNIQUE,
		password_hash text NOT NULL,
		business_name text NOT NULL,
		currency text NOT NULL,
		work_start text NOT NULL,
		work_end text NOT NULL,
		slot_minutes integer NOT NULL,
		theme text NOT NULL,
		week_hours jsonb,
		templates jsonb,
		created_at timestamptz(3) NOT NULL,
		updated_at timestamptz(3) NOT NULL,
		stamp timestamptz(3) NOT NULL,
		head timestamptz(3) NOT NULL,
		epoch uuid NOT NULL
	);

	CREATE TABLE sessions (
		id uuid PRIMARY KEY,
		owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
		signed_in_at timestamptz(3) NOT NULL,
		refreshed_at timestamptz(3) NOT NULL,
		last_refresh_hash text
	);
	CREATE INDEX ON sessions (owner_id);

	CREATE TABLE grants (
		refresh_hash text PRIMARY KEY,
		token_hash text NOT NULL UNIQUE,
		parent_hash text,
		session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
		owner_id uuid NOT NULL,
		issued_at timestamptz(3) NOT NULL
	);
	CREATE INDEX ON grants (session_id, issued_at);
	CREATE INDEX ON grants (owner_id);

	CREATE VIEW callers AS
		SELECT token_hash, issued_at, session_id, owner_id, head, epoch
		FROM grants JOIN owners ON owners.id = owner_id;

	CREATE TABLE deleted_grants (refresh_hash text PRIMARY KEY);

	CREATE TABLE reset_codes (
		email_hash text PRIMARY KEY,
		code_hash text NOT NULL,
		tries integer NOT NULL,
		issued_at timestamptz(3) NOT NULL
	);

	CREATE TABLE throttles (
		key varchar(255) PRIMARY KEY,
		points integer NOT NULL DEFAULT 0,
		expire bigint
	);
	`,
);
