import type { QueryInterface, Transaction } from "sequelize";
import type { RunnableMigration } from "umzug";

export type Migration = RunnableMigration<{ schema: QueryInterface; transaction: Transaction }>;

export function sqlMigration(name: string, sql: string): Migration {
	return {
		name,
		up: ({ context: { schema, transaction } }) => schema.sequelize.query(sql, { transaction }),
	};
}
