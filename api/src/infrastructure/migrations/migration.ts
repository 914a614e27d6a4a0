import type { QueryInterface, Transaction } from "sequelize";
import type { RunnableMigration } from "umzug";

export interface MigrationContext {
	schema: QueryInterface;
	transaction: Transaction;
}

export type Migration = RunnableMigration<MigrationContext>;

export function sqlMigration(name: string, sql: string): Migration {
	return {
		name,
		up: ({ context: { schema, transaction } }) => schema.sequelize.query(sql, { transaction }),
	};
}
