import { QueryTypes, type Sequelize } from "sequelize";
import { SetupError } from "../setupError";

// These are checked and not set, because a session's settings do not survive transaction pooling.
const requiredSettings = [
	// SQL_ASCII stores UTF-8 bytes unchanged.
	{
		name: "server_encoding",
		pattern: /^(UTF8|SQL_ASCII)$/,
		advice: "Create the database with: createdb --encoding=UTF8 --template=template0",
	},
	{
		name: "DateStyle",
		pattern: /^ISO\b/,
		advice: "Run: ALTER ROLE CURRENT_USER SET DateStyle = 'ISO'",
	},
	{
		name: "default_transaction_isolation",
		pattern: /^read (un)?committed$/,
		advice: "Run: ALTER ROLE CURRENT_USER SET default_transaction_isolation = 'read committed'",
	},
	{
		name: "transaction_read_only",
		pattern: /^off$/,
		advice: "Point DATABASE_URL at a primary server that accepts writes.",
	},
];

/** Throws a `SetupError` that names the first PostgreSQL setting under which requests would fail. */
export async function checkDatabaseSettings(sequelize: Sequelize): Promise<void> {
	for (const { name, pattern, advice } of requiredSettings) {
		const [row] = await sequelize.query<{ value: string }>("SELECT current_setting($1) AS value", {
			type: QueryTypes.SELECT,
			bind: [name],
		});
		if (row && !pattern.test(row.value)) {
			throw new SetupError(
				`The database's ${name} is '${row.value}', which is unsupported. ${advice}`,
			);
		}
	}
}
