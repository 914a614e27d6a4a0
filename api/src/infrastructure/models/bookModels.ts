import { DataTypes, Utils, type Model, type ModelStatic, type Sequelize } from "sequelize";
import { collections, type RecordType } from "@halfmoon/domain/records/collections";
import { getTableColumns, key } from "./columns";

const { DATE, TEXT, UUID } = DataTypes;

/** A table whose rows carry stamps: one for each kind of record, and the tombstones. */
export type Source = RecordType | "deleted";

export type BookModels = Record<Source, ModelStatic<Model>>;

export function defineBookModels(sequelize: Sequelize): BookModels {
	const collectionModels = collections.map((collection) => [
		collection,
		sequelize.define(
			collection,
			{ ownerId: key(UUID), ...getTableColumns(collection) },
			{ tableName: Utils.underscoredIf(collection, true) },
		),
	]);
	return {
		...Object.fromEntries(collectionModels),
		// The account's row without its secrets, which so cannot reach a reply.
		owner: sequelize.define("owner", getTableColumns("owner")),
		deleted: sequelize.define("tombstones", {
			ownerId: key(UUID),
			collection: key(TEXT),
			id: key(UUID),
			updatedAt: DATE,
			stamp: DATE,
		}),
	};
}
