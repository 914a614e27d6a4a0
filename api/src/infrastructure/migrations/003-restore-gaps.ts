import { sqlMigration } from "./migration";

export const restoreGaps = sqlMigration(
	"003-restore-gaps",
	`CREATE TABLE restore_gaps (
		epoch uuid PRIMARY KEY,
		start timestamptz(3) NOT NULL,
		"end" timestamptz(3) NOT NULL
	);`,
);
