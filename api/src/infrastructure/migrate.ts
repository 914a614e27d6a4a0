import { DataTypes, type Sequelize, type Transaction } from "sequelize";
import type { UmzugStorage } from "umzug";
import { migrations } from "./migrations";
import type { Table } from "./models/columns";

// Umzug's own Sequelize storage cannot join a transaction.
async function historyIn(sequelize: Sequelize, transaction: Transaction): Promise<UmzugStorage> {
	const columns = { name: { type: DataTypes.TEXT, primaryKey: true } };
	await sequelize.getQueryInterface().createTable("migrations", columns, { transaction });
	const history: Table<{ name: string }> = sequelize.define("migrations", columns);
	return {
		executed: async () => (await history.findAll({ transaction })).map(({ name }) => name),
		logMigration: async ({ name }) => void (await history.create({ name }, { transaction })),
		unlogMigration: async ({ name }) =>
			void (await history.destroy({ where: { name }, transaction })),
	};
}

/** Runs the pending migrations, all or none. Processes that start together take turns. */
export async function runMigrations(sequelize: Sequelize): Promise<void> {
	await sequelize.transaction(async (transaction) => {
		await sequelize.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))", { transaction });
		const storage = await historyIn(sequelize, transaction);
		const context = { schema: sequelize.getQueryInterface(), transaction };
		const executedNames = await storage.executed({ context });
		if (migrations.every(({ name }) => executedNames.includes(name))) return;

		// Most starts have nothing to migrate, and a loaded module stays in memory.
		const { Umzug } = await import("umzug");
		await new Umzug({ migrations, context, storage, logger: undefined }).up();
	});
}

export function isMigrationError(error: unknown): error is Error {
	return error instanceof Error && error.name === "MigrationError";
}
